/** Suggestions tell the learner that a scenario practises each lesson in its `lessonIds`. */
import { listIds } from './collections';
import { lessons, scenarios } from './contentFiles';

/** Returns the good options that are reachable from `nodeId` through good options only. */
function listGoodPathOptions(scenario, nodeId = scenario.startNodeId) {
  const node = scenario.nodes.find(({ id }) => id === nodeId);
  return node.options
    .filter((option) => option.rating === 'good')
    .flatMap((option) => [option, ...listGoodPathOptions(scenario, option.nextNodeId)]);
}

test.each(scenarios)('the all-good path of $id exercises each of its lessonIds', (scenario) => {
  const exercisedIds = new Set(listGoodPathOptions(scenario).map((option) => option.lessonId));
  expect(scenario.lessonIds.filter((id) => !exercisedIds.has(id))).toEqual([]);
});

test('every scenario has 2 to 4 lessonIds', () => {
  const invalidScenarios = scenarios.filter(
    ({ lessonIds }) => lessonIds.length < 2 || lessonIds.length > 4,
  );
  expect(listIds(invalidScenarios)).toEqual([]);
});

test.each([
  ['every First Words lesson', lessons.filter(({ trackId }) => trackId === 'first-words')],
  ['every Steady Nerves lesson', lessons.filter(({ trackId }) => trackId === 'steady-nerves')],
  ['the first lesson of every track', lessons.filter(({ order }) => order === 1)],
])('%s is in the lessonIds of a beginner scenario', (_name, requiredLessons) => {
  const beginnerScenarios = scenarios.filter(({ difficulty }) => difficulty === 'beginner');
  const listedIds = new Set(beginnerScenarios.flatMap((scenario) => scenario.lessonIds));
  expect(listIds(requiredLessons).filter((id) => !listedIds.has(id))).toEqual([]);
});
