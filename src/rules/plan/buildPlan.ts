import { isPriorityExercise, listExerciseSuggestions } from './exercises';
import { listScenarioSuggestions } from './scenarios';
import type { PlanInput, Suggestion } from './types';

export const MAX_SUGGESTION_COUNT = 2;

/**
 * One scenario and one exercise, or two of one kind when the other has run out for today.
 * Never a lesson, because Home already offers the next one.
 */
export function buildPlan(input: PlanInput): Suggestion[] {
  const [scenario, ...otherScenarios] = listScenarioSuggestions(input);
  const [exercise, ...otherExercises] = listExerciseSuggestions(input);
  const isExerciseFirst = exercise !== undefined && isPriorityExercise(exercise, input);
  const firstChoices = isExerciseFirst ? [exercise, scenario] : [scenario, exercise];

  return [...firstChoices, ...otherScenarios, ...otherExercises]
    .filter((suggestion) => suggestion !== undefined)
    .slice(0, MAX_SUGGESTION_COUNT);
}
