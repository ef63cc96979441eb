import {
  AUXILIARIES,
  AUXILIARIES_BY_SUBJECT,
  CLAUSE_TAKING_NOUNS,
  COMMON_VERBS,
  CONJUNCTIONS,
  DEGREE_ADVERBS,
  DETERMINERS,
  EVALUATIONS,
  INDEFINITE_PRONOUNS,
  MODALS,
  NOMINATIVE_PRONOUNS,
  PREPOSITIONS,
  REPORTING_VERBS,
  STOP_WORDS,
  WH_WORDS,
} from './lexicon';
import { CLAUSE_BREAK, getPhrase, getWord, isClauseStart, type Words } from './sentences';

/** These can be main verbs, whose object looks like an inverted subject: "Dad did it". */
const MAIN_VERB = /^(?:do|does|did|have|has|had)$/;
const COPULA = /^(?:is|was|are|were)$/;
/** How many words after "is that" are searched for the verb of a new clause. */
const COMPLEMENT_LENGTH = 5;
/** A subject, a verb and one more word. */
const MIN_CLAUSE_LENGTH = 3;
/** An auxiliary, a noun subject and the start of a predicate: "is the food good". */
const NOUN_QUESTION = /^(?:is|are|was|were|does|did|has) (?:the|your) \w+ (?!of\b|,)/;
/** Noun subjects that rarely follow their auxiliary in a statement. */
const INVERTED_NOUN_PHRASE =
  /^(?:(?:do|does|did) your (?!best)|(?:is|was|has|does|did) any(?:one|body)\b|is everything (?:all|okay|alright)|ha(?:s|ve) (?:the|your) \w+ been\b)/;

function agreesWith(subject: string, auxiliary: string): boolean {
  return AUXILIARIES_BY_SUBJECT.get(subject)?.has(auxiliary) ?? false;
}

/** True when the auxiliary at `index` belongs to the words before it: "yes I do you know". */
function followsOwnSubject(words: Words, index: number): boolean {
  const auxiliary = getWord(words, index);
  const subjectIndex = DEGREE_ADVERBS.has(getWord(words, index - 1)) ? index - 2 : index - 1;
  const subject = getWord(words, subjectIndex);
  const beforeSubject = getWord(words, subjectIndex - 1);

  if (/^(?:is|was)$/.test(auxiliary) && CLAUSE_TAKING_NOUNS.has(subject)) {
    // "No problem" and "good idea" are complete on their own.
    return beforeSubject !== 'no' && !(subject === 'idea' && EVALUATIONS.has(beforeSubject));
  }
  if (/^(?:do|have)$/.test(auxiliary) && (subject === 'to' || MODALS.has(subject))) return true;
  if (!agreesWith(subject, auxiliary)) return false;
  // "You", "it", "that" and "there" may instead end the previous sentence.
  return (
    NOMINATIVE_PRONOUNS.has(subject) ||
    CONJUNCTIONS.has(beforeSubject) ||
    WH_WORDS.has(beforeSubject) ||
    (subject !== 'there' && isClauseStart(words, subjectIndex))
  );
}

/** True when a simple clause, which has no room for another verb, ends just before `index`. */
function followsCompleteClause(words: Words, index: number): boolean {
  for (let startIndex = index - 1; startIndex >= 0; startIndex -= 1) {
    const word = getWord(words, startIndex);
    if (AUXILIARIES_BY_SUBJECT.has(word) && isClauseStart(words, startIndex)) {
      const isPronoun = !DETERMINERS.has(word) || AUXILIARIES.has(getWord(words, startIndex + 1));
      return (
        isPronoun &&
        index - startIndex >= MIN_CLAUSE_LENGTH &&
        !DEGREE_ADVERBS.has(getWord(words, index - 1))
      );
    }
    const joinsClauses = CONJUNCTIONS.has(word) || WH_WORDS.has(word) || REPORTING_VERBS.has(word);
    if (joinsClauses || word === 'that' || word === CLAUSE_BREAK) return false;
  }
  return false;
}

