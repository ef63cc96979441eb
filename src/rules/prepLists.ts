import { listScenarioSummaries } from '../content/scenarios';
import type { ScenarioSummary, Topic } from '../content/types';
import { pickRandomItem, type RandomSource } from '../lib/random';
import type { Setting } from '../types/enums';
import { MAX_PREP_LIST_NAME_LENGTH, validateTextLength } from './textLimits';

export interface TopicStar {
  topic: Topic;
  /** The event type that was selected when the topic was starred. */
  eventType: Setting;
}

/** Returns the message to show beside the field, or undefined when `name` is valid. */
export function validatePrepListName(name: string): string | undefined {
  if (name.trim() === '') return 'Give your list a name.';
  return validateTextLength(name, MAX_PREP_LIST_NAME_LENGTH);
}

/** The event type with the most stars. A tie goes to the one that was starred first. */
export function choosePrepListEventType(stars: readonly TopicStar[]): Setting {
  const eventTypes = stars.map(({ eventType }) => eventType);
  const countStars = (setting: Setting) => eventTypes.filter((type) => type === setting).length;
  return (
    [...eventTypes].sort((first, second) => countStars(second) - countStars(first))[0] ?? 'general'
  );
}

/** The easiest unfinished scenario for `setting`, or a random one once all are finished. */
export function chooseRehearsalScenario(
  setting: Setting,
  finishedScenarioIds: ReadonlySet<string>,
  getRandom: RandomSource,
): ScenarioSummary {
  const scenarios = listScenarioSummaries().filter((scenario) => scenario.setting === setting);
  return (
    scenarios.find(({ id }) => !finishedScenarioIds.has(id)) ?? pickRandomItem(scenarios, getRandom)
  );
}
