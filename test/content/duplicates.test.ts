import { splitWords } from '../../src/lib/words';
import { findDuplicates, listIds } from './collections';
import * as content from './contentFiles';

/** Ignores case and punctuation. */
function findDuplicateTexts(texts) {
  return findDuplicates(texts.map((text) => splitWords(text).join(' ')));
}

test.each([
  ['tracks', content.tracks],
  ['sources', content.sources],
  ['lessons', content.lessons],
  ['quiz questions', content.quizQuestions],
  ['scenarios', content.scenarios],
  ['topics', content.topics],
  ['challenges', content.challenges],
  ['game questions', content.gameQuestions],
  ['badges', content.badges],
  ['quick help entries', content.quickHelpEntries],
])('%s have unique ids', (_name, records) => {
  expect(findDuplicates(listIds(records))).toEqual([]);
});

test.each([
  ['lessons', 'title', content.lessons],
  ['lessons', 'tryToday', content.lessons],
  ['lesson cards', 'body', content.lessonCards],
  ['quiz questions', 'prompt', content.quizQuestions],
  ['quiz questions', 'explanation', content.quizQuestions],
  ['scenarios', 'title', content.scenarios],
  ['scenario options', 'feedback', content.scenarioOptions],
  ['topics', 'text', content.topics],
  ['topics', 'starter', content.topics],
  ['topics', 'shareBack', content.topics],
  ['challenges', 'text', content.challenges],
  ['challenges', 'gentler', content.challenges],
  ['game questions', 'text', content.gameQuestions],
  ['game questions', 'reason', content.gameQuestions],
  ['badges', 'title', content.badges],
])('no two %s have the same %s', (_name, field, records) => {
  expect(findDuplicateTexts(records.map((record) => record[field]))).toEqual([]);
});

test('no question repeats a choice', () => {
  const checkCards = content.lessonCards.filter((card) => card.type === 'check');
  const questions = [...content.quizQuestions, ...checkCards];
  expect(questions.flatMap(({ choices }) => findDuplicateTexts(choices))).toEqual([]);
});

test('no two badges have the same criterion', () => {
  const criteria = content.badges.map(
    ({ criterion }) => `${criterion.kind} ${criterion.threshold}`,
  );
  expect(findDuplicates(criteria)).toEqual([]);
});
