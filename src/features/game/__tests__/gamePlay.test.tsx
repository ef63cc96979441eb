import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import * as cardDeckModule from '../components/CardDeck';
import { advanceClock, answerCard, finishGame, getCurrentQuestion, startGame } from './gameActions';

describe.each([
  ['correct', true, 'Yes'],
  ['incorrect', false, 'Not quite'],
])('an answer that is %s', (effect, isCorrect, verdict) => {
  test('gets feedback in words', async () => {
    const { answer } = await answerCard(await startGame(), { isCorrect });
    expect(screen.getByText(`${verdict}, the last one was ${answer}`)).toBeOnTheScreen();
  });

  test('plays its haptic effect', async () => {
    const app = await startGame();
    await answerCard(app, { isCorrect });
    expect(app.device.haptics.playEffect).toHaveBeenLastCalledWith(effect);
  });
});

test('a screen reader hears the feedback and the next question', async () => {
  const { answer } = await answerCard(await startGame());
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    `Yes, the last one was ${answer}. Next: ${getCurrentQuestion().text}`,
  );
});

test('the score counts only right answers', async () => {
  const app = await startGame();
  await answerCard(app);
  await answerCard(app, { isCorrect: false });
  expect(screen.getByLabelText('1 right so far')).toBeOnTheScreen();
});

test('a game lasts 60 seconds', async () => {
  const app = await startGame();
  await advanceClock(app, 59);
  expect(screen.getByText('0:01')).toBeOnTheScreen();
  await advanceClock(app, 1);
  expect(screen.getByText('How it went')).toBeOnTheScreen();
});

test('a timer tick does not render the deck', async () => {
  const renderDeck = jest.spyOn(cardDeckModule, 'CardDeck');
  const app = await startGame();
  expect(renderDeck).toHaveBeenCalled();
  renderDeck.mockClear();
  await advanceClock(app, 1);
  expect(renderDeck).not.toHaveBeenCalled();
});

test.each(['background', 'inactive'])(
  'no time passes from the %s state until Resume',
  async (status) => {
    const app = await startGame();
    await advanceClock(app, 10);
    await app.setAppState(status);
    await advanceClock(app, 600);
    await app.setAppState('active');
    await advanceClock(app, 600);
    await app.pressButton('Resume');
    await advanceClock(app, 1);
    expect(screen.getByText('0:49')).toBeOnTheScreen();
  },
);

test('the card is hidden while paused', async () => {
  const app = await startGame();
  await app.pressButton('Pause');
  expect(screen.queryByRole('figure')).toBeNull();
});

test('no time passes while leaving is being confirmed', async () => {
  const app = await startGame();
  await answerCard(app);
  await app.pressButton('Close');
  await advanceClock(app, 600);
  await app.pressButton('Stay');
  await app.pressButton('Resume');
  expect(screen.getByText('1:00')).toBeOnTheScreen();
});

test('a game that was left opens on the start screen next time', async () => {
  const app = await startGame();
  await answerCard(app);
  await app.pressButton('Close');
  await app.pressButton('Leave');
  await app.pressButton(/^Open or Closed/);
  expect(screen.getByRole('button', { name: 'Start game' })).toBeOnTheScreen();
});

test('playing again shuffles the deck', async () => {
  const app = await startGame();
  const firstQuestion = getCurrentQuestion();
  await finishGame(app);
  await app.pressButton('Play again');
  expect(getCurrentQuestion()).not.toBe(firstQuestion);
});
