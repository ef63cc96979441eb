import { listQuizQuestions } from '../../src/content/quiz';
import { listScenarioSummaries, loadScenario } from '../../src/content/scenarios';
import type { ScenarioNode } from '../../src/content/types';
import { pickRandomItem } from '../../src/lib/random';
import { findNextLesson } from '../../src/rules/lessonOrder';
import { selectQuizItems } from '../../src/rules/quiz';
import { scheduleReview } from '../../src/rules/reviewSchedule';
import { replayTurns } from '../../src/rules/scenarioConversation';
import type { Reply } from '../../src/rules/scenarioReply';
import { applyReply, createSession } from '../../src/rules/scenarioSession';
import {
  calculateGameXp,
  calculateQuizXp,
  calculateScenarioXp,
  LESSON_XP,
} from '../../src/rules/xp';
import type { QuizAnswer } from '../../src/types/records';
import { addXpEvent, type SampleDay } from './sampleDay';

function listCompletedLessonIds({ data }: SampleDay): string[] {
  return data.lessonProgress.map(({ lessonId }) => lessonId);
}

export function addLesson(day: SampleDay): void {
  const lesson = findNextLesson(day.data.profile.goal, listCompletedLessonIds(day));
  if (!lesson) return;
  day.data.lessonProgress.push({ lessonId: lesson.id, completedAt: day.createTimestamp() });
  addXpEvent(day, 'lesson', lesson.id, LESSON_XP);
}

/** Good replies become more likely with experience. */
function chooseReply({ experience, getRandom }: SampleDay, { options }: ScenarioNode): Reply {
  const isSkilful = getRandom() < 0.2 + 0.4 * experience;
  const candidates = options.filter(({ rating }) => !isSkilful || rating === 'good');
  return {
    inputMethod: 'tap',
    optionIndex: options.indexOf(pickRandomItem(candidates, getRandom)),
  };
}

export function addAttempt(day: SampleDay): void {
  const { data, getRandom } = day;
  const scenario = loadScenario(pickRandomItem(listScenarioSummaries(), getRandom).id);
  let session = createSession(scenario, day.createId(), day.createTimestamp());
  while (session.attempt.status === 'in_progress') {
    const { node } = replayTurns(scenario, session.turns).prompt;
    session = applyReply(scenario, session, chooseReply(day, node), day.createTimestamp());
  }

  const { attempt, turns } = session;
  const previousScores = data.attempts
    .filter(({ scenarioId }) => scenarioId === scenario.id)
    .map(({ score }) => score);
  const earnedXp = calculateScenarioXp(attempt.score, Math.max(0, ...previousScores));
  data.attempts.push(attempt);
  data.attemptTurns.push(...turns);
  addXpEvent(day, 'scenario', attempt.id, earnedXp);
}

function updateReviewCard({ data: { reviewCards }, date }: SampleDay, answer: QuizAnswer): void {
  const index = reviewCards.findIndex(({ questionId }) => questionId === answer.questionId);
  if (index === -1) reviewCards.push(scheduleReview(undefined, answer, date));
  else reviewCards[index] = scheduleReview(reviewCards[index], answer, date);
}

export function addQuiz(day: SampleDay): void {
  const { data, getRandom } = day;
  const resultId = day.createId();
  const at = day.createTimestamp();
  const history = {
    completedLessonIds: listCompletedLessonIds(day),
    reviewCards: data.reviewCards,
    today: day.date,
  };
  const answers = selectQuizItems(listQuizQuestions(), history, getRandom).map(({ question }) => ({
    resultId,
    questionId: question.id,
    lessonId: question.lessonId,
    isCorrect: getRandom() < 0.65 + 0.2 * day.experience,
    at,
  }));
  for (const answer of answers) updateReviewCard(day, answer);

  const correct = answers.filter(({ isCorrect }) => isCorrect).length;
  data.quizAnswers.push(...answers);
  data.quizResults.push({ id: resultId, kind: 'quiz', correct, total: answers.length, at });
  addXpEvent(day, 'quiz', resultId, calculateQuizXp(correct));
}

/** Assumes at most one game a day. */
export function addGame(day: SampleDay): void {
  const id = day.createId();
  const correct = 7 + Math.floor(day.getRandom() * (4 + 8 * day.experience));
  const total = correct + Math.floor(day.getRandom() * 5);
  day.data.quizResults.push({ id, kind: 'open_closed', correct, total, at: day.createTimestamp() });
  addXpEvent(day, 'game', id, calculateGameXp(correct, 0));
}
