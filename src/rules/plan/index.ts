export { buildPlan, MAX_SUGGESTION_COUNT } from './buildPlan';
export type { ScenarioReason, Suggestion } from './types';
