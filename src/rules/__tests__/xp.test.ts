import * as fc from 'fast-check';

import { calculateGameXp, calculateScenarioXp } from '../xp';

test.each([
  { score: 25, previousBest: 0, expected: 25 },
  { score: 28, previousBest: 25, expected: 3 },
  { score: 20, previousBest: 28, expected: 0 },
  { score: 60, previousBest: 28, expected: 2 },
  { score: 60, previousBest: 40, expected: 0 },
])(
  'a scenario score of $score after a best of $previousBest pays $expected',
  ({ score, previousBest, expected }) => {
    expect(calculateScenarioXp(score, previousBest)).toBe(expected);
  },
);

test('any sequence of attempts pays the best score in total, capped at 30', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 72 })), (scores) => {
      const payments = scores.map((score, index) =>
        calculateScenarioXp(score, Math.max(0, ...scores.slice(0, index))),
      );
      expect(payments.reduce((sum, amount) => sum + amount, 0)).toBe(
        Math.min(30, Math.max(0, ...scores)),
      );
    }),
  );
});

test('the game pays nothing when restored XP already exceeds the daily cap', () => {
  expect(calculateGameXp(10, 35)).toBe(0);
});
