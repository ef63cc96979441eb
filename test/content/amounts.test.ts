import { DIFFICULTIES, SETTINGS } from '../../src/types/enums';
import { listIds } from './collections';
import {
  challenges,
  gameQuestions,
  lessons,
  quizQuestions,
  scenarios,
  topics,
  tracks,
} from './contentFiles';

test.each([
  [8, 'tracks', tracks],
  [40, 'lessons', lessons],
  [42, 'scenarios', scenarios],
  [200, 'quiz questions', quizQuestions],
  [210, 'topics', topics],
  [90, 'challenges', challenges],
  [160, 'game questions', gameQuestions],
])('there are %i %s', (expectedCount, _name, records) => {
  expect(listIds(records)).toHaveLength(expectedCount);
});

test('every lesson has 5 quiz questions', () => {
  const invalidLessons = lessons.filter(
    ({ id }) => quizQuestions.filter(({ lessonId }) => lessonId === id).length !== 5,
  );
  expect(listIds(invalidLessons)).toEqual([]);
});

test.each([1, 2, 3])('30 challenges have difficulty %i', (difficulty) => {
  expect(challenges.filter((challenge) => challenge.difficulty === difficulty)).toHaveLength(30);
});

test.each(['open', 'closed'])('80 game questions are %s', (answer) => {
  expect(gameQuestions.filter((question) => question.answer === answer)).toHaveLength(80);
});

describe.each(SETTINGS)('the %s setting', (setting) => {
  const settingScenarios = scenarios.filter((scenario) => scenario.setting === setting);
  const settingTopics = topics.filter(({ eventTypes }) => eventTypes.includes(setting));

  test.each(DIFFICULTIES)('has 2 %s scenarios', (difficulty) => {
    const matches = settingScenarios.filter((scenario) => scenario.difficulty === difficulty);
    expect(listIds(matches)).toHaveLength(2);
  });

  test('has at least 30 topics', () => {
    expect(settingTopics.length).toBeGreaterThanOrEqual(30);
  });

  test('has at least 15 exclusive topics', () => {
    const exclusiveTopics = settingTopics.filter(({ eventTypes }) => eventTypes.length === 1);
    expect(exclusiveTopics.length).toBeGreaterThanOrEqual(15);
  });
});
