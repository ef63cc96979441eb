/** Builders of practice history, for the screens and rules that summarise it. */
import { randomUUID } from 'node:crypto';

import { listChallenges } from '../src/content/challenges';
import { listQuizQuestions } from '../src/content/quiz';
import { buildReviewCard } from './reviewCards';

/** Noon on the day before the test device's default date. */
const YESTERDAY_NOON = '2027-01-07T12:00:00.000Z';

export function buildFinishedAttempt(scenarioId, at = YESTERDAY_NOON) {
  return {
    id: randomUUID(),
    scenarioId,
    mode: 'tap',
    score: 20,
    maxScore: 40,
    startedAt: at,
    finishedAt: at,
    status: 'finished',
    currentNodeId: 'end',
  };
}

/** A finished attempt with one turn for each of `ratings`. */
export function buildScenarioHistory({
  scenarioId = 'removed-scenario',
  lessonId = 'warm-hello',
  ratings = ['good'],
  at = YESTERDAY_NOON,
}) {
  const attempt = buildFinishedAttempt(scenarioId, at);
  const attemptTurns = ratings.map((rating, turnIndex) => ({
    attemptId: attempt.id,
    turnIndex,
    nodeId: 'start',
    optionIndex: 0,
    inputMethod: 'text',
    replyText: 'How was your weekend?',
    points: 5,
    rating,
    lessonId,
    at,
  }));
  return { attempts: [attempt], attemptTurns };
}

/** A quiz result with one answer for each boolean of `outcomes`. */
export function buildQuizHistory({
  lessonId = 'warm-hello',
  outcomes = [true],
  at = YESTERDAY_NOON,
}) {
  const resultId = randomUUID();
  const correct = outcomes.filter(Boolean).length;
  return {
    quizResults: [{ id: resultId, kind: 'quiz', correct, total: outcomes.length, at }],
    quizAnswers: outcomes.map((isCorrect) => ({
      resultId,
      questionId: randomUUID(),
      lessonId,
      isCorrect,
      at,
    })),
  };
}

/** Cards for the course's first `cardCount` questions, due on the test device's default date. */
export function buildDueCards(cardCount) {
  return listQuizQuestions()
    .slice(0, cardCount)
    .map((question) => buildReviewCard(question, { dueDate: '2027-01-08' }));
}

export function buildDoneChallenge({ date = '2027-01-07', ...fields } = {}) {
  return {
    date,
    challengeId: listChallenges()[0].id,
    done: true,
    note: null,
    doneAt: `${date}T12:00:00.000Z`,
    isGentler: false,
    expectedComfort: null,
    fear: null,
    actualComfort: null,
    ...fields,
  };
}
