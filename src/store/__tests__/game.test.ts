import * as fc from 'fast-check';

import { createTestStore } from '../../../test/createTestStore';
import { listGameQuestions } from '../../content/gameQuestions';
import {
  gameCardAnswered,
  gameStarted,
  gameTimerTicked,
  selectGameRound,
  selectGameStatus,
  selectRemainingSeconds,
} from '../slices/gameSessionSlice';
import { finishGame } from '../thunks/game';

const deck = [...listGameQuestions()];

function finishWithScore({ store, device }, correctCount) {
  const answers = deck.slice(0, correctCount).map(({ answer }) => answer);
  return store.dispatch(finishGame(device.createId(), { deck, answers }));
}

async function startTwoCardGame() {
  const { store } = await createTestStore();
  store.dispatch(gameStarted({ resultId: 'result', deck: deck.slice(0, 2), nowMs: 0 }));
  return store;
}

test('running out of cards ends the game', async () => {
  const store = await startTwoCardGame();
  store.dispatch(gameCardAnswered({ cardIndex: 0, answer: 'open' }));
  store.dispatch(gameCardAnswered({ cardIndex: 1, answer: 'open' }));
  expect(selectGameStatus(store.getState())).toBe('finished');
});

test('a swipe and a tap on the same card count as one answer', async () => {
  const store = await startTwoCardGame();
  store.dispatch(gameCardAnswered({ cardIndex: 0, answer: 'open' }));
  store.dispatch(gameCardAnswered({ cardIndex: 0, answer: 'closed' }));
  expect(selectGameRound(store.getState()).answers).toEqual(['open']);
});

test('an answer that arrives after the timer has ended is ignored', async () => {
  const store = await startTwoCardGame();
  store.dispatch(gameTimerTicked(60_000));
  store.dispatch(gameCardAnswered({ cardIndex: 0, answer: 'open' }));
  expect(selectGameRound(store.getState()).answers).toEqual([]);
});

test('a clock that is set back adds no time', async () => {
  const store = await startTwoCardGame();
  store.dispatch(gameTimerTicked(10_000));
  store.dispatch(gameTimerTicked(-3_600_000));
  expect(selectRemainingSeconds(store.getState())).toBe(50);
});

test("a day's games pay the sum of their scores, up to 20", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(25), { maxLength: 5 }), async (scores) => {
      const app = await createTestStore();
      for (const score of scores) await finishWithScore(app, score);
      const totalScore = scores.reduce((sum, score) => sum + score, 0);
      expect(app.store.getState().progress.totalXp).toBe(Math.min(totalScore, 20));
    }),
    { numRuns: 20 },
  );
});

test('the 25-hour day on which clocks go back has one cap', async () => {
  const app = await createTestStore();
  app.device.clock.setTime('2027-11-07T00:30', 'America/New_York');
  await finishWithScore(app, 15);
  app.device.clock.setTime('2027-11-07T23:45');
  expect(await finishWithScore(app, 15)).toMatchObject({ earnedXp: 5 });
});

test('a date that repeats after westward travel keeps its cap', async () => {
  const app = await createTestStore();
  app.device.clock.setTime('2027-01-09T20:00', 'Asia/Tokyo');
  await finishWithScore(app, 20);
  app.device.clock.setTime('2027-01-09T20:00', 'America/Los_Angeles');
  expect(await finishWithScore(app, 20)).toMatchObject({ earnedXp: 0 });
});

test('only a score above every earlier game is a new best', async () => {
  const app = await createTestStore();
  const flags = [];
  for (const score of [5, 3, 5, 6]) flags.push((await finishWithScore(app, score)).isNewBest);
  expect(flags).toEqual([false, false, false, true]);
});
