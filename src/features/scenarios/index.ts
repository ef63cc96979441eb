export { ScenarioListScreen } from './screens/ScenarioListScreen';
export { ScenarioPlayerScreen } from './screens/ScenarioPlayerScreen';
export { ScenarioDebriefScreen } from './screens/ScenarioDebriefScreen';
export { TurnRetryScreen } from './screens/TurnRetryScreen';
