import type { ScenarioOption } from '../content/types';
import { splitWords } from '../lib/words';
import type { AttemptTurn } from '../types/records';
import { coachReply, type CoachFeedback } from './coach';
import type { Exchange, Prompt } from './scenarioConversation';
import { validateTextLength } from './textLimits';
import { scoreReply, type ReplyScore } from './voiceScore';

export const MAX_TYPED_REPLY_LENGTH = 500;

/** `optionIndex` is in authored order. `text` must contain at least one word. */
export type Reply =
  { inputMethod: 'tap'; optionIndex: number } | { inputMethod: 'voice' | 'text'; text: string };

type ReplyEvaluation = Omit<AttemptTurn, 'attemptId' | 'turnIndex' | 'nodeId' | 'at'>;

/** Returns the message to show beside the field, or undefined when `text` can be sent. */
export function validateTypedReply(text: string): string | undefined {
  if (splitWords(text).length === 0) return 'Type a few words first.';
  return validateTextLength(text, MAX_TYPED_REPLY_LENGTH);
}

function getOption({ node }: Prompt, optionIndex: number): ScenarioOption {
  const option = node.options[optionIndex];
  if (!option) throw new RangeError(`Node "${node.id}" has no optionIndex ${optionIndex}`);
  return option;
}

function coachText({ node, partnerText, previousReplies }: Prompt, reply: string): CoachFeedback {
  return coachReply({ reply, partnerLine: partnerText, previousReplies, options: node.options });
}

export function evaluateReply(prompt: Prompt, reply: Reply): ReplyEvaluation {
  if (reply.inputMethod === 'tap') {
    const { text, points, rating, lessonId } = getOption(prompt, reply.optionIndex);
    return { ...reply, replyText: text, points, rating, lessonId };
  }

  const score = scoreReply(reply.text, prompt.node.options);
  if (!score) throw new RangeError('reply.text must contain at least one word');
  const option = getOption(prompt, score.optionIndex);
  return {
    inputMethod: reply.inputMethod,
    optionIndex: score.optionIndex,
    replyText: reply.text,
    points: score.points,
    rating: coachText(prompt, reply.text).rating,
    lessonId: option.lessonId,
  };
}

/** Null for a tapped reply, whose feedback is authored. */
export function coachExchange(exchange: Exchange): CoachFeedback | null {
  const { inputMethod, replyText } = exchange.turn;
  return inputMethod === 'tap' ? null : coachText(exchange, replyText);
}

/** The rules behind a spoken or typed turn. Null if changed keywords now give another result. */
export function recalculateScore({ node, turn }: Exchange): ReplyScore | null {
  const score = scoreReply(turn.replyText, node.options);
  return score?.optionIndex === turn.optionIndex && score.points === turn.points ? score : null;
}
