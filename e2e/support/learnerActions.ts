/** Actions for journeys that span several days. Each keeps the journey's `history` up to date. */
import { listLessons } from '../../src/content/lessons';
import { loadScenario } from '../../src/content/scenarios';
import { countScenarioTurns } from '../../src/rules/scenarioConversation';
import { listSteps } from '../../test/scenarioFixtures';
import { finishLesson, getButton, openTab, pressButton } from './actions';
import { listMissedQuestionIds } from './learnerHistory';
import { parseReviewCount, verifyPlan } from './planReasons';
import { getPlanSuggestions } from './progressActions';
import { finishQuiz } from './quizActions';
import { finishScenario } from './scenarioActions';
import { expect } from './test';

export function getScreenTitle(page) {
  return page.getByTestId('screen-title').filter({ visible: true });
}

/** `heading` is "Continue lesson" or "Review a lesson". */
export function getHomeLessonButton(page, heading) {
  return page.getByRole('heading', { name: heading }).locator('..').getByRole('button');
}

/** `streakText` is as Home shows it, such as "3 days". */
export function expectStreak(page, streakText) {
  return expect(page.getByLabel(`Streak: ${streakText}`, { exact: true })).toBeVisible();
}

/** Launches the app anew at `time` (UTC) on `date`, and verifies the plan on Home. */
export async function relaunchApp(page, history, date, time = '08:30') {
  history.today = date;
  await page.clock.setSystemTime(`${date}T${time}:00Z`);
  await page.reload();
  await expect(getButton(page, 'Settings')).toBeVisible();
  await verifyPlan(page, history);
}

/** Opens the lesson under `heading` on Home and returns it. */
export async function openHomeLesson(page, heading) {
  const rowText = await getHomeLessonButton(page, heading).innerText();
  const lesson = listLessons().find(({ title }) => rowText.includes(title));
  await getHomeLessonButton(page, heading).click();
  await expect(getScreenTitle(page)).toHaveText(lesson.title);
  return lesson;
}

/** Starts and ends on Home. */
export async function completeNextLesson(page, history) {
  const lesson = await openHomeLesson(page, 'Continue lesson');
  await finishLesson(page);
  history.completedLessonIds.push(lesson.id);
  await openTab(page, 'Home');
}

/** Verifies the plan, then presses and returns its suggestion with a reason of `kind`. */
export async function openSuggestion(page, history, kind) {
  const suggestions = await verifyPlan(page, history, [kind]);
  const suggestion = suggestions.find((candidate) => candidate.kind === kind);
  await getPlanSuggestions(page).filter({ hasText: suggestion.title }).click();
  return suggestion;
}

/** Leaves a result for Home, where the finished `suggestion` must no longer be offered. */
export async function closeSuggestion(page, history, { title }) {
  await pressButton(page, 'Done');
  await expect(getPlanSuggestions(page).first()).toBeVisible();
  await expect(getPlanSuggestions(page).filter({ hasText: title })).toBeHidden();
  await verifyPlan(page, history);
}

/** Plays the open scenario to its debrief, with every reply at `rating`. Returns its steps. */
export async function playScenario(page, history, scenarioId, rating) {
  const scenario = loadScenario(scenarioId);
  const ratings = Array(countScenarioTurns(scenario)).fill(rating);
  await expect(getScreenTitle(page)).toHaveText(scenario.title);
  await finishScenario(page, scenario, ratings);

  const steps = listSteps(scenario, ratings);
  history.finishedScenarioIds.push(scenarioId);
  for (const { option } of steps) {
    history.replies.push({
      date: history.today,
      lessonId: option.lessonId,
      isSuccess: rating === 'good',
    });
  }
  return steps;
}

/** Plays the open quiz to its result, missing the first `missedCount`. Returns the question ids. */
async function playQuiz(page, history, missedCount) {
  const questions = await finishQuiz(page, { missedCount });
  for (const [index, { id, lessonId }] of questions.entries()) {
    expect(history.completedLessonIds).toContain(lessonId);
    history.answers.push({
      date: history.today,
      lessonId,
      isSuccess: index >= missedCount,
      questionId: id,
    });
  }
  return questions.map(({ id }) => id);
}

/** Plays, with good replies, the scenario that is suggested for a reason of `kind`. */
export async function followScenarioSuggestion(page, history, kind) {
  const suggestion = await openSuggestion(page, history, kind);
  await playScenario(page, history, suggestion.scenario.id, 'good');
  await closeSuggestion(page, history, suggestion);
}

export async function followQuizSuggestion(page, history, { missedCount = 0 } = {}) {
  const suggestion = await openSuggestion(page, history, 'quiz');
  await playQuiz(page, history, missedCount);
  await closeSuggestion(page, history, suggestion);
}

/** The quiz must start with the promised number of earlier questions, missed ones first. */
export async function followReviewSuggestion(page, history) {
  const answeredIds = history.answers.map(({ questionId }) => questionId);
  const missedIds = listMissedQuestionIds(history);
  const suggestion = await openSuggestion(page, history, 'review');

  const questionIds = await playQuiz(page, history, 0);
  const reviewedIds = questionIds.slice(0, parseReviewCount(suggestion.title));
  expect(answeredIds).toEqual(expect.arrayContaining(reviewedIds));
  expect(missedIds).toEqual(expect.arrayContaining(questionIds.slice(0, missedIds.length)));
  await closeSuggestion(page, history, suggestion);
}
