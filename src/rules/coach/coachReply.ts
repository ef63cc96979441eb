import type { ScenarioOption } from '../../content/types';
import type { TextRange } from '../../lib/words';
import type { Rating } from '../../types/enums';
import { scoreReply } from '../voiceScore';
import { analyzeReply, type ReplyAnalysis, type ReplyKind } from './analyzeReply';
import { findEchoRanges } from './echoes';
import { isClearMatch } from './matchEvidence';
import { detectPutDown } from './putDown';
import type { QuestionForm } from './questionForm';
import { splitSentences } from './sentences';
import { chooseSuggestion, SUGGESTIONS, type Suggestion } from './suggestions';

const MAX_STRENGTHS = 2;
/** A good reply that asks a question under one of these lessons is following up. */
const FOLLOW_UP_LESSON_IDS = [
  'open-the-question',
  'follow-the-thread',
  'react-to-the-story',
  'cheer-good-news',
  'one-step-deeper',
];

export type Strength =
  | 'Open question'
  | 'Follows up'
  | 'Asks a question'
  | 'Reacts'
  | 'Shares back'
  | 'Picks up a detail';

export interface CoachInput {
  reply: string;
  /** Everything that the partner just said, including any reaction to the previous reply. */
  partnerLine: string;
  /** The learner's earlier replies in this conversation, oldest first. */
  previousReplies: readonly string[];
  /** The current node's options in authored order. */
  options: readonly ScenarioOption[];
}

export interface CoachFeedback {
  kind: ReplyKind;
  /** Null when there is no question, or its form is uncertain. */
  questionForm: QuestionForm | null;
  /** At most two tag labels, most notable first. */
  strengths: Strength[];
  suggestion: Suggestion | null;
  /** Ascending, disjoint ranges of `reply` that pick up the partner's words. */
  echoRanges: TextRange[];
  /** True when the reply has a question that did not earn the question bonus. */
  hasMissedQuestion: boolean;
  /** When true, nothing is praised and `suggestion` says how the reply would land. */
  isPutDown: boolean;
  /** True for a put-down and for words that might be one. Nothing is praised or rated. */
  isPossiblyUnkind: boolean;
  /** The matched option's rating. Null when the match is unclear or `isPossiblyUnkind` is true. */
  rating: Rating | null;
}

function listStrengths(
  analysis: ReplyAnalysis,
  partnerLine: string,
  hasEcho: boolean,
  matchedOption?: ScenarioOption,
): Strength[] {
  if (matchedOption?.rating === 'weak') return [];
  const isQuestion = analysis.kind === 'question';
  const isOpen = analysis.questionForm === 'open';
  // An echo inside the learner's own story does not make their question a follow-up.
  const followsUp =
    isQuestion &&
    (analysis.hasSelfDisclosure
      ? findEchoRanges(analysis.questions.join(' '), partnerLine).length > 0
      : hasEcho);
  const sharesTooSoon =
    matchedOption?.rating === 'okay' && matchedOption.lessonId === 'hold-your-me-too';

  const strengths: Strength[] = [];
  if (isOpen) strengths.push('Open question');
  if (followsUp) strengths.push('Follows up');
  if (isQuestion && !isOpen && !followsUp) strengths.push('Asks a question');
  if (analysis.hasReaction) strengths.push('Reacts');
  if (analysis.hasSelfDisclosure && !sharesTooSoon) strengths.push('Shares back');
  if (!isQuestion && hasEcho) strengths.push('Picks up a detail');
  return strengths.slice(0, MAX_STRENGTHS);
}

/** Reads a reply beside the partner's line. It has no effect on the score or the flow. */
export function coachReply({
  reply,
  partnerLine,
  previousReplies,
  options,
}: CoachInput): CoachFeedback {
  const analysis = analyzeReply(reply);
  const putDown = detectPutDown(splitSentences(reply));
  const emptyFeedback: CoachFeedback = {
    kind: analysis.kind,
    questionForm: analysis.questionForm,
    strengths: [],
    suggestion: null,
    echoRanges: [],
    hasMissedQuestion: false,
    isPutDown: false,
    isPossiblyUnkind: putDown !== 'none',
    rating: null,
  };

  if (putDown === 'certain')
    return { ...emptyFeedback, isPutDown: true, suggestion: SUGGESTIONS.putDown };
  const score = scoreReply(reply, options);
  if (putDown === 'possible' || score === null) return emptyFeedback;

  const echoRanges = findEchoRanges(reply, partnerLine);
  const hasEcho = echoRanges.length > 0;
  const matchedOption = score.hasKeywordMatch ? options[score.optionIndex] : undefined;
  const matchesGoodOption = matchedOption?.rating === 'good';
  const goodOption = matchesGoodOption
    ? matchedOption
    : options.find((option) => option.rating === 'good');
  const goodReply = analyzeReply(goodOption?.text ?? '');
  const isQuestion = analysis.kind === 'question';
  const isRated =
    matchedOption && isClearMatch({ reply, isQuestion, partnerLine, matchedOption, options });

  return {
    ...emptyFeedback,
    rating: isRated ? matchedOption.rating : null,
    strengths: listStrengths(analysis, partnerLine, hasEcho, matchedOption),
    suggestion: chooseSuggestion({
      reply: analysis,
      previousReplies,
      goodReply,
      matchesGoodOption,
      hasEcho,
      expectsFollowUp:
        goodReply.kind === 'question' && FOLLOW_UP_LESSON_IDS.includes(goodOption?.lessonId ?? ''),
    }),
    echoRanges,
    hasMissedQuestion: isQuestion && score.questionBonus === 0,
  };
}
