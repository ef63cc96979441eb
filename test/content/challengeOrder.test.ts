/**
 * `pickDailyChallenge` advances to the next entry of challenges.json while its candidate was used
 * recently, so adjacent entries are often picked on consecutive days. Interleaving the file
 * avoids runs of hard challenges or of one lesson.
 */
import { listIds } from './collections';
import { challenges } from './contentFiles';

test('challenge difficulties repeat in the order 1, 2, 3', () => {
  const misplacedChallenges = challenges.filter(
    ({ difficulty }, index) => difficulty !== (index % 3) + 1,
  );
  expect(listIds(misplacedChallenges)).toEqual([]);
});

test('adjacent challenges, including the last and the first, have different lessons', () => {
  const misplacedChallenges = challenges.filter(
    ({ lessonId }, index) => lessonId === challenges.at(index - 1).lessonId,
  );
  expect(listIds(misplacedChallenges)).toEqual([]);
});
