/** One case for each path through a thunk that changes records. */
import { LEARNER_V1 } from '../../../test/fixtures/learnerV1';
import { listTopics } from '../../content/topics';
import { deleteLearnerData } from '../../storage/learnerData';
import { clockRead } from '../slices/todaySlice';
import { restoreData } from '../thunks/backup';
import { completeChallenge, saveChallengeForm } from '../thunks/challenge';
import { eraseAllData } from '../thunks/erase';
import { finishGame } from '../thunks/game';
import { discardJournalDraft, saveJournalDraft } from '../thunks/journalDrafts';
import { deleteJournalEntry, saveJournalEntry } from '../thunks/journalEntries';
import { loadLearner, replaceLearner } from '../thunks/learner';
import { completeLesson } from '../thunks/lessons';
import { completeOnboarding } from '../thunks/onboarding';
import { createPrepList, deletePrepList, updatePrepList } from '../thunks/prepLists';
import { updateProfile } from '../thunks/profile';
import { finishQuiz } from '../thunks/quiz';
import { saveReminder, syncReminder } from '../thunks/reminder';
import { openScenario, restartScenario, submitReply } from '../thunks/scenarioPlay';
import { loadTodayChallenge, refreshToday } from '../thunks/today';
import {
  buildLearnerInScenario,
  CHALLENGE_VALUES,
  GAME_ROUND,
  JOURNAL_VALUES,
  QUIZ_RESPONSES,
  SCENARIO,
  SPOKEN_REPLY,
  TODAY,
} from './atomicityFixtures';
import type { WriteCase } from './atomicityTrials';

const openSession = ({ store }) => store.dispatch(openScenario(SCENARIO.id));
const setClockToTomorrow = ({ device }) => device.clock.setTime('2027-01-09T00:01');
const setClockToYesterday = ({ device }) => device.clock.setTime('2027-01-07T23:00');
const denyNotifications = ({ device }) => device.reminders.setPermission(false);

/** Each of these earns XP, a level and a badge. */
export const XP_WRITE_CASES: Record<string, WriteCase> = {
  'completing a lesson': { thunk: completeLesson, args: ['open-the-question'] },
  'the last scenario turn': {
    thunk: submitReply,
    args: [SCENARIO.id, 3, SPOKEN_REPLY],
    data: buildLearnerInScenario(3),
    setUp: openSession,
  },
  'finishing a quiz': { thunk: finishQuiz, args: ['quiz-2', QUIZ_RESPONSES] },
  'finishing a game': { thunk: finishGame, args: ['game-2', GAME_ROUND] },
  'completing a challenge': { thunk: completeChallenge, args: [TODAY, CHALLENGE_VALUES] },
  'creating an entry': { thunk: saveJournalEntry, args: ['entry-3', JOURNAL_VALUES] },
};

export const WRITE_CASES: Record<string, WriteCase> = {
  ...XP_WRITE_CASES,

  'completing onboarding': {
    thunk: completeOnboarding,
    args: [{ displayName: 'Sam', goal: 'anxiety', reminderEnabled: true, reminderTime: '09:00' }],
    data: null,
  },
  'editing the profile': { thunk: updateProfile, args: [{ displayName: 'Alex' }] },
  'saving the reminder': { thunk: saveReminder, args: [{ isEnabled: true, time: '07:15' }] },
  'disabling a blocked reminder': { thunk: syncReminder, setUp: denyNotifications },

  'the daily pick at launch': { thunk: loadLearner, setUp: setClockToTomorrow },
  'the daily pick after midnight': { thunk: refreshToday, setUp: setClockToTomorrow },
  'the daily pick on request': {
    thunk: loadTodayChallenge,
    setUp({ store, device }) {
      setClockToTomorrow({ device });
      store.dispatch(clockRead(device.clock.getNow()));
    },
  },
  'saving the challenge form': { thunk: saveChallengeForm, args: [TODAY, CHALLENGE_VALUES] },
  'completing a challenge after midnight': {
    thunk: completeChallenge,
    args: [TODAY, CHALLENGE_VALUES],
    setUp: setClockToTomorrow,
  },

  'the first scenario turn': {
    thunk: submitReply,
    args: [SCENARIO.id, 0, SPOKEN_REPLY],
    data: buildLearnerInScenario(1, { status: 'abandoned' }),
    setUp: openSession,
  },
  'a middle scenario turn': {
    thunk: submitReply,
    args: [SCENARIO.id, 1, SPOKEN_REPLY],
    data: buildLearnerInScenario(1),
    setUp: openSession,
  },
  'restarting a scenario': {
    thunk: restartScenario,
    args: [SCENARIO.id],
    data: buildLearnerInScenario(2),
    setUp: openSession,
  },
  'opening an outdated attempt': {
    thunk: openScenario,
    args: [SCENARIO.id],
    data: buildLearnerInScenario(2, { currentNodeId: 'removed-node' }),
  },

  'editing an entry': { thunk: saveJournalEntry, args: ['entry-2', JOURNAL_VALUES] },
  'deleting an older entry': { thunk: deleteJournalEntry, args: ['entry-2'] },
  'deleting an entry with its XP': {
    thunk: deleteJournalEntry,
    args: ['entry-2'],
    setUp: setClockToYesterday,
  },
  'saving a draft': { thunk: saveJournalDraft, args: ['entry-3', JOURNAL_VALUES] },
  'discarding a draft': { thunk: discardJournalDraft, args: ['entry-3'] },

  'creating a prep list': {
    thunk: createPrepList,
    args: ['list-2', 'Reunion', [{ topic: listTopics()[0], eventType: 'party' }]],
  },
  'editing a prep list': { thunk: updatePrepList, args: ['list-1', { name: 'Summit' }] },
  'deleting a prep list': { thunk: deletePrepList, args: ['list-1'] },

  'replacing the learner': { thunk: replaceLearner, args: [deleteLearnerData] },
  'erasing all data': { thunk: eraseAllData },
  'restoring over stored data': { thunk: restoreData, args: [LEARNER_V1] },
  'restoring to a new phone that denies notifications': {
    thunk: restoreData,
    args: [LEARNER_V1],
    data: null,
    setUp: denyNotifications,
  },
};
