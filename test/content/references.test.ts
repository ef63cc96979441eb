import { findUnknownIds, listIds } from './collections';
import {
  challenges,
  lessonCards,
  lessons,
  listContentFiles,
  quickHelpEntries,
  quizQuestions,
  readContentFile,
  scenarioOptions,
  scenarios,
  sources,
  tracks,
} from './contentFiles';

test.each([
  ['quiz question', quizQuestions],
  ['challenge', challenges],
  ['quick help entry', quickHelpEntries],
  ['scenario option', scenarioOptions],
])('the lessonId of every %s resolves', (_name, records) => {
  const lessonIds = records.map((record) => record.lessonId);
  expect(findUnknownIds(lessonIds, lessons)).toEqual([]);
});

test('the lessonIds of every scenario resolve', () => {
  const lessonIds = scenarios.flatMap((scenario) => scenario.lessonIds);
  expect(findUnknownIds(lessonIds, lessons)).toEqual([]);
});

test('the trackId of every lesson resolves', () => {
  const trackIds = lessons.map((lesson) => lesson.trackId);
  expect(findUnknownIds(trackIds, tracks)).toEqual([]);
});

test('the source of every why card resolves', () => {
  const sourceIds = lessonCards.filter((card) => card.type === 'why').map((card) => card.source);
  expect(findUnknownIds(sourceIds, sources)).toEqual([]);
});

test('every lesson is in the lessonIds of a scenario', () => {
  const listedIds = new Set(scenarios.flatMap((scenario) => scenario.lessonIds));
  expect(listIds(lessons).filter((id) => !listedIds.has(id))).toEqual([]);
});

test('every scenario file is named after its id', () => {
  expect(listContentFiles('scenarios')).toEqual(scenarios.map(({ id }) => `scenarios/${id}.json`));
});

describe.each(listIds(tracks))('track %s', (trackId) => {
  const trackLessons = lessons.filter((lesson) => lesson.trackId === trackId);

  test('has its lessons in the file named after it', () => {
    expect(listIds(readContentFile(`lessons/${trackId}.json`))).toEqual(listIds(trackLessons));
  });

  test('has only questions about its own lessons in its quiz file', () => {
    const lessonIds = readContentFile(`quiz/${trackId}.json`).map(({ lessonId }) => lessonId);
    expect(findUnknownIds(lessonIds, trackLessons)).toEqual([]);
  });
});
