import { getVisibleText, pressButton, startAsNewLearner } from '../support/actions';
import { auditScreen } from '../support/auditScreen';
import { answerQuizQuestion, finishQuiz, openQuiz } from '../support/quizActions';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await startAsNewLearner(page);
  await openQuiz(page);
});

test('quiz questions pass the audit', async ({ page }) => {
  await expect(getVisibleText(page, 'Question 1 of 5')).toBeVisible();
  await auditScreen(page, 'quiz-question');
  await answerQuizQuestion(page, { isCorrect: false });
  await auditScreen(page, 'quiz-answered');
  await pressButton(page, 'Close');
  await auditScreen(page, 'quiz-leave');
});

test('quiz results pass the audit', async ({ page }) => {
  await finishQuiz(page, { missedCount: 5 });
  await auditScreen(page, 'quiz-result-no-xp');
  await pressButton(page, 'Another quiz');
  await finishQuiz(page, { missedCount: 1 });
  await auditScreen(page, 'quiz-result');
  await pressButton(page, 'Another quiz');
  await finishQuiz(page);
  await expect(getVisibleText(page, 'New badge')).toBeHidden();
  await auditScreen(page, 'quiz-result-perfect');
});
