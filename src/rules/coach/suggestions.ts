import { analyzeReply, type ReplyAnalysis } from './analyzeReply';

export interface Suggestion {
  text: string;
  lessonId: string;
}

export const SUGGESTIONS = {
  putDown: {
    text: 'Those words could land as a put-down, so try saying what you are curious about instead.',
    lessonId: 'get-ready-to-disagree',
  },
  sayMore: {
    text: 'Try adding one more sentence, so they have something to pick up.',
    lessonId: 'answer-plus-one',
  },
  shareBack: {
    text: 'You have asked three questions in a row, so try offering something of your own too.',
    lessonId: 'take-turns-opening-up',
  },
  returnToPartner: {
    text: 'Your last three replies were about you, so try turning back to something they said.',
    lessonId: 'hold-your-me-too',
  },
  openQuestion: {
    text: 'That can be answered in a word or two, so try a question that invites a story.',
    lessonId: 'open-the-question',
  },
  followUp: {
    text: 'Next time, pick one detail from what they said and ask about it.',
    lessonId: 'follow-the-thread',
  },
  reactFirst: {
    text: 'Next time, react to what they said before you ask.',
    lessonId: 'react-to-the-story',
  },
} satisfies Record<string, Suggestion>;

/** How many consecutive replies, the current one included, make a pattern. */
const PATTERN_LENGTH = 3;

export interface SuggestionContext {
  reply: ReplyAnalysis;
  /** Oldest first. They are analysed only when `reply` could complete a pattern. */
  previousReplies: readonly string[];
  /** The scenario's good reply at this turn. */
  goodReply: ReplyAnalysis;
  matchesGoodOption: boolean;
  hasEcho: boolean;
  /** True when the good reply asks about something that the partner said. */
  expectsFollowUp: boolean;
}

function isOnlyQuestion(reply: ReplyAnalysis): boolean {
  return reply.kind === 'question' && !reply.hasSelfDisclosure;
}

function isOnlyAboutSelf(reply: ReplyAnalysis): boolean {
  return (
    reply.kind === 'statement' &&
    reply.hasSelfDisclosure &&
    !reply.mentionsPartner &&
    !reply.hasReaction
  );
}

function suggestForPattern({
  reply,
  previousReplies,
  goodReply,
  matchesGoodOption,
}: SuggestionContext): Suggestion | null {
  if (previousReplies.length < PATTERN_LENGTH - 1) return null;
  const hasPattern = (predicate: (reply: ReplyAnalysis) => boolean) =>
    predicate(reply) &&
    !(matchesGoodOption && predicate(goodReply)) &&
    previousReplies
      .slice(1 - PATTERN_LENGTH)
      .map(analyzeReply)
      .every(predicate);

  if (hasPattern(isOnlyQuestion)) return SUGGESTIONS.shareBack;
  if (hasPattern(isOnlyAboutSelf)) return SUGGESTIONS.returnToPartner;
  return null;
}

/** Suggests only moves that the good reply makes, so the coach never contradicts the scenario. */
function suggestForTurn({
  reply,
  goodReply,
  matchesGoodOption,
  hasEcho,
  expectsFollowUp,
}: SuggestionContext): Suggestion | null {
  if (reply.kind === 'question') {
    if (reply.questionForm === 'closed' && goodReply.questionForm === 'open')
      return SUGGESTIONS.openQuestion;
    const skipsReaction = goodReply.hasReaction && !reply.hasReaction && !hasEcho;
    return skipsReaction ? SUGGESTIONS.reactFirst : null;
  }
  if (expectsFollowUp && !matchesGoodOption) return SUGGESTIONS.followUp;
  const onlyAcknowledges = reply.kind === 'minimal' && !reply.hasReaction && !hasEcho;
  return onlyAcknowledges && goodReply.kind !== 'minimal' ? SUGGESTIONS.sayMore : null;
}

export function chooseSuggestion(context: SuggestionContext): Suggestion | null {
  if (context.reply.isCourtesy || context.goodReply.isCourtesy) return null;
  return suggestForPattern(context) ?? suggestForTurn(context);
}
