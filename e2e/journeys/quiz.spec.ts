import { getLesson } from '../../src/content/lessons';
import {
  expectHomeXp,
  finishLesson,
  getVisibleText,
  pressButton,
  resumeAt,
  startAsNewLearner,
} from '../support/actions';
import { finishQuiz, openQuiz, readQuizQuestion } from '../support/quizActions';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await startAsNewLearner(page);
  await pressButton(page, new RegExp(getLesson('warm-hello').title));
  await finishLesson(page);
  await openQuiz(page);
});

test('a whole quiz explains its miss and pays 5 XP for each right answer', async ({ page }) => {
  const [missedQuestion] = await finishQuiz(page, { missedCount: 1 });

  await expect(page.getByLabel('Score: 4 of 5')).toBeVisible();
  await expect(getVisibleText(page, '+20 XP')).toBeVisible();
  await expect(getVisibleText(page, missedQuestion.explanation)).toBeVisible();
  await pressButton(page, 'Done');
  await expectHomeXp(page, 40);
});

test("a missed question opens the next day's quiz, after a restart", async ({ page }) => {
  const [missedQuestion] = await finishQuiz(page, { missedCount: 1 });
  await resumeAt(page, '2027-01-09T10:00:00Z');
  await page.reload();
  await openQuiz(page);

  expect(await readQuizQuestion(page)).toEqual(missedQuestion);
  await expect(getVisibleText(page, 'Review')).toBeVisible();
});
