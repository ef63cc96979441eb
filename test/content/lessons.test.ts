import { splitWords } from '../../src/lib/words';
import { listIds } from './collections';
import { lessonCards, lessons, sources, tracks } from './contentFiles';

const MAX_BODY_WORDS = 60;

function listCardsCiting(sourceKind) {
  const sourceIds = listIds(sources.filter((source) => source.kind === sourceKind));
  return lessonCards.filter((card) => sourceIds.includes(card.source));
}

test('tracks are numbered 1 to 8', () => {
  expect(tracks.map((track) => track.order)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

test.each(listIds(tracks))('the lessons of %s are numbered 1 to 5', (trackId) => {
  const trackLessons = lessons.filter((lesson) => lesson.trackId === trackId);
  expect(trackLessons.map((lesson) => lesson.order)).toEqual([1, 2, 3, 4, 5]);
});

test('every lesson has 4 to 6 cards', () => {
  const invalidLessons = lessons.filter(({ cards }) => cards.length < 4 || cards.length > 6);
  expect(listIds(invalidLessons)).toEqual([]);
});

test('every lesson starts with a concept card', () => {
  const invalidLessons = lessons.filter(({ cards }) => cards[0].type !== 'concept');
  expect(listIds(invalidLessons)).toEqual([]);
});

test('every lesson ends with a check card', () => {
  const invalidLessons = lessons.filter(({ cards }) => cards.at(-1).type !== 'check');
  expect(listIds(invalidLessons)).toEqual([]);
});

test.each(['why', 'example', 'check'])('every lesson has exactly one %s card', (type) => {
  const invalidLessons = lessons.filter(
    ({ cards }) => cards.filter((card) => card.type === type).length !== 1,
  );
  expect(listIds(invalidLessons)).toEqual([]);
});

test(`no card body exceeds ${MAX_BODY_WORDS} words`, () => {
  const longCards = lessonCards.filter(({ body }) => splitWords(body).length > MAX_BODY_WORDS);
  expect(listIds(longCards)).toEqual([]);
});

test.each([
  ['study', /\bfound\b/],
  ['meta-analysis', /\bfound\b/],
  ['theory', /\b(?:describes?|proposes?)\b/],
  ['book', /\b(?:advises?|describes?)\b/],
])('a why card that cites a %s uses a verb matching %s', (sourceKind, verbPattern) => {
  const invalidCards = listCardsCiting(sourceKind).filter(({ body }) => !verbPattern.test(body));
  expect(listIds(invalidCards)).toEqual([]);
});

test.each(['theory', 'book'])('a why card that cites a %s reports no finding', (sourceKind) => {
  const invalidCards = listCardsCiting(sourceKind).filter(({ body }) => /\bfound\b/.test(body));
  expect(listIds(invalidCards)).toEqual([]);
});

test('every numeral on a why card appears in its source', () => {
  const whyCards = lessonCards.filter((card) => card.type === 'why');
  const invalidCards = whyCards.filter((card) => {
    const { finding, limits } = sources.find((source) => source.id === card.source);
    const sourceWords = splitWords(`${finding} ${limits}`);
    return splitWords(card.body).some((word) => /\d/.test(word) && !sourceWords.includes(word));
  });
  expect(listIds(invalidCards)).toEqual([]);
});
