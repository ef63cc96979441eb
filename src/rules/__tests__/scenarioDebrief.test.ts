import * as fc from 'fast-check';

import {
  buildMatchingReply,
  buildPutDown,
  buildSession,
  buildTapReplies,
  listSteps,
  UNMATCHED_REPLY,
} from '../../../test/scenarioFixtures';
import { loadScenario } from '../../content/scenarios';
import { RATINGS } from '../../types/enums';
import { SUGGESTIONS } from '../coach/suggestions';
import { replayTurns } from '../scenarioConversation';
import { findBestExchange, findWeakestExchange, getImprovementLessonId } from '../scenarioDebrief';

const scenario = loadScenario('coffee-queue');
const ratingsArbitrary = fc.array(fc.constantFrom(...RATINGS), { minLength: 4, maxLength: 4 });

const playReplies = (replies) =>
  replayTurns(scenario, buildSession(scenario, replies).turns).exchanges;
const tapReplies = (ratings) => playReplies(buildTapReplies(scenario, ratings));
const typeReplies = (texts) => playReplies(texts.map((text) => ({ inputMethod: 'text', text })));

test('the best tapped turn is the first good one, else the first okay one, else none', () => {
  fc.assert(
    fc.property(ratingsArbitrary, (ratings) => {
      const exchanges = tapReplies(ratings);
      const expectedIndex = ratings.indexOf(ratings.includes('good') ? 'good' : 'okay');
      expect(findBestExchange(exchanges)).toBe(exchanges[expectedIndex]);
    }),
  );
});

test('the weakest tapped turn is the first weak one, else the first okay one, else none', () => {
  fc.assert(
    fc.property(ratingsArbitrary, (ratings) => {
      const exchanges = tapReplies(ratings);
      const expectedIndex = ratings.indexOf(ratings.includes('weak') ? 'weak' : 'okay');
      expect(findWeakestExchange(exchanges)).toBe(exchanges[expectedIndex]);
    }),
  );
});

test('of two good turns, the one with more points is the best', () => {
  const [first, second] = listSteps(scenario, ['good', 'good']).map(buildMatchingReply);
  const exchanges = typeReplies([first, `${second}?`]);
  expect(findBestExchange(exchanges)).toBe(exchanges[1]);
});

test('an unmatched reply is never the best moment', () => {
  expect(findBestExchange(typeReplies([UNMATCHED_REPLY]))).toBeUndefined();
});

test('a possibly unkind reply is never the best moment', () => {
  const [reply] = listSteps(scenario, ['good']).map(buildMatchingReply);
  expect(findBestExchange(typeReplies([`Big deal. ${reply}`]))).toBeUndefined();
});

describe('a put-down with full points', () => {
  const [goodStep, weakStep] = listSteps(scenario, ['good', 'weak']);
  const exchanges = typeReplies([buildPutDown(goodStep), buildMatchingReply(weakStep)]);

  test('is never the best moment', () => {
    expect(findBestExchange(exchanges)).toBeUndefined();
  });

  test('is weaker than a weak reply', () => {
    expect(findWeakestExchange(exchanges)).toBe(exchanges[0]);
  });

  test("leads to the lesson of the coach's suggestion", () => {
    expect(getImprovementLessonId(exchanges[0])).toBe(SUGGESTIONS.putDown.lessonId);
  });
});
