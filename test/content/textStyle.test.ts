import { listIds } from './collections';
import { challenges, listContentFiles, readContentFile } from './contentFiles';

const MAX_CHALLENGE_LENGTH = 95;

test.each([
  ['an em dash', /—/],
  ['a curly quotation mark', /[‘’“”]/],
])('no content file contains %s', (_name, pattern) => {
  const filePaths = ['.', 'lessons', 'quiz', 'scenarios'].flatMap(listContentFiles);
  const invalidPaths = filePaths.filter((filePath) =>
    pattern.test(JSON.stringify(readContentFile(filePath))),
  );
  expect(invalidPaths).toEqual([]);
});

test.each(['text', 'gentler'])(
  `no challenge's %s exceeds ${MAX_CHALLENGE_LENGTH} characters`,
  (field) => {
    const longChallenges = challenges.filter(
      (challenge) => challenge[field].length > MAX_CHALLENGE_LENGTH,
    );
    expect(listIds(longChallenges)).toEqual([]);
  },
);
