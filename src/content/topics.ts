import topicsJson from '../../assets/content/topics.json';
import type { Topic } from './types';

const TOPICS = topicsJson as Topic[];

const TOPICS_BY_ID = new Map(TOPICS.map((topic) => [topic.id, topic]));

export function listTopics(): readonly Topic[] {
  return TOPICS;
}

/** In the order of `topicIds`. Skips any stored id that this version lacks. */
export function findTopics(topicIds: readonly string[]): Topic[] {
  return topicIds.flatMap((topicId) => TOPICS_BY_ID.get(topicId) ?? []);
}
