import { useCallback, useState } from 'react';

import type { Topic } from '../../../content/types';
import type { TopicStar } from '../../../rules/prepLists';
import { useHaptics } from '../../../store/hooks';
import type { Setting } from '../../../types/enums';

/** The unsaved stars, oldest first. A new star records the current `eventType`. */
export function useTopicStars(eventType: Setting) {
  const playHaptic = useHaptics();
  const [stars, setStars] = useState<TopicStar[]>([]);

  const setTopicStarred = useCallback(
    (topic: Topic, isStarred: boolean) => {
      playHaptic('selection');
      setStars((currentStars) => {
        const otherStars = currentStars.filter((star) => star.topic !== topic);
        return isStarred ? [...otherStars, { topic, eventType }] : otherStars;
      });
    },
    [eventType, playHaptic],
  );

  return { stars, setTopicStarred };
}
