/** After editing a scenario, regenerate the index with `npm run content:index`. */
import { loadScenario } from '../../src/content/scenarios';
import { readContentFile, scenarios } from './contentFiles';

function sortById(records) {
  return records.toSorted((first, second) => first.id.localeCompare(second.id));
}

test('the index equals the scenario files without startNodeId and nodes', () => {
  const expectedSummaries = scenarios.map(({ startNodeId, nodes, ...summary }) => summary);
  expect(sortById(readContentFile('scenario-index.json'))).toEqual(sortById(expectedSummaries));
});

test.each(scenarios)('loadScenario loads $id', (scenario) => {
  expect(loadScenario(scenario.id)).toEqual(scenario);
});
