/** Paths and replies derived from a scenario's content, so that tests quote none of its wording. */
import { randomUUID } from 'node:crypto';

import { applyReply, createSession } from '../src/rules/scenarioSession';

const TIMESTAMP = '2027-01-01T12:00:00.000Z';

/** No option has any of these words as a keyword. */
export const UNMATCHED_REPLY = 'Purple zebras juggle marmalade';

/** One step for each of `ratings`, taking the first option with that rating at each turn. */
export function listSteps(scenario, ratings) {
  const getNode = (nodeId) => scenario.nodes.find(({ id }) => id === nodeId);
  const steps = [];
  for (const rating of ratings) {
    const node = steps.at(-1)?.nextNode ?? getNode(scenario.startNodeId);
    const optionIndex = node.options.findIndex((option) => option.rating === rating);
    const option = node.options[optionIndex];
    const nextNode = getNode(option.nextNodeId);
    const isSingleBubble = option.reaction && !nextNode.narration;
    const lastBubbleText = isSingleBubble
      ? `${option.reaction} ${nextNode.partnerLine}`
      : nextNode.partnerLine;
    steps.push({ node, optionIndex, option, nextNode, lastBubbleText });
  }
  return steps;
}

/** A keyword that routes a reply to the step's option and to no other. */
export function getUniqueKeyword({ node, option }) {
  const otherOptions = node.options.filter((other) => other !== option);
  return option.keywords.find((keyword) =>
    otherOptions.every(({ keywords }) => !keywords.includes(keyword)),
  );
}

/** A statement that gets exactly the points and the rating of the step's option. */
export function buildMatchingReply(step) {
  return `${UNMATCHED_REPLY} ${step.option.keywords.slice(0, 2).join(' ')}`;
}

/** A put-down that matches the step's option and earns the question bonus. */
export function buildPutDown(step) {
  return `${step.option.text} Why are you so stupid?`;
}

export function buildTapReplies(scenario, ratings) {
  return listSteps(scenario, ratings).map(({ optionIndex }) => ({
    inputMethod: 'tap',
    optionIndex,
  }));
}

export function buildSession(scenario, replies) {
  return replies.reduce(
    (session, reply) => applyReply(scenario, session, reply, TIMESTAMP),
    createSession(scenario, randomUUID(), TIMESTAMP),
  );
}

/** The records of one tapped attempt, which is finished if `ratings` covers every turn. */
export function buildAttemptRecords(scenario, ratings) {
  const { attempt, turns } = buildSession(scenario, buildTapReplies(scenario, ratings));
  return { attempts: [attempt], attemptTurns: turns };
}
