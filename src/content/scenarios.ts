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

/** The scenario that lists `lessonId` earliest. A tie goes to the easier scenario. */
export function findScenarioForLesson(lessonId: string): ScenarioSummary | undefined {
  return listScenarioSummaries()
    .filter(({ lessonIds }) => lessonIds.includes(lessonId))
    .sort(
      (first, second) => first.lessonIds.indexOf(lessonId) - second.lessonIds.indexOf(lessonId),
    )[0];
}
