import * as fc from 'fast-check';

import { buildDoneChallenge } from '../../../test/activityRecords';
import { createTestStore } from '../../../test/createTestStore';
import { historyArbitrary } from './historyArbitrary';
import { predictHistory, shiftDate, sumAmounts } from './historyOracle';
import { runHistory } from './historyRunner';

const HISTORY_COUNT = 60;

/** The global seed gives every property the same histories, so each is played only once. */
const resultCache = new Map();

/** Resolves to the app's `actual` values and the oracle's `expected` ones after each step. */
async function getStepResults(history) {
  const cacheKey = JSON.stringify(history);
  if (!resultCache.has(cacheKey)) {
    const predictions = predictHistory(history);
    const snapshots = await runHistory(history);
    const results = snapshots.map((actual, index) => ({ actual, expected: predictions[index] }));
    resultCache.set(cacheKey, results);
  }
  return resultCache.get(cacheKey);
}

function checkEachHistory(checkResults) {
  return fc.assert(
    fc.asyncProperty(historyArbitrary, async (history) => {
      checkResults(await getStepResults(history));
    }),
    { numRuns: HISTORY_COUNT },
  );
}

/** `checkStep` receives a step's result and the results of all earlier steps. */
function checkEachStep(checkStep) {
  return checkEachHistory((results) => {
    results.forEach((result, index) => checkStep(result, results.slice(0, index)));
  });
}

function listAmounts({ events }, source) {
  return events.filter((event) => event.source === source).map(({ amount }) => amount);
}

function listCelebrations(results, kind) {
  return results
    .flatMap(({ actual }) => actual.celebrations)
    .filter((celebration) => celebration.kind === kind);
}

test.each([
  ['a lesson pays 20 XP, once', 'lesson'],
  ['a scenario pays the improvement on its best score, up to 30 XP in all', 'scenario'],
  ['a quiz pays 5 XP for each correct answer', 'quiz'],
  ['games pay their scores, up to 20 XP a date', 'game'],
  ['a challenge pays 15 XP, once and only on its own date', 'challenge'],
  ['two entries a date pay 10 XP, unless they are deleted on that date', 'journal'],
])('%s', async (_description, source) => {
  await checkEachStep(({ actual, expected }) => {
    expect(listAmounts(actual, source)).toEqual(listAmounts(expected, source));
  });
});

test('the total is the sum of the stored XP events', async () => {
  await checkEachStep(({ actual }) => {
    expect(actual.progress.totalXp).toBe(sumAmounts(actual.events));
  });
});

test('an XP event keeps the local date on which it was earned', async () => {
  const listDates = ({ events }) => events.map(({ at, localDate }) => `${at} ${localDate}`);
  await checkEachStep(({ actual, expected }) => {
    expect(listDates(actual)).toEqual(listDates(expected));
  });
});

test('the current streak counts the consecutive dates with XP up to today or yesterday', async () => {
  await checkEachStep(({ actual, expected }) => {
    expect(actual.progress.currentStreak).toBe(expected.currentStreak);
  });
});

test('the longest streak is the longest run of dates that has ever existed', async () => {
  await checkEachStep(({ actual, expected }) => {
    expect(actual.progress.longestStreak).toBe(expected.longestStreak);
  });
});

test('a badge is never revoked or dated again', async () => {
  await checkEachStep(({ actual }, earlierResults) => {
    const previousBadges = earlierResults.at(-1)?.actual.progress.earnedBadges ?? [];
    expect(actual.progress.earnedBadges).toEqual(expect.arrayContaining(previousBadges));
  });
});

test('each earned badge is celebrated once', async () => {
  await checkEachHistory((results) => {
    const celebratedIds = listCelebrations(results, 'badge').map(({ badge }) => badge.id);
    const earnedIds = results.at(-1).actual.progress.earnedBadges.map(({ badgeId }) => badgeId);
    expect(celebratedIds.sort()).toEqual(earnedIds.sort());
  });
});

test('each level is celebrated once, even if it is lost and regained', async () => {
  await checkEachHistory((results) => {
    const { highestLevel } = results.at(-1).expected;
    const expectedLevels = Array.from({ length: highestLevel - 1 }, (_, index) => index + 2);
    expect(listCelebrations(results, 'level').map(({ level }) => level)).toEqual(expectedLevels);
  });
});

test('no challenge is shown on two dates within 14 days of each other', async () => {
  await checkEachStep(({ actual, expected: { today } }, earlierResults) => {
    const repeatDates = earlierResults
      .filter((earlier) => earlier.actual.challengeId === actual.challengeId)
      .map((earlier) => earlier.expected.today)
      .filter(
        (date) => date !== today && date >= shiftDate(today, -14) && date <= shiftDate(today, 14),
      );
    expect(repeatDates).toEqual([]);
  });
});

test('a date always shows the challenge that it showed first', async () => {
  await checkEachStep((result, earlierResults) => {
    const firstResult =
      earlierResults.find(({ expected }) => expected.today === result.expected.today) ?? result;
    expect(result.actual.challengeId).toBe(firstResult.actual.challengeId);
  });
});

// Dates exactly 14 days apart almost never hash to one challenge, so histories miss this boundary.
test.each([-14, 14])('the challenge stored %i days from today is not picked', async (dayCount) => {
  const { date, challengeId } = (await createTestStore()).store.getState().today.challengeDay;
  const challengeDays = [buildDoneChallenge({ date: shiftDate(date, dayCount), challengeId })];
  const { store } = await createTestStore({ data: { challengeDays } });
  expect(store.getState().today.challengeDay.challengeId).not.toBe(challengeId);
});
