import type { ScenarioOption } from '../content/types';
import { splitWords } from '../lib/words';

export const MAX_REPLY_POINTS = 12;
export const MIN_REPLY_WORDS = 4;
export const MAX_REPLY_WORDS = 60;

const UNMATCHED_BASE_POINTS = 5;
const QUESTION_BONUS = 2;
const LENGTH_PENALTY = 2;
const QUESTION_OPENER = /^(?:what|how|why|where|when|who|do|did|are|is)(?:'|$)/;

export type LengthProblem = 'too_short' | 'too_long';

export interface ReplyScore {
  /** The option that the conversation continues from, in authored order. */
  optionIndex: number;
  /** False when no keyword matched; `optionIndex` is then the first okay option. */
  hasKeywordMatch: boolean;
  basePoints: number;
  /** 0 or 2, added to `basePoints`. */
  questionBonus: number;
  /** 0 or 2, subtracted from `basePoints`. */
  lengthPenalty: number;
  lengthProblem: LengthProblem | null;
  /** True when the sum of the rules fell outside 0 to `MAX_REPLY_POINTS`. */
  isClamped: boolean;
  points: number;
}

/** True when `transcript` ends with "?" or starts with a question opener or its contraction. */
function earnsQuestionBonus(transcript: string): boolean {
  const [firstWord = ''] = splitWords(transcript);
  return transcript.trimEnd().endsWith('?') || QUESTION_OPENER.test(firstWord);
}

function countOverlap(words: ReadonlySet<string>, option: ScenarioOption): number {
  const keywords = new Set(option.keywords.flatMap(splitWords));
  return Array.from(keywords).filter((keyword) => words.has(keyword)).length;
}

function findBestMatch(words: ReadonlySet<string>, options: readonly ScenarioOption[]) {
  const [bestMatch] = options
    .map((option, index) => ({
      index,
      points: option.points,
      overlap: countOverlap(words, option),
    }))
    .filter((match) => match.overlap > 0)
    .sort(
      (first, second) =>
        second.overlap - first.overlap ||
        second.points - first.points ||
        first.index - second.index,
    );
  return bestMatch;
}

/** Returns the index of the first okay option, or 0 when `options` has none. */
function findFallbackIndex(options: readonly ScenarioOption[]): number {
  const okayIndex = options.findIndex((option) => option.rating === 'okay');
  return Math.max(okayIndex, 0);
}

function findLengthProblem(wordCount: number): LengthProblem | null {
  if (wordCount < MIN_REPLY_WORDS) return 'too_short';
  if (wordCount > MAX_REPLY_WORDS) return 'too_long';
  return null;
}

/**
 * Scores a spoken or typed reply against `options` in authored order.
 * Returns null when `transcript` contains no words.
 */
export function scoreReply(
  transcript: string,
  options: readonly ScenarioOption[],
): ReplyScore | null {
  const words = splitWords(transcript);
  if (words.length === 0) return null;

  const match = findBestMatch(new Set(words), options);
  const basePoints = match?.points ?? UNMATCHED_BASE_POINTS;
  const questionBonus = earnsQuestionBonus(transcript) ? QUESTION_BONUS : 0;
  const lengthProblem = findLengthProblem(words.length);
  const lengthPenalty = lengthProblem ? LENGTH_PENALTY : 0;
  const unclampedPoints = basePoints + questionBonus - lengthPenalty;
  const points = Math.min(Math.max(unclampedPoints, 0), MAX_REPLY_POINTS);

  return {
    optionIndex: match?.index ?? findFallbackIndex(options),
    hasKeywordMatch: match !== undefined,
    basePoints,
    questionBonus,
    lengthPenalty,
    lengthProblem,
    isClamped: points !== unclampedPoints,
    points,
  };
}
