import type { Topic } from '../content/types';
import { shuffleItems, type RandomSource } from '../lib/random';
import type { Setting } from '../types/enums';

export const MIN_TOPIC_COUNT = 3;
export const MAX_TOPIC_COUNT = 10;
export const DEFAULT_TOPIC_COUNT = 5;

interface DrawOptions {
  eventType: Setting;
  count: number;
  /** Topics from earlier draws, oldest first. An id may occur more than once. */
  shownTopicIds: readonly string[];
  getRandom: RandomSource;
}

/**
 * Returns up to `count` distinct topics: those for `eventType`, then general ones to fill. Within
 * each group, topics that were never shown come first, followed by the least recently shown.
 */
export function drawTopics(
  topics: readonly Topic[],
  { eventType, count, shownTopicIds, getRandom }: DrawOptions,
): Topic[] {
  function listCandidates(setting: Setting): Topic[] {
    const matchingTopics = topics.filter(({ eventTypes }) => eventTypes.includes(setting));
    return shuffleItems(matchingTopics, getRandom).sort(
      (first, second) => shownTopicIds.lastIndexOf(first.id) - shownTopicIds.lastIndexOf(second.id),
    );
  }

  const candidates = new Set([...listCandidates(eventType), ...listCandidates('general')]);
  return [...candidates].slice(0, count);
}
