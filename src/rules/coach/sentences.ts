import { splitWords } from '../../lib/words';
import { DISCOURSE_MARKERS, FILLERS, STANDARD_SPELLINGS } from './lexicon';

/** Stands in `Sentence.words` for a comma, colon, semicolon or dash. */
export const CLAUSE_BREAK = ',';

export type Words = readonly string[];

export interface Sentence {
  /** Normalised words: no fillers or repetitions, and "what's" expanded to "what", "is". */
  words: Words;
  hasQuestionMark: boolean;
}

const MAX_PHRASE_WORDS = 20;
const SENTENCE = /[^.!?…\n]+[.!?…]*/g;
const CLAUSE_SEPARATOR = /[,;:–—]|\s-\s/;
const CONTRACTION = /^(i|you|s?he|it|we|they|that|t?here|wh\w+|how)'(s|m|re|ve|d|ll)$/;
const EXPANSIONS: Record<string, string> = {
  s: 'is',
  m: 'am',
  re: 'are',
  ve: 'have',
  d: 'would',
  ll: 'will',
};

function expandContraction(word: string): string[] {
  const [, pronoun, suffix = ''] = CONTRACTION.exec(word) ?? [];
  const auxiliary = EXPANSIONS[suffix];
  return pronoun && auxiliary ? [pronoun, auxiliary] : [word];
}

function normalizeClause(clause: string): string[] {
  return splitWords(clause)
    .filter((word) => !FILLERS.has(word))
    .filter((word, index, words) => word !== words[index - 1])
    .flatMap((word) => expandContraction(STANDARD_SPELLINGS.get(word) ?? word));
}

function parseSentence(text: string): Sentence {
  const words = text
    .split(CLAUSE_SEPARATOR)
    .map(normalizeClause)
    .filter((clause) => clause.length > 0)
    .flatMap((clause, index) => (index === 0 ? clause : [CLAUSE_BREAK, ...clause]));
  return { words, hasQuestionMark: text.includes('?') };
}

/** Text without punctuation is one sentence, however many it held when spoken. */
export function splitSentences(text: string): Sentence[] {
  return (text.match(SENTENCE) ?? []).map(parseSentence).filter(({ words }) => words.length > 0);
}

/** Returns `CLAUSE_BREAK` when `index` is out of range. */
export function getWord(words: Words, index: number): string {
  return words[index] ?? CLAUSE_BREAK;
}

/** Joins up to `MAX_PHRASE_WORDS` words from `index`, for matching against a pattern. */
export function getPhrase(words: Words, index: number): string {
  return words.slice(index, index + MAX_PHRASE_WORDS).join(' ');
}

/** Returns `words` without discourse markers and clause breaks. */
export function dropDiscourseMarkers(words: Words): Words {
  return words.filter((word) => word !== CLAUSE_BREAK && !DISCOURSE_MARKERS.has(word));
}

/** True when only discourse markers lie between `index` and the previous punctuation. */
export function isClauseStart(words: Words, index: number): boolean {
  let previousIndex = index - 1;
  while (DISCOURSE_MARKERS.has(words[previousIndex] ?? '')) previousIndex -= 1;
  return previousIndex < 0 || words[previousIndex] === CLAUSE_BREAK;
}

/** Tests `patterns` against each sentence's words, joined by single spaces. */
export function containsPhrase(
  sentences: readonly Sentence[],
  patterns: readonly RegExp[],
): boolean {
  return sentences.some(({ words }) => matchesAny(words.join(' '), patterns));
}

export function matchesAny(text: string, patterns: readonly RegExp[]): boolean {
  return patterns.some((pattern) => pattern.test(text));
}