/** True when a new clause starts at `index`: "what worries me is that [the train is late]". */
function startsComplement(words: Words, index: number): boolean {
  const word = getWord(words, index);
  if (WH_WORDS.has(word) || index === words.length - 1) return false;
  if (AUXILIARIES_BY_SUBJECT.has(word) || /^(?:my|our) \w+ \w/.test(getPhrase(words, index))) {
    return true;
  }
  return words.slice(index, index + COMPLEMENT_LENGTH).some((next) => AUXILIARIES.has(next));
}

function isPronounInversion(words: Words, index: number): boolean {
  const auxiliary = getWord(words, index);
  const subject = getWord(words, index + 1);
  const next = getWord(words, index + 2);
  const previous = getWord(words, index - 1);
  const endsClause = next === CLAUSE_BREAK || CONJUNCTIONS.has(next);

  const isAgreement =
    /^(?:neither|nor)$/.test(previous) ||
    (previous === 'so' && (endsClause || (subject === 'i' && !MODALS.has(auxiliary))));
  const isImperative = auxiliary === "don't" && /^(?:worry|dare)$/.test(next);
  if (isAgreement || isImperative) return false;
  if (isClauseStart(words, index)) return true;

  const hasOwnVerb = AUXILIARIES.has(next) && !/^(?:do|have|had)$/.test(next);
  if (hasOwnVerb || followsOwnSubject(words, index)) return false;
  if (subject === 'you') return next !== 'know' || !COPULA.test(auxiliary);
  if (NOMINATIVE_PRONOUNS.has(subject)) return true;
  if (MAIN_VERB.test(auxiliary)) {
    const hasNoun = subject !== 'it' && !STOP_WORDS.has(next);
    return COMMON_VERBS.has(next) || (hasNoun && COMMON_VERBS.has(getWord(words, index + 3)));
  }
  if (!COPULA.test(auxiliary)) return true;
  if (subject === 'it') return !/^(?:that|this)$/.test(previous);
  if (subject === 'there') return !endsClause && !PREPOSITIONS.has(next);
  return !endsClause && !startsComplement(words, index + 2);
}

function isNounInversion(words: Words, index: number): boolean {
  const auxiliary = getWord(words, index);
  const next = getWord(words, index + 1);
  const startsNounPhrase = DETERMINERS.has(next) || INDEFINITE_PRONOUNS.has(next);
  // An adjective cannot be a subject, so an auxiliary after one starts a new clause.
  const followsAdjective = EVALUATIONS.has(getWord(words, index - 1));

  if (!isClauseStart(words, index) && !followsAdjective) {
    const phrase = getPhrase(words, index);
    const isInverted =
      (MODALS.has(auxiliary) && startsNounPhrase) ||
      INVERTED_NOUN_PHRASE.test(phrase) ||
      (NOUN_QUESTION.test(phrase) &&
        !/^(?:it|this|here|there)$/.test(getWord(words, index - 1)) &&
        followsCompleteClause(words, index));
    return isInverted && !followsOwnSubject(words, index);
  }
  // "Have a seat" and "do your best" are imperatives.
  if (/^(?:do|don't|have|had)$/.test(auxiliary)) {
    return /^(?:you|your (?!best)\w+|any|people|many|most|the \w+s \w+ \w+)\b/.test(
      getPhrase(words, index + 1),
    );
  }
  // "Can't wait" and "was hoping so" have dropped their subject; "is Priya here" has not.
  const startsWithName = next !== CLAUSE_BREAK && !STOP_WORDS.has(next) && !next.endsWith('ing');
  return (
    startsNounPhrase || (startsWithName && (COPULA.test(auxiliary) || MAIN_VERB.test(auxiliary)))
  );
}

/** True when an auxiliary at `index` precedes its subject, as in "did you" or "is the bus". */
export function isInversion(words: Words, index: number): boolean {
  const auxiliary = getWord(words, index);
  if (!AUXILIARIES.has(auxiliary)) return false;
  return agreesWith(getWord(words, index + 1), auxiliary)
    ? isPronounInversion(words, index)
    : isNounInversion(words, index);
}
