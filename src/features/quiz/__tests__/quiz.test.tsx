import { screen } from '@testing-library/react-native';

import { buildLessonProgress } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { getLesson } from '../../../content/lessons';
import { listQuizQuestions } from '../../../content/quiz';

async function openQuiz(options) {
  const app = await renderApp(options);
  await app.openTab('Practice');
  await app.pressButton(/^Quiz/);
  return app;
}

function getCurrentQuestion() {
  const [prompt] = screen.getByTestId('quiz-prompt').children;
  return listQuizQuestions().find((question) => question.prompt === prompt);
}

async function answerQuestion(app, { isCorrect = true } = {}) {
  const question = getCurrentQuestion();
  await app.pressButton(
    question.choices.at(isCorrect ? question.answerIndex : question.answerIndex - 1),
  );
  return question;
}

/** Misses the first `missedCount` questions, and stops before Finish quiz. */
async function answerAllQuestions(app, { missedCount = 0 } = {}) {
  const questions = [];
  for (let index = 0; index < 5; index += 1) {
    if (index > 0) await app.pressButton('Next question');
    questions.push(await answerQuestion(app, { isCorrect: index >= missedCount }));
  }
  return questions;
}

async function finishQuiz(app, options) {
  const questions = await answerAllQuestions(app, options);
  await app.pressButton('Finish quiz');
  await app.advanceTime(1000);
  return questions;
}

test('a question cannot be skipped', async () => {
  await openQuiz();
  expect(screen.getByRole('button', { name: 'Next question' })).toBeDisabled();
});

describe.each([
  ['correct', true],
  ['incorrect', false],
])('an answer that is %s', (effect, isCorrect) => {
  test('is explained', async () => {
    const question = await answerQuestion(await openQuiz(), { isCorrect });
    expect(screen.getByText(question.explanation)).toBeOnTheScreen();
  });

  test('plays its haptic effect', async () => {
    const app = await openQuiz();
    await answerQuestion(app, { isCorrect });
    expect(app.device.haptics.playEffect).toHaveBeenLastCalledWith(effect);
  });
});

test('a quiz pays 5 XP for each right answer', async () => {
  await finishQuiz(await openQuiz(), { missedCount: 2 });
  expect(screen.getByText('+15 XP')).toBeOnTheScreen();
});

test('a miss links to its lesson, and closing the lesson returns to the result', async () => {
  const app = await openQuiz({ data: { lessonProgress: buildLessonProgress(['warm-hello']) } });
  const [missedQuestion] = await finishQuiz(app, { missedCount: 1 });
  await app.pressButton(/The lesson behind this question/);
  expect(screen.getByText(getLesson('warm-hello').cards[0].title)).toBeOnTheScreen();
  await app.pressButton('Close');
  expect(screen.getByText(missedQuestion.explanation)).toBeOnTheScreen();
});

test("a quiz that pays nothing offers today's challenge", async () => {
  await finishQuiz(await openQuiz(), { missedCount: 5 });
  expect(screen.getByRole('button', { name: /Try today's challenge/ })).toBeOnTheScreen();
});

test('another quiz starts with the missed question', async () => {
  const app = await openQuiz();
  const [missedQuestion] = await finishQuiz(app, { missedCount: 1 });
  await app.pressButton('Another quiz');
  expect(getCurrentQuestion()).toBe(missedQuestion);
});

test('the questions stay the same across midnight', async () => {
  const app = await openQuiz();
  const question = getCurrentQuestion();
  app.device.clock.setTime('2027-01-09T00:01');
  await app.setAppState('active');
  expect(getCurrentQuestion()).toBe(question);
});

test('leaving before any answer does not ask', async () => {
  const app = await openQuiz();
  await app.pressButton('Close');
  expect(screen.getByRole('button', { name: 'Practice' })).toBeOnTheScreen();
});

test('staying keeps the answers given', async () => {
  const app = await openQuiz();
  const question = await answerQuestion(app);
  await app.pressButton('Close');
  await app.pressButton('Stay');
  expect(screen.getByText(question.explanation)).toBeOnTheScreen();
});

test('leaving mid-quiz pays nothing', async () => {
  const app = await openQuiz();
  await answerQuestion(app);
  await app.pressButton('Close');
  await app.pressButton('Leave');
  await app.openTab('Home');
  expect(screen.getByText('0 / 50 XP')).toBeOnTheScreen();
});

test('a failed read can be tried again', async () => {
  const app = await renderApp();
  await app.openTab('Practice');
  app.database.failNextRead();
  await app.pressButton(/^Quiz/);
  await app.pressButton('Try again');
  expect(screen.getByText('Question 1 of 5')).toBeOnTheScreen();
});

test('a failed save is retried and pays once', async () => {
  const app = await openQuiz();
  await answerAllQuestions(app);
  app.database.failNextWrite();
  await app.pressButton('Finish quiz');
  await app.pressButton('Retry');
  expect(app.database.queryRows('SELECT amount FROM xp_events')).toEqual([{ amount: 25 }]);
});
