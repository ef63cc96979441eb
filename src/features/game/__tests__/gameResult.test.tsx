import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../../test/fakes/testDevice';
import { buildXpEvent } from '../../../../test/records';
import { advanceClock, answerCard, finishGame, getCurrentQuestion, startGame } from './gameActions';

function buildDataWithGameXp(amount) {
  return { xpEvents: [buildXpEvent({ source: 'game', amount, localDate: '2027-01-08' })] };
}

async function finishWithFailedSave() {
  const app = await startGame();
  await answerCard(app);
  app.database.failNextStatement((sql) => sql.startsWith('INSERT INTO xp_events'));
  await finishGame(app);
  return app;
}

test('a missed closed question shows its reason and an open rewrite', async () => {
  const app = await startGame();
  while (getCurrentQuestion().answer === 'open') await answerCard(app);
  const { reason, openRewrite } = await answerCard(app, { isCorrect: false });
  await finishGame(app);
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.getByText(openRewrite)).toBeOnTheScreen();
});

test('a tap meant for the last card does not dismiss the result', async () => {
  const app = await startGame();
  await answerCard(app);
  await advanceClock(app, 60);
  await app.pressButton('Done');
  expect(screen.getByLabelText('Score: 1 of 1')).toBeOnTheScreen();
});

test.each([
  [19, 1],
  [20, 0],
])(
  'after %d game XP today, two right answers pay %d and the cap is explained',
  async (paidXp, expectedXp) => {
    const app = await startGame({ data: buildDataWithGameXp(paidXp) });
    await answerCard(app);
    await answerCard(app);
    await finishGame(app);
    expect(screen.getByText(`+${expectedXp} XP`)).toBeOnTheScreen();
    expect(screen.getByText(/you have all 20 for today/)).toBeOnTheScreen();
  },
);

test("a game that ends after midnight uses the new day's cap", async () => {
  const device = createTestDevice({ time: '2027-01-08T23:59:30' });
  const app = await startGame({ device, data: buildDataWithGameXp(20) });
  await answerCard(app);
  await finishGame(app);
  expect(screen.getByText('+1 XP')).toBeOnTheScreen();
});

test("a game backgrounded at 23:50 and resumed at 07:00 uses the new day's cap", async () => {
  const device = createTestDevice({ time: '2027-01-08T23:50' });
  const app = await startGame({ device, data: buildDataWithGameXp(20) });
  await answerCard(app);
  await app.setAppState('background');
  device.clock.setTime('2027-01-09T07:00');
  await app.setAppState('active');
  await app.pressButton('Resume');
  await finishGame(app);
  expect(screen.getByText('+1 XP')).toBeOnTheScreen();
});

test('a game with no answers stores no result', async () => {
  const app = await startGame();
  await finishGame(app);
  expect(screen.getByText(/No cards were sorted/)).toBeOnTheScreen();
  expect(app.database.queryRows('SELECT id FROM quiz_results')).toEqual([]);
});

test('a failed save is retried and stores the result once', async () => {
  const app = await finishWithFailedSave();
  await app.pressButton('Retry');
  expect(app.database.queryRows('SELECT kind, correct, total FROM quiz_results')).toEqual([
    { kind: 'open_closed', correct: 1, total: 1 },
  ]);
  expect(app.database.queryRows('SELECT amount FROM xp_events')).toEqual([{ amount: 1 }]);
});

test('a failed save can be retried after its toast is dismissed', async () => {
  const app = await finishWithFailedSave();
  await app.pressButton('Dismiss');
  await app.pressButton('Save result');
  expect(screen.getByText('+1 XP')).toBeOnTheScreen();
});

test('leaving an unsaved result asks first', async () => {
  const app = await finishWithFailedSave();
  await app.pressButton('Close');
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});
