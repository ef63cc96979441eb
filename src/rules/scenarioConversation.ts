import type { Scenario, ScenarioNode, ScenarioOption } from '../content/types';
import type { AttemptTurn } from '../types/records';

/** A point in a conversation at which the partner has just spoken. */
export interface Prompt {
  node: ScenarioNode;
  /** The partner's response to the previous reply. */
  reaction?: string;
  /** `reaction` followed by the node's line. */
  partnerText: string;
  /** The learner's replies before this point, oldest first. */
  previousReplies: string[];
}

/** A prompt and the learner's reply to it. */
export interface Exchange extends Prompt {
  turn: AttemptTurn;
  /** The option that the conversation continued from. */
  option: ScenarioOption;
}

export interface Conversation {
  exchanges: Exchange[];
  /** The prompt awaiting a reply, or the closing line when its node is an end node. */
  prompt: Prompt;
}

function getNode(scenario: Scenario, nodeId: string): ScenarioNode {
  const node = scenario.nodes.find(({ id }) => id === nodeId);
  if (!node) throw new Error(`Unknown nodeId "${nodeId}" in scenario "${scenario.id}"`);
  return node;
}

export function findGoodOption(node: ScenarioNode): ScenarioOption | undefined {
  return node.options.find(({ rating }) => rating === 'good');
}

/** Every path through a scenario has the same length, so this follows the first options. */
export function countScenarioTurns(scenario: Scenario, nodeId = scenario.startNodeId): number {
  const [option] = getNode(scenario, nodeId).options;
  return option ? 1 + countScenarioTurns(scenario, option.nextNodeId) : 0;
}

/** Removing an option shifts the later indexes, so the stored rating is compared too. */
function findTurnOption(node: ScenarioNode, turn: AttemptTurn): ScenarioOption | undefined {
  const option = node.options[turn.optionIndex];
  const isSameRating = turn.rating === null || turn.rating === option?.rating;
  return turn.nodeId === node.id && isSameRating ? option : undefined;
}

/** Follows `turns` from the start node. Stops at the first turn that `scenario` no longer has. */
export function replayTurns(scenario: Scenario, turns: readonly AttemptTurn[]): Conversation {
  const startNode = getNode(scenario, scenario.startNodeId);
  const exchanges: Exchange[] = [];
  let prompt: Prompt = { node: startNode, partnerText: startNode.partnerLine, previousReplies: [] };

  for (const turn of turns) {
    const option = findTurnOption(prompt.node, turn);
    if (!option) break;
    exchanges.push({ ...prompt, turn, option });
    const node = getNode(scenario, option.nextNodeId);
    prompt = {
      node,
      reaction: option.reaction,
      partnerText: option.reaction ? `${option.reaction} ${node.partnerLine}` : node.partnerLine,
      previousReplies: [...prompt.previousReplies, turn.replyText],
    };
  }
  return { exchanges, prompt };
}
