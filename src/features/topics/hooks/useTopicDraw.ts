import { useState } from 'react';

import { listTopics } from '../../../content/topics';
import { useDevice } from '../../../device/deviceContext';
import { DEFAULT_TOPIC_COUNT, drawTopics, MAX_TOPIC_COUNT } from '../../../rules/topicDraw';
import type { Setting } from '../../../types/enums';

export function useTopicDraw(initialEventType: Setting) {
  const { getRandom } = useDevice();

  // Drawing the maximum lets `count` change without replacing the topics that are on screen.
  function createDraw(eventType: Setting, shownTopicIds: string[]) {
    const options = { eventType, count: MAX_TOPIC_COUNT, shownTopicIds, getRandom };
    return { eventType, shownTopicIds, topics: drawTopics(listTopics(), options) };
  }

  const [count, setCount] = useState(DEFAULT_TOPIC_COUNT);
  const [draw, setDraw] = useState(() => createDraw(initialEventType, []));
  const topics = draw.topics.slice(0, count);

  function redrawTopics(eventType: Setting) {
    setDraw(createDraw(eventType, [...draw.shownTopicIds, ...topics.map(({ id }) => id)]));
  }

  return { eventType: draw.eventType, count, topics, setCount, redrawTopics };
}
