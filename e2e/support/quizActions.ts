import { listQuizQuestions } from '../../src/content/quiz';
import { QUIZ_QUESTION_COUNT } from '../../src/rules/quiz';
import { getButton, getVisibleText, openTab, pressButton } from './actions';
import { expect } from './test';

export async function openQuiz(page) {
  await openTab(page, 'Practice');
  await pressButton(page, /^Quiz/);
}

export async function readQuizQuestion(page) {
  const prompt = await page.getByTestId('quiz-prompt').textContent();
  return listQuizQuestions().find((question) => question.prompt === prompt);
}

/** Answers the question on screen and returns it. */
export async function answerQuizQuestion(page, { isCorrect = true } = {}) {
  const question = await readQuizQuestion(page);
  const { choices, answerIndex } = question;
  await pressButton(page, choices.at(isCorrect ? answerIndex : answerIndex - 1));
  return question;
}

/** Plays the open quiz to its result, missing the first `missedCount`. Returns the questions. */
export async function finishQuiz(page, { missedCount = 0 } = {}) {
  const questions = [];
  for (let number = 1; number <= QUIZ_QUESTION_COUNT; number += 1) {
    await expect(
      getVisibleText(page, `Question ${number} of ${QUIZ_QUESTION_COUNT}`),
    ).toBeVisible();
    questions.push(await answerQuizQuestion(page, { isCorrect: number > missedCount }));
    await pressButton(page, number < QUIZ_QUESTION_COUNT ? 'Next question' : 'Finish quiz');
  }
  await expect(getButton(page, 'Done')).toBeEnabled();
  return questions;
}
