import type { Scenario } from '../content/types';
import type { Attempt, AttemptTurn } from '../types/records';
import type { Timestamp } from '../types/time';
import { replayTurns } from './scenarioConversation';
import { evaluateReply, type Reply } from './scenarioReply';
import { MAX_REPLY_POINTS } from './voiceScore';

const MAX_TAPPED_POINTS = 10;

/** An attempt with its turns, oldest first. */
export interface ScenarioSession {
  attempt: Attempt;
  turns: AttemptTurn[];
}

export function createSession(
  scenario: Scenario,
  attemptId: string,
  startedAt: Timestamp,
): ScenarioSession {
  return {
    attempt: {
      id: attemptId,
      scenarioId: scenario.id,
      mode: 'tap',
      score: 0,
      maxScore: 0,
      startedAt,
      finishedAt: null,
      status: 'in_progress',
      currentNodeId: scenario.startNodeId,
    },
    turns: [],
  };
}

/** False when a content update has removed a node or option on the session's path. */
export function canResumeSession(scenario: Scenario, { attempt, turns }: ScenarioSession): boolean {
  const { exchanges, prompt } = replayTurns(scenario, turns);
  return (
    exchanges.length === turns.length &&
    prompt.node.id === attempt.currentNodeId &&
    !prompt.node.isEnd
  );
}

/** Returns the session with one more turn. The attempt is finished if that turn is the last. */
export function applyReply(
  scenario: Scenario,
  { attempt, turns }: ScenarioSession,
  reply: Reply,
  at: Timestamp,
): ScenarioSession {
  const { prompt } = replayTurns(scenario, turns);
  const turn: AttemptTurn = {
    ...evaluateReply(prompt, reply),
    attemptId: attempt.id,
    turnIndex: turns.length,
    nodeId: prompt.node.id,
    at,
  };
  const nextTurns = [...turns, turn];
  const nextNode = replayTurns(scenario, nextTurns).prompt.node;
  const maxPoints = reply.inputMethod === 'tap' ? MAX_TAPPED_POINTS : MAX_REPLY_POINTS;

  return {
    attempt: {
      ...attempt,
      mode: reply.inputMethod === 'voice' ? 'voice' : attempt.mode,
      score: attempt.score + turn.points,
      maxScore: attempt.maxScore + maxPoints,
      finishedAt: nextNode.isEnd ? at : null,
      status: nextNode.isEnd ? 'finished' : 'in_progress',
      currentNodeId: nextNode.id,
    },
    turns: nextTurns,
  };
}
