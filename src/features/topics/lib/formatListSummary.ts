import { SETTING_LABELS } from '../../../content/labels';
import { findTopics } from '../../../content/topics';
import { formatCount } from '../../../lib/text';
import type { PrepList } from '../../../types/records';

/** Example: "Conference · 3 topics". Counts only the topics that this version can show. */
export function formatListSummary({ eventType, topicIds }: PrepList): string {
  return `${SETTING_LABELS[eventType]} · ${formatCount(findTopics(topicIds).length, 'topic')}`;
}
