import {
  CRITICISMS,
  DEGREE_ADVERBS,
  GRIEVANCE_NOUNS,
  INSULTS,
  PERSONAL_NOUNS,
  SYMPATHY_WORDS,
} from './lexicon';
import {
  CLAUSE_BREAK,
  containsPhrase,
  getPhrase,
  getWord,
  matchesAny,
  type Sentence,
  type Words,
} from './sentences';
import { AMBIGUOUS_PHRASES, PUT_DOWN_PHRASES } from './unkindPhrases';

/** 'possible' is an insult with no clear target ("that's stupid") or an ambiguous phrase. */
export type PutDownVerdict = 'certain' | 'possible' | 'none';

/** How many words before an insult are searched for its target. */
const CONTEXT_LENGTH = 10;
/** How many words before an insult its subject can be: "landlord is an [idiot]". */
const SUBJECT_DISTANCE = 3;

// The patterns below match the words before an insult in its clause, without degree adverbs.
const EXEMPTIONS = [
  // Negated: "that's not [stupid]".
  /\b(?:not|never|nothing|hardly|far from|anything but)(?: \S+){0,2}$|n't(?: an?| be| look| sound| seem)?$/,
  // Denied or reported: "I don't think you're [stupid]", "who said you were [boring]".
  /(?:n't|\b(?:not|nobody|no one|who|s?he|they))(?: \S+)? (?:thinks?|thought|mean|says?|said|told|called|make)\b(?!.* but )/,
  // Someone else's: "he took out his [rubbish]".
  /\b(?:his|their)$/,
  // A feeling, or an apology: "you must have felt [awful]", "sorry if that's a [stupid] question".
  /\b(?:feel|feels|felt|feeling|if that is)(?: like)?(?: an?)?$/,
];
const HARMLESS_TARGET =
  /\b(?:(?:i|we) (?:am|was|are|were|have been|\w+ be|made|said|look|looked|sound|sounded)(?: being| like)?(?: an?| one)?|my(?: \S+){0,3})$/;
/** Matches the words after an insult: "that was [rude] of me". */
const SELF_ATTRIBUTION = /^(?:\w+ )?(?:of me|of mine|for me)\b/;
const PARTNER =
  /\b(?:you(?: lot| two)? (?:are|were|look|sound|seem|smell|must be)|(?:are|were|aren't) you)(?: being| like| this| that| an?| the| most)*$/;
const PARTNER_POSSESSION =
  /\b(?:your(?: \w+){1,3} (?:is|are|was|were|sounds?|looks?|seems?|smells?|tastes?)|(?:is|are|was|were) your(?: \w+){1,2})(?: an?| the| most)*$/;
/** A verdict on something in front of the speaker: "that rice smells [disgusting]". */
const NEARBY_OBJECT =
  /\b(?:it|(?:that|those|this|these)(?: \w+){0,2}) (?:looks?|smells?|tastes?)(?: like)?(?: an?)?$/;
/** Captures the noun in "that door is [awful]". */
const NAMED_OBJECT = /\b(?:that|those|this|these) (?:\w+ )?(\w+) (?:is|are|was|were)(?: an?)?$/;
const EXCLAMATION = /\b(?:what|that is|that was|sounds like) (?:an?|the(?: most)?)$/;

function getPrecedingContext(words: Words, index: number): string {
  const clauseIndex = words.lastIndexOf(CLAUSE_BREAK, index) + 1;
  return words
    .slice(Math.max(index - CONTEXT_LENGTH, clauseIndex), index)
    .filter((word) => !DEGREE_ADVERBS.has(word))
    .join(' ');
}

function targetsPartner(context: string, isInsult: boolean, nextWord: string): boolean {
  if (PARTNER.test(context)) return true;

  const possession = PARTNER_POSSESSION.exec(context)?.[0].split(' ');
  if (possession) {
    if (possession.some((word) => GRIEVANCE_NOUNS.has(word))) return false;
    return isInsult || possession.some((word) => PERSONAL_NOUNS.has(word));
  }
  if (NEARBY_OBJECT.test(context)) return isInsult;
  if (PERSONAL_NOUNS.has(NAMED_OBJECT.exec(context)?.[1] ?? '')) return true;
  // "What an awful story" is sympathy; "what a boring story" is not.
  if (EXCLAMATION.test(context)) {
    return /^(?:story|job)$/.test(nextWord) ? isInsult : PERSONAL_NOUNS.has(nextWord);
  }
  return isInsult && /\byour?$/.test(context) && !GRIEVANCE_NOUNS.has(nextWord);
}

/** True when the target is the speaker or a shared annoyance. */
function hasHarmlessTarget(context: string, nextWord: string): boolean {
  const nearbyWords = [...context.split(' ').slice(-SUBJECT_DISTANCE), nextWord];
  return HARMLESS_TARGET.test(context) || nearbyWords.some((word) => GRIEVANCE_NOUNS.has(word));
}

function judgeWord(words: Words, index: number): PutDownVerdict {
  const word = getWord(words, index);
  const isInsult = INSULTS.has(word);
  if (!isInsult && !CRITICISMS.has(word)) return 'none';

  const context = getPrecedingContext(words, index);
  if (matchesAny(context, EXEMPTIONS)) return 'none';
  const nextWord = getWord(words, index + 1);
  if (targetsPartner(context, isInsult, nextWord)) return 'certain';
  if (hasHarmlessTarget(context, nextWord)) return 'none';
  if (SELF_ATTRIBUTION.test(getPhrase(words, index + 1))) return 'none';
  const describesObject = matchesAny(context, [NEARBY_OBJECT, NAMED_OBJECT, PARTNER_POSSESSION]);
  return SYMPATHY_WORDS.has(word) && !describesObject ? 'none' : 'possible';
}

/** Looks for an insult or dismissal aimed at the partner. It reads words only, never tone. */
export function detectPutDown(sentences: readonly Sentence[]): PutDownVerdict {
  if (containsPhrase(sentences, PUT_DOWN_PHRASES)) return 'certain';
  const verdicts = sentences.flatMap(({ words }) =>
    words.map((_word, index) => judgeWord(words, index)),
  );
  if (verdicts.includes('certain')) return 'certain';
  if (verdicts.includes('possible')) return 'possible';
  return containsPhrase(sentences, AMBIGUOUS_PHRASES) ? 'possible' : 'none';
}
