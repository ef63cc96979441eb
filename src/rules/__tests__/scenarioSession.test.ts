import {
  buildMatchingReply,
  buildPutDown,
  buildSession,
  buildTapReplies,
  listSteps,
  UNMATCHED_REPLY,
} from '../../../test/scenarioFixtures';
import { loadScenario } from '../../content/scenarios';
import { replayTurns } from '../scenarioConversation';
import { coachExchange, recalculateScore } from '../scenarioReply';
import { canResumeSession } from '../scenarioSession';
import { SUGGESTIONS } from '../coach/suggestions';

const scenario = loadScenario('coffee-queue');
const [step] = listSteps(scenario, ['good']);
const typeReplies = (texts) =>
  buildSession(
    scenario,
    texts.map((text) => ({ inputMethod: 'text', text })),
  );

/** A copy of the scenario in which the start node's options are `options`. */
function replaceStartOptions(options) {
  const nodes = scenario.nodes.map((node) => (node === step.node ? { ...node, options } : node));
  return { ...scenario, nodes };
}

function editGoodOption(fields) {
  return replaceStartOptions(
    step.node.options.with(step.optionIndex, { ...step.option, ...fields }),
  );
}

describe('the rating of a typed turn', () => {
  test('is that of the matched option', () => {
    expect(typeReplies([buildMatchingReply(step)]).turns).toMatchObject([{ rating: 'good' }]);
  });

  test('is null when no option matched', () => {
    expect(typeReplies([UNMATCHED_REPLY]).turns).toMatchObject([{ rating: null, points: 5 }]);
  });

  test('is null for a put-down, which keeps its points', () => {
    expect(typeReplies([buildPutDown(step)]).turns).toMatchObject([{ rating: null, points: 12 }]);
  });
});

describe('coachExchange', () => {
  test("reads the partner's reaction as part of their line", () => {
    const { turns } = typeReplies([buildMatchingReply(step), 'Why a trombone?']);
    const { exchanges } = replayTurns(editGoodOption({ reaction: 'I play the trombone.' }), turns);
    expect(coachExchange(exchanges[1]).strengths).toContain('Follows up');
  });

  test('sees a pattern across the earlier replies', () => {
    const { turns } = typeReplies(Array(3).fill('Do zebras juggle marmalade?'));
    const { exchanges } = replayTurns(scenario, turns);
    expect(coachExchange(exchanges[2]).suggestion).toBe(SUGGESTIONS.shareBack);
  });
});

describe('after a content update', () => {
  const session = buildSession(scenario, buildTapReplies(scenario, ['good']));

  test('a session whose option was reworded can be resumed', () => {
    expect(canResumeSession(editGoodOption({ text: 'New wording' }), session)).toBe(true);
  });

  test('a session whose option now leads elsewhere cannot be resumed', () => {
    const [okayStep] = listSteps(scenario, ['okay']);
    expect(canResumeSession(editGoodOption({ nextNodeId: okayStep.nextNode.id }), session)).toBe(
      false,
    );
  });

  test('a session whose option was removed cannot be resumed, even if another leads the same way', () => {
    const options = step.node.options
      .filter((option) => option !== step.option)
      .map((option) => ({ ...option, nextNodeId: step.nextNode.id }));
    expect(canResumeSession(replaceStartOptions(options), session)).toBe(false);
  });

  test('a session whose earlier node was removed cannot be resumed', () => {
    const turns = [{ ...session.turns[0], nodeId: 'removed-node' }];
    expect(canResumeSession(scenario, { ...session, turns })).toBe(false);
  });

  test('a turn whose keywords changed has no scoring rules', () => {
    const { turns } = typeReplies([buildMatchingReply(step)]);
    const { exchanges } = replayTurns(editGoodOption({ keywords: [] }), turns);
    expect(recalculateScore(exchanges[0])).toBeNull();
  });
});
