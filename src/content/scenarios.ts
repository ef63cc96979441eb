import scenarioIndex from '../../assets/content/scenario-index.json';
import { SCENARIO_LOADERS } from './scenarioLoaders';
import type { Scenario, ScenarioSummary } from './types';

/** Ordered by difficulty, then title. Loads no nodes. */
export function listScenarioSummaries(): readonly ScenarioSummary[] {
  return scenarioIndex as ScenarioSummary[];
}

/** Evaluates the scenario's JSON module on first use. */
export function loadScenario(scenarioId: string): Scenario {
  const loadModule = SCENARIO_LOADERS[scenarioId];
  if (!loadModule) throw new Error(`Unknown scenarioId "${scenarioId}"`);
  return loadModule();
}

/** The easiest scenario that exercises `lessonId`. A tie goes to the one that lists it earliest. */
export function findScenarioForLesson(lessonId: string): ScenarioSummary | undefined {
  const scenarios = listScenarioSummaries().filter(({ lessonIds }) => lessonIds.includes(lessonId));
  return scenarios
    .filter(({ difficulty }) => difficulty === scenarios[0]?.difficulty)
    .sort(
      (first, second) => first.lessonIds.indexOf(lessonId) - second.lessonIds.indexOf(lessonId),
    )[0];
}
