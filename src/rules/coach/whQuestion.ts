import { isInversion } from './inversion';
import {
  AUXILIARIES,
  AUXILIARIES_BY_SUBJECT,
  DETERMINERS,
  EMBEDDING_WORDS,
  EVALUATIONS,
  PREPOSITIONS,
  WH_WORDS,
} from './lexicon';
import {
  CLAUSE_BREAK,
  getPhrase,
  getWord,
  isClauseStart,
  matchesAny,
  type Words,
} from './sentences';

/** The most words between a wh-word and its verb: "what [sort of folk music] do you play". */
const MAX_WH_PHRASE_LENGTH = 5;

const FIXED_QUESTION = /^(?:what about|how about|how come|what if)\b/;
/** Exclamations ("what a day"), infinitives ("how to cook") and clefts ("what helped was that"). */
const NON_QUESTIONS = [
  /^(?:what an?|how (?:kind|very)|\w+ to \w+)\b/,
  /^what \w+(?:s|ed) (?:me |us )?(?:is|was) (?:that|i|we|they|s?he|you|my)\b/,
];
/** "Which" and "who" usually start a relative clause ("which was nice"), but not in these. */
const NON_RELATIVE =
  /^(?:which (?:ones?|way)|who (?:else|told you)|whose \w+ is (?:it|this|that)|(?:which|who) (?:is|was) (?:your|better|best))\b/;
const RELATIVE_WHICH = /^which (?:is|was|means|makes|\w+s me|\w+ly)\b/;
const COMMON_WH_PHRASE =
  /^(?:how (?:much|many|long|old|far|often|soon|big)|what (?:time|kinds?|sorts?|types?|else|exactly))\b/;
const QUESTION_WITHOUT_AUXILIARY =
  /^(?:what (?:else|seems|happen\w+|(?:\w+s|\w+ed|got|made|brought|took|drew|kept) you)\b|(?:why(?: not)?|what (?:for|next)|how (?:much|many|long|far|so))$)/;

function startsSubject(word: string): boolean {
  return AUXILIARIES_BY_SUBJECT.has(word) || DETERMINERS.has(word);
}

/** Returns the index of the first word after the wh-phrase that starts at `index`. */
function findWhPhraseEnd(words: Words, index: number): number {
  const isAdverb = /^(?:when|where|why) (?!else|exactly|about|in |on )/.test(
    getPhrase(words, index),
  );
  const maxIndex = Math.min(index + 1 + (isAdverb ? 0 : MAX_WH_PHRASE_LENGTH), words.length);
  for (let endIndex = index + 1; endIndex < maxIndex; endIndex += 1) {
    const word = getWord(words, endIndex);
    const isSubject = startsSubject(word) && !PREPOSITIONS.has(getWord(words, endIndex - 1));
    if (isSubject || AUXILIARIES.has(word) || word === CLAUSE_BREAK) return endIndex;
  }
  return maxIndex;
}

function isInitialWhQuestion(words: Words, index: number, endIndex: number): boolean {
  const whWord = getWord(words, index);
  const wordAfterPhrase = getWord(words, endIndex);
  const isSingleWord = endIndex === index + 1;

  // "My sister, who lives here" and "when people arrive" join clauses.
  if (whWord === 'who' && words[index - 1] === CLAUSE_BREAK) {
    return /\byour?\b/.test(getPhrase(words, index));
  }
  if (/^(?:when|where)$/.test(whWord) && isSingleWord) {
    return AUXILIARIES.has(wordAfterPhrase) || endIndex === words.length;
  }
  // So does a subject in statement order: "what I like", "how proud you are".
  return !startsSubject(wordAfterPhrase) || (whWord !== 'how' && !isSingleWord);
}

function isMidSentenceWhQuestion(words: Words, index: number, endIndex: number): boolean {
  const phrase = getPhrase(words, index);
  if (/^who (?:is|was) (?:it|this|that)$/.test(phrase)) return true;
  if (/^(?:who|which)/.test(phrase)) return NON_RELATIVE.test(phrase);

  const hasAuxiliary = AUXILIARIES.has(getWord(words, endIndex));
  if (hasAuxiliary && DETERMINERS.has(getWord(words, endIndex + 1))) return true;

  const previous = getWord(words, index - 1);
  const governingWord = /^(?:me|you)$/.test(previous) ? getWord(words, index - 2) : previous;
  if (EMBEDDING_WORDS.has(governingWord) || PREPOSITIONS.has(previous)) return false;
  if (hasAuxiliary && (endIndex === index + 1 || COMMON_WH_PHRASE.test(phrase))) return true;
  return QUESTION_WITHOUT_AUXILIARY.test(phrase);
}

/** True when a wh-word at `index` asks something, rather than exclaiming or joining clauses. */
export function isWhQuestion(words: Words, index: number): boolean {
  if (!WH_WORDS.has(getWord(words, index))) return false;

  const phrase = getPhrase(words, index);
  if (FIXED_QUESTION.test(phrase)) return true;
  if (matchesAny(phrase, NON_QUESTIONS)) return false;
  if (RELATIVE_WHICH.test(phrase)) return NON_RELATIVE.test(phrase);

  const endIndex = findWhPhraseEnd(words, index);
  const isInverted = isInversion(words, endIndex);
  // "How hard was it" asks; "how lovely" exclaims.
  if (EVALUATIONS.has(getWord(words, index + 1))) return isInverted && endIndex === index + 2;
  if (isInverted) return true;
  return isClauseStart(words, index)
    ? isInitialWhQuestion(words, index, endIndex)
    : isMidSentenceWhQuestion(words, index, endIndex);
}
