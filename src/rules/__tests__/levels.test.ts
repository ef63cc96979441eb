import * as fc from 'fast-check';

import { calculateLevel, calculateLevelProgress } from '../levels';

test.each([
  [0, 1],
  [49, 1],
  [50, 2],
  [199, 2],
  [200, 3],
  [450, 4],
])('%i XP is level %i', (totalXp, expected) => {
  expect(calculateLevel(totalXp)).toBe(expected);
});

test('nextLevelXp is the smallest total that raises the level', () => {
  fc.assert(
    fc.property(fc.nat(5_000_000), (totalXp) => {
      const { level, nextLevelXp } = calculateLevelProgress(totalXp);
      expect([calculateLevel(nextLevelXp - 1), calculateLevel(nextLevelXp)]).toEqual([
        level,
        level + 1,
      ]);
    }),
  );
});
