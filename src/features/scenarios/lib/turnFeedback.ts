/** The wording and appearance of feedback on a turn. */
import type { PartnerMood } from '../../../content/types';
import {
  findGoodOption,
  type Conversation,
  type Exchange,
} from '../../../rules/scenarioConversation';
import { categorizeTurn, type TurnCategory } from '../../../rules/scenarioDebrief';
import { coachExchange, recalculateScore } from '../../../rules/scenarioReply';
import { MAX_REPLY_WORDS, MIN_REPLY_WORDS, type LengthProblem } from '../../../rules/voiceScore';
import type { Rating, Tone } from '../../../types/enums';
import type { IconName } from '../../../types/icons';

interface TurnAppearance {
  title: string;
  icon: IconName;
  tone: Tone;
}

interface ScoreRule {
  label: string;
  value: string;
}

interface WrittenReply {
  label: string;
  text: string;
  /** What the written reply lacks. */
  note?: string;
}

const APPEARANCES: Record<TurnCategory, TurnAppearance> = {
  good: { title: 'Good', icon: 'checkmark-circle', tone: 'good' },
  okay: { title: 'Okay', icon: 'remove-circle', tone: 'okay' },
  weak: { title: 'Weak', icon: 'arrow-down-circle', tone: 'weak' },
  unmatched: { title: 'Your own way', icon: 'chatbubble-ellipses', tone: 'accent' },
  possibly_unkind: { title: 'Hard to judge', icon: 'chatbubble-ellipses', tone: 'accent' },
  put_down: { title: 'That could hurt', icon: 'alert-circle', tone: 'okay' },
};

const MATCH_LABELS: Record<Rating, string> = {
  good: 'Closest to a good reply',
  okay: 'Closest to an okay reply',
  weak: 'Closest to a weak reply',
};

const LENGTH_LABELS: Record<LengthProblem, string> = {
  too_short: `Fewer than ${MIN_REPLY_WORDS} words`,
  too_long: `More than ${MAX_REPLY_WORDS} words`,
};

export function getTurnAppearance(exchange: Exchange): TurnAppearance {
  return APPEARANCES[categorizeTurn(exchange)];
}

/** Null after a possible put-down, because the node's mood responds to the written reply. */
export function getVisibleMood({ exchanges, prompt }: Conversation): PartnerMood | null {
  const lastExchange = exchanges.at(-1);
  return lastExchange && coachExchange(lastExchange)?.isPossiblyUnkind ? null : prompt.node.mood;
}

function getBaseLabel(rating: Rating | null, hasKeywordMatch: boolean): string {
  if (rating) return MATCH_LABELS[rating];
  return hasKeywordMatch ? 'Shares wording with a written reply' : 'No close written reply';
}

/** Each scoring rule that applied to a spoken or typed reply. The values sum to its points. */
export function listScoreRules(exchange: Exchange): ScoreRule[] {
  const score = recalculateScore(exchange);
  if (!score) return [];
  const { basePoints, questionBonus, lengthPenalty, lengthProblem } = score;

  const baseLabel = getBaseLabel(exchange.turn.rating, score.hasKeywordMatch);
  const rules = [{ label: baseLabel, value: `${basePoints}` }];
  if (questionBonus > 0) rules.push({ label: 'Question bonus', value: `+${questionBonus}` });
  if (lengthProblem)
    rules.push({ label: LENGTH_LABELS[lengthProblem], value: `−${lengthPenalty}` });
  if (score.isClamped) rules.push({ label: 'Points never go below 0', value: `+${lengthPenalty}` });
  return rules;
}

/** The option that the conversation continued from, then the good option if that is another. */
export function listWrittenReplies({ node, option, turn }: Exchange): WrittenReply[] {
  const label = turn.rating ? 'Closest written reply' : 'The conversation carries on from';
  const note = turn.rating && turn.rating !== 'good' ? option.feedback : undefined;
  const replies: WrittenReply[] = [{ label, text: option.text, note }];
  const goodOption = findGoodOption(node);
  if (goodOption && option.rating !== 'good') {
    replies.push({ label: 'A reply that works well', text: goodOption.text });
  }
  return replies;
}

/** Authored feedback describes the option's exact words, so only a tapped reply gets it. */
export function explainTurn(exchange: Exchange): string {
  const { option, turn } = exchange;
  const coaching = coachExchange(exchange);
  if (!coaching) return option.feedback;
  if (coaching.suggestion) return coaching.suggestion.text;
  if (turn.rating) return `${MATCH_LABELS[turn.rating]}: “${option.text}”`;
  return coaching.isPossiblyUnkind
    ? "Some of those words can be taken more than one way, so Thaw can't tell how it would land."
    : "It didn't clearly match a written reply, so Thaw can't tell how it would land.";
}
