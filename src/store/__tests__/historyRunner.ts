/** Plays a history through the real store and repository. */
import { createTestStore } from '../../../test/createTestStore';
import { createTestDevice } from '../../../test/fakes/testDevice';
import { listGameQuestions } from '../../content/gameQuestions';
import { listQuizQuestions } from '../../content/quiz';
import { getChallengeFormValues } from '../../rules/challengeCompletion';
import { createBlankFormValues } from '../../rules/journalForm';
import { celebrationShown } from '../slices/celebrationsSlice';
import { completeChallenge } from '../thunks/challenge';
import { finishGame } from '../thunks/game';
import { deleteJournalEntry, saveJournalEntry } from '../thunks/journalEntries';
import { completeLesson } from '../thunks/lessons';
import { finishQuiz } from '../thunks/quiz';
import { openScenario, restartScenario, submitReply } from '../thunks/scenarioPlay';
import { refreshToday } from '../thunks/today';
import { shiftDate } from './historyOracle';

const ACTION_HANDLERS = {
  doNothing() {},

  async restartApp(app) {
    const { repository, device, database } = app;
    await repository.closeConnection();
    Object.assign(app, await createTestStore({ data: null, device, database }));
  },
  async completeLesson({ store }, { lessonId }) {
    await store.dispatch(completeLesson(lessonId));
  },
  async playScenario({ store }, { scenarioId, optionIndexes }) {
    await store.dispatch(openScenario(scenarioId));
    for (const optionIndex of optionIndexes) {
      const { attempt, turns } = store.getState().scenarioSession[scenarioId];
      if (attempt.status === 'finished') return;
      const reply = { inputMethod: 'tap', optionIndex };
      await store.dispatch(submitReply(scenarioId, turns.length, reply));
    }
  },
  async restartScenario({ store }, { scenarioId }) {
    await store.dispatch(restartScenario(scenarioId));
  },
  async finishQuiz({ store, device }, { correctCount }) {
    const responses = listQuizQuestions()
      .slice(0, 5)
      .map((question, index) => {
        const wrongIndex = question.answerIndex === 0 ? 1 : 0;
        return {
          question,
          selectedIndex: index < correctCount ? question.answerIndex : wrongIndex,
        };
      });
    await store.dispatch(finishQuiz(device.createId(), responses));
  },
  /** The round ends with one wrong answer. */
  async finishGame({ store, device }, { correctCount }) {
    const deck = listGameQuestions();
    const correctAnswers = deck.slice(0, correctCount).map(({ answer }) => answer);
    const wrongAnswer = deck[correctCount].answer === 'open' ? 'closed' : 'open';
    const round = { deck, answers: [...correctAnswers, wrongAnswer] };
    await store.dispatch(finishGame(device.createId(), round));
  },
  async completeChallenge({ store }) {
    const { challengeDay } = store.getState().today;
    await store.dispatch(
      completeChallenge(challengeDay.date, getChallengeFormValues(challengeDay)),
    );
  },
  async addEntry({ store, device, entries }, { backdatedDayCount }) {
    const date = shiftDate(device.clock.getNow().localDate, -backdatedDayCount);
    const values = { ...createBlankFormValues(date), wentWell: 'I said hello.', comfort: 3 };
    const id = device.createId();
    entries.unshift({ id, values });
    await store.dispatch(saveJournalEntry(id, values));
  },
  async editEntry({ store, entries }, { entryIndex }) {
    const entry = entries[entryIndex];
    if (entry) await store.dispatch(saveJournalEntry(entry.id, { ...entry.values, comfort: 5 }));
  },
  async deleteEntry({ store, entries }, { entryIndex }) {
    const [entry] = entries.splice(entryIndex, 1);
    if (entry) await store.dispatch(deleteJournalEntry(entry.id));
  },
};

/** Also empties the queue of celebrations, so that each appears in one snapshot. */
function takeSnapshot({ store, database }) {
  const { progress, today, celebrations } = store.getState();
  celebrations.forEach(() => store.dispatch(celebrationShown()));
  return {
    progress,
    celebrations,
    challengeId: today.challengeDay.challengeId,
    events: database.queryRows(
      'SELECT source, amount, at, localDate FROM xp_events ORDER BY rowid',
    ),
  };
}

/** Resolves to a snapshot after each step of `history`. */
export async function runHistory(history) {
  const device = createTestDevice({ time: history[0].timestamp, zone: history[0].zone });
  const app = { ...(await createTestStore({ device })), entries: [] };
  const snapshots = [];
  for (const { timestamp, zone, isClockPolled, action } of history) {
    device.clock.setTime(timestamp, zone);
    if (isClockPolled) await app.store.dispatch(refreshToday());
    await ACTION_HANDLERS[action.type](app, action);
    if (!isClockPolled) await app.store.dispatch(refreshToday());
    snapshots.push(takeSnapshot(app));
  }
  await app.repository.closeConnection();
  await app.database.deleteFile();
  return snapshots;
}
