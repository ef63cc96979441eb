import firstWords from '../../assets/content/quiz/first-words.json';
import listening from '../../assets/content/quiz/asking-and-listening.json';
import { listScenarioSummaries, loadScenario } from '../../src/content/scenarios';
import { addDays } from '../../src/lib/dates';
import { pickRandomItem, shuffleItems } from '../../src/lib/random';
import { findNextLesson } from '../../src/rules/lessonOrder';
import {
  calculateGameXp,
  calculateQuizXp,
  calculateScenarioXp,
  LESSON_XP,
} from '../../src/rules/xp';
import { addXpEvent, type SampleDay } from './sampleDay';

export function addLesson(day: SampleDay): void {
  const { lessonProgress, profile } = day.data;
  const lesson = findNextLesson(
    profile.goal,
    lessonProgress.map(({ lessonId }) => lessonId),
  );
  if (!lesson) return;
  lessonProgress.push({ lessonId: lesson.id, completedAt: day.createTimestamp() });
  addXpEvent(day, 'lesson', lesson.id, LESSON_XP);
}

export function addAttempt(day: SampleDay): void {
  const { data, getRandom } = day;
  const scenario = loadScenario(pickRandomItem(listScenarioSummaries(), getRandom).id);
  const id = day.createId();
  const startedAt = day.createTimestamp();
  let score = 0;
  let turnIndex = 0;
  let nodeId = scenario.startNodeId;
  for (;;) {
    const node = scenario.nodes.find((candidate) => candidate.id === nodeId);
    if (!node || node.isEnd) break;
    const isSkilful = getRandom() < 0.2 + 0.4 * day.experience;
    const option = pickRandomItem(
      node.options.filter(({ rating }) => !isSkilful || rating === 'good'),
      getRandom,
    );
    data.attemptTurns.push({
      attemptId: id,
      turnIndex,
      nodeId,
      optionIndex: node.options.indexOf(option),
      inputMethod: 'tap',
      replyText: option.text,
      points: option.points,
      rating: option.rating,
      lessonId: option.lessonId,
      at: day.createTimestamp(),
    });
    score += option.points;
    turnIndex += 1;
    nodeId = option.nextNodeId;
  }
  const previousScores = data.attempts
    .filter(({ scenarioId }) => scenarioId === scenario.id)
    .map((attempt) => attempt.score);
  data.attempts.push({
    id,
    scenarioId: scenario.id,
    mode: 'tap',
    score,
    maxScore: turnIndex * 10,
    startedAt,
    finishedAt: day.createTimestamp(),
    status: 'finished',
    currentNodeId: nodeId,
  });
  addXpEvent(day, 'scenario', id, calculateScenarioXp(score, Math.max(0, ...previousScores)));
}

export function addQuiz(day: SampleDay): void {
  const { data, getRandom } = day;
  const resultId = day.createId();
  const at = day.createTimestamp();
  const done = new Set(data.lessonProgress.map(({ lessonId }) => lessonId));
  const answers = shuffleItems(
    [...firstWords, ...listening].filter((q) => done.size === 0 || done.has(q.lessonId)),
    getRandom,
  )
    .slice(0, 5)
    .map(({ id, lessonId }) => ({
      resultId,
      questionId: id,
      lessonId,
      isCorrect: getRandom() < 0.65 + 0.2 * day.experience,
      at,
    }));
  for (const { questionId, lessonId, isCorrect } of answers) {
    data.reviewCards = data.reviewCards.filter((card) => card.questionId !== questionId);
    data.reviewCards.push({
      questionId,
      lessonId,
      dueDate: addDays(day.date, isCorrect ? 30 : 1),
      lastReviewDate: day.date,
      wasLastCorrect: isCorrect,
      stability: 3,
      difficulty: 5,
      reviewCount: 1,
      lapseCount: 0,
    });
  }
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
