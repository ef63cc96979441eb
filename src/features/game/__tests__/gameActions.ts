import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/renderApp';
import { listGameQuestions } from '../../../content/gameQuestions';

export async function startGame(options) {
  const app = await renderApp(options);
  await app.openTab('Practice');
  await app.pressButton(/^Open or Closed/);
  await app.pressButton('Start game');
  return app;
}

export function getCurrentQuestion() {
  const text = screen.getByRole('figure').props['aria-label'];
  return listGameQuestions().find((question) => question.text === text);
}

/** Answers the card on screen with a button and returns its question. */
export async function answerCard(app, { isCorrect = true } = {}) {
  const question = getCurrentQuestion();
  await app.pressButton((question.answer === 'open') === isCorrect ? 'Open' : 'Closed');
  return question;
}

/** Moves the device clock forward and runs the game's next timer tick. */
export async function advanceClock(app, seconds) {
  const nowMs = Date.parse(app.device.clock.getNow().timestamp);
  app.device.clock.setTime(new Date(nowMs + seconds * 1000).toISOString());
  await app.advanceTime(250);
}

/** Runs the timer out and waits until the result's buttons are enabled. */
export async function finishGame(app) {
  await advanceClock(app, 60);
  await app.advanceTime(1000);
}
