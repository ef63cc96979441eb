import { listGameQuestions } from '../../src/content/gameQuestions';
import { GAME_DURATION_SECONDS } from '../../src/rules/game';
import { getButton, openTab, pressButton } from './actions';
import { expect } from './test';

function readPageTime(page) {
  return page.evaluate(() => Date.now());
}

export async function openGame(page) {
  await openTab(page, 'Practice');
  await pressButton(page, /^Open or Closed/);
}

export function getGameCard(page) {
  return page.getByRole('figure');
}

/** Starts a game with the date fixed, so game time passes only through `advanceGameTime`. */
export async function startGame(page) {
  await page.clock.setFixedTime(await readPageTime(page));
  await pressButton(page, /^(Start game|Play again)$/);
  await expect(getGameCard(page)).toBeVisible();
}

export async function advanceGameTime(page, seconds) {
  await page.clock.setFixedTime((await readPageTime(page)) + seconds * 1000);
}

/** Runs the timer out, waits for the saved result and lets the date run again. */
export async function finishGame(page) {
  await advanceGameTime(page, GAME_DURATION_SECONDS);
  await expect(getButton(page, 'Done')).toBeEnabled();
  await page.clock.setSystemTime(await readPageTime(page));
}

export async function readGameQuestion(page) {
  const text = await getGameCard(page).getAttribute('aria-label');
  return listGameQuestions().find((question) => question.text === text);
}

/** Answers `cardCount` cards with the buttons. */
export async function answerGameCards(page, cardCount, { isCorrect = true } = {}) {
  for (let index = 0; index < cardCount; index += 1) {
    const { text, answer } = await readGameQuestion(page);
    await pressButton(page, (answer === 'open') === isCorrect ? 'Open' : 'Closed');
    await expect(getGameCard(page)).not.toHaveAccessibleName(text);
  }
}

/** Plays from the start screen, or from a result, to the next result. */
export async function playGame(page, { correctCount, missedCount = 0 }) {
  await startGame(page);
  await answerGameCards(page, correctCount);
  await answerGameCards(page, missedCount, { isCorrect: false });
  await finishGame(page);
}

async function getCardCentre(page) {
  const { x, y, width, height } = await getGameCard(page).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags the card with the mouse and keeps the button down. A positive `distance` is rightwards. */
export async function dragGameCard(page, distance) {
  const { x, y } = await getCardCentre(page);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distance, y, { steps: 10 });
}

export async function swipeWithMouse(page, distance) {
  await dragGameCard(page, distance);
  await page.mouse.up();
}

/** Playwright's touchscreen can only tap, so the touch events are sent through DevTools. */
export async function swipeWithTouch(page, distance) {
  const stepCount = 10;
  const { x, y } = await getCardCentre(page);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= stepCount; step += 1) {
    const touchPoints = [{ x: x + (distance * step) / stepCount, y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
