import * as fc from 'fast-check';

import { createSeededRandom } from '../../../dev/samples/seededRandom';
import { listTopics } from '../../content/topics';
import { SETTINGS } from '../../types/enums';
import { drawTopics, MAX_TOPIC_COUNT, MIN_TOPIC_COUNT } from '../topicDraw';

const FIXTURE_TOPICS = [
  { id: 'conference', eventTypes: ['conference'] },
  { id: 'conference-and-general', eventTypes: ['conference', 'general'] },
  { id: 'general-1', eventTypes: ['general'] },
  { id: 'general-2', eventTypes: ['general'] },
  { id: 'general-3', eventTypes: ['general'] },
  { id: 'party', eventTypes: ['party'] },
];

const drawOptions = fc.record({
  eventType: fc.constantFrom(...SETTINGS),
  count: fc.integer({ min: MIN_TOPIC_COUNT, max: MAX_TOPIC_COUNT }),
  shownTopicIds: fc.shuffledSubarray(listTopics().map(({ id }) => id)),
  seed: fc.integer({ min: 1, max: 1_000_000 }),
});

function drawTopicIds(topics, { seed = 1, shownTopicIds = [], ...options }) {
  const getRandom = createSeededRandom(seed);
  return drawTopics(topics, { ...options, shownTopicIds, getRandom }).map(({ id }) => id);
}

describe('with few matching topics', () => {
  test('general topics fill the draw after the matching ones', () => {
    const ids = drawTopicIds(FIXTURE_TOPICS, { eventType: 'conference', count: 3 });
    expect(ids.slice(0, 2).sort()).toEqual(['conference', 'conference-and-general']);
    expect(ids[2]).toMatch(/^general-/);
  });

  test('an exhausted pool gives a shorter draw, with no repeats or other event types', () => {
    const ids = drawTopicIds(FIXTURE_TOPICS, { eventType: 'conference', count: 10 });
    expect(ids.sort()).toEqual([
      'conference',
      'conference-and-general',
      'general-1',
      'general-2',
      'general-3',
    ]);
  });

  test('a matching topic that was just shown still precedes the fill', () => {
    const options = { eventType: 'party', count: 3, shownTopicIds: ['party'] };
    expect(drawTopicIds(FIXTURE_TOPICS, options)[0]).toBe('party');
  });

  test('unseen topics come first, then the least recently shown', () => {
    const shownTopicIds = ['general-1', 'general-2', 'general-3', 'general-1'];
    const ids = drawTopicIds(FIXTURE_TOPICS, { eventType: 'general', count: 3, shownTopicIds });
    expect(ids).toEqual(['conference-and-general', 'general-2', 'general-3']);
  });
});

describe('with the bundled topics', () => {
  test('a draw has exactly count distinct topics', () => {
    fc.assert(
      fc.property(drawOptions, (options) => {
        const ids = drawTopicIds(listTopics(), options);
        expect(ids).toHaveLength(options.count);
        expect(new Set(ids).size).toBe(options.count);
      }),
    );
  });

  test('consecutive draws share no topic', () => {
    fc.assert(
      fc.property(drawOptions, (options) => {
        const firstIds = drawTopicIds(listTopics(), options);
        const shownTopicIds = [...options.shownTopicIds, ...firstIds];
        const secondIds = drawTopicIds(listTopics(), { ...options, shownTopicIds });
        expect(secondIds.filter((id) => firstIds.includes(id))).toEqual([]);
      }),
    );
  });

  test('the draw depends on the random source', () => {
    const options = { eventType: 'work', count: 5 };
    expect(drawTopicIds(listTopics(), { ...options, seed: 1 })).not.toEqual(
      drawTopicIds(listTopics(), { ...options, seed: 2 }),
    );
  });
});
