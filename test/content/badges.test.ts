import { badges } from './contentFiles';

test('there are at least 20 badges', () => {
  expect(badges.length).toBeGreaterThanOrEqual(20);
});

test.each([
  ['lessons_completed', 1],
  ['lessons_completed', 40],
  ['tracks_completed', 1],
  ['streak_days', 3],
  ['streak_days', 7],
  ['streak_days', 30],
  ['scenarios_finished', 5],
  ['advanced_score_percent', 80],
  ['journal_entries', 10],
  ['spoken_replies', 1],
])('a badge is awarded when %s reaches %i', (kind, threshold) => {
  expect(badges.map((badge) => badge.criterion)).toContainEqual({ kind, threshold });
});
