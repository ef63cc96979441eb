import { randomUUID } from 'node:crypto';

import { createTestStore } from '../../../test/createTestStore';
import { commitAction } from '../commitAction';
import { refreshToday } from '../thunks/today';

async function moveClock({ store, device }, time, zone?) {
  device.clock.setTime(time, zone);
  await store.dispatch(refreshToday());
}

async function earnXpAt(context, times, zone?) {
  for (const time of times) {
    await moveClock(context, time, zone);
    await context.store.dispatch(commitAction(({ awardXp }) => awardXp('quiz', randomUUID(), 5)));
  }
  return context.store.getState().progress;
}

const formatJanuaryNoon = (day) => `2027-01-${String(day).padStart(2, '0')}T12:00`;

test('Monday 00:01 and Tuesday 23:59 make a streak of 2', async () => {
  const progress = await earnXpAt(await createTestStore(), [
    '2027-01-11T00:01',
    '2027-01-12T23:59',
  ]);
  expect(progress.currentStreak).toBe(2);
});

test('Monday 23:59 and Wednesday 00:01 make a streak of 1', async () => {
  const progress = await earnXpAt(await createTestStore(), [
    '2027-01-11T23:59',
    '2027-01-13T00:01',
  ]);
  expect(progress.currentStreak).toBe(1);
});

test('a 25-hour day counts as one day with one challenge', async () => {
  const context = await createTestStore();
  const progress = await earnXpAt(
    context,
    ['2027-11-07T00:30', '2027-11-07T23:45'],
    'America/New_York',
  );
  expect(progress).toMatchObject({ currentStreak: 1, todayXp: 10 });
  expect(
    context.database.queryRows("SELECT date FROM challenge_days WHERE date > '2027-11'"),
  ).toEqual([{ date: '2027-11-07' }]);
});

test('eight days, a gap and two days give current 2 and longest 8', async () => {
  const progress = await earnXpAt(
    await createTestStore(),
    [1, 2, 3, 4, 5, 6, 7, 8, 10, 11].map(formatJanuaryNoon),
  );
  expect(progress).toMatchObject({ currentStreak: 2, longestStreak: 8 });
});

test('flying from Tokyo on the 10th to Los Angeles on the 9th keeps a streak', async () => {
  const context = await createTestStore();
  await earnXpAt(context, ['2027-01-09T12:00', '2027-01-10T00:30'], 'Asia/Tokyo');
  await moveClock(context, '2027-01-09T18:00', 'America/Los_Angeles');
  expect(context.store.getState().progress).toMatchObject({ currentStreak: 1, longestStreak: 2 });
});

test('filling a gap after westward travel joins two runs in the longest streak', async () => {
  const progress = await earnXpAt(await createTestStore(), [8, 10, 9].map(formatJanuaryNoon));
  expect(progress.longestStreak).toBe(3);
});
