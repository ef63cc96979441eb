import { LEARNER_V1 } from '../../../test/fixtures/learnerV1';
import { buildXpEvent } from '../../../test/records';
import { buildReviewCard } from '../../../test/reviewCards';
import { buildAttemptRecords, UNMATCHED_REPLY } from '../../../test/scenarioFixtures';
import { listGameQuestions } from '../../content/gameQuestions';
import { listQuizQuestions } from '../../content/quiz';
import { loadScenario } from '../../content/scenarios';

export const TODAY = '2027-01-08';

/** Has four turns. */
export const SCENARIO = loadScenario('coffee-queue');
export const SPOKEN_REPLY = { inputMethod: 'voice', text: UNMATCHED_REPLY };

const GAME_DECK = listGameQuestions().slice(0, 15);
export const GAME_ROUND = { deck: GAME_DECK, answers: GAME_DECK.map(({ answer }) => answer) };

export const QUIZ_RESPONSES = listQuizQuestions()
  .slice(0, 5)
  .map((question) => ({ question, selectedIndex: question.answerIndex }));

export const CHALLENGE_VALUES = {
  isGentler: true,
  expectedComfort: 2,
  fear: 'A long silence.',
  actualComfort: 4,
  note: 'It went well.',
};

export const JOURNAL_VALUES = {
  date: TODAY,
  setting: 'party',
  who: 'Renée',
  wentWell: 'We talked about cycling.',
  improve: '',
  comfort: 4,
  techniqueLessonIds: ['open-the-question'],
};

/**
 * Has rows in every table, 199 XP and a six-day streak that ends the day before `TODAY`. Any XP on
 * `TODAY` therefore raises the level and the longest streak, and earns the seven-day badge.
 */
export const LEARNER = {
  ...LEARNER_V1,
  milestones: { longestStreak: 6, highestLevel: 2 },
  reviewCards: [buildReviewCard(QUIZ_RESPONSES[0].question)],
  journalDrafts: ['entry-2', 'entry-3'].map((entryId) => ({
    ...LEARNER_V1.journalDrafts[0],
    entryId,
  })),
  xpEvents: [
    buildXpEvent({ localDate: '2027-01-02', amount: 64 }),
    buildXpEvent({ localDate: '2027-01-03', amount: 64 }),
    ...LEARNER_V1.xpEvents,
  ],
};

/** `LEARNER` with an attempt at `SCENARIO` that has `turnCount` replies. */
export function buildLearnerInScenario(turnCount, attemptFields = {}) {
  const { attempts, attemptTurns } = buildAttemptRecords(SCENARIO, Array(turnCount).fill('good'));
  return { ...LEARNER, attempts: [{ ...attempts[0], ...attemptFields }], attemptTurns };
}
