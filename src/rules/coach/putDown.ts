import { CRITICISMS, DEGREE_ADVERBS, GRIEVANCE_NOUNS, INSULTS, PERSONAL_NOUNS } from './lexicon';
import {
  CLAUSE_BREAK,
  containsPhrase,
  getWord,
  matchesAny,
  type Sentence,
  type Words,
} from './sentences';

/** 'possible' is an insult with no clear target, such as "that's stupid". */
export type PutDownVerdict = 'certain' | 'possible' | 'none';

/** How many words before an insult are searched for its target. */
const CONTEXT_LENGTH = 10;

const DISMISSALS = [
  /(?:^|, |\b(?:oh|just|please) )(?:shut up|go away|get lost|stop talking|get a life)(?:$| ,| you\b| about\b)/,
  /\b(?:(?:fuck|piss|sod|bugger) off|(?:fuck|screw|i hate) you|you (?:suck|stink|bore me))\b/,
  /\b(?:what is wrong with you|i don't like you)$/,
  /^(?:\w+ (?:, )?)?(?:nobody|no one) (?:cares\b|asked you\b|asked$|likes you\b)/,
  /^who (?:cares|asked you)$|\bi (?:really )?don't care (?:about your?|what you)\b/,
  /\byour (?:work|story|idea|cooking|music) sucks\b|\bonly an? (?:idiot|fool|moron|loser) would\b/,
];

// The patterns below match the words before an insult in its clause, without degree adverbs.
const EXEMPTIONS = [
  // Negated: "that's not [stupid]".
  /\b(?:not|never|nothing|hardly|far from)(?: \S+){0,2}$|n't(?: an?| be| look| sound| seem)?$/,
  // Denied or reported: "I don't think you're [stupid]", "who said you were [boring]".
  /(?:n't|\b(?:not|nobody|no one|who|s?he|they))(?: \S+)? (?:thinks?|thought|mean|says?|said|told|called|make)\b(?!.* but )/,
  // A feeling, or an apology: "you must have felt [awful]", "sorry if that's a [stupid] question".
  /\b(?:feel|feels|felt|feeling|if that is)(?: like)?(?: an?)?$/,
];
const HARMLESS_TARGET =
  /\b(?:i (?:am|was|looked|sounded)(?: being| like)?(?: an?)?|my(?: \S+){0,3}|what an?)$/;
const PARTNER =
  /\b(?:you (?:are|were|look|sound|seem|must be)|(?:are|were|aren't) you)(?: being| like| this| that| an?| the| most)*$/;
const PARTNER_POSSESSION =
  /\b(?:your(?: \w+){1,3} (?:is|are|was|were|sounds?|looks?|seems?)|(?:is|are|was|were) your(?: \w+){1,2})(?: an?| the| most)*$/;
const EXCLAMATION = /\b(?:what|that is|that was) (?:an?|the(?: most)?)$/;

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
  // "What an awful story" is sympathy; "what a boring story" is not.
  if (EXCLAMATION.test(context)) {
    return /^(?:story|job)$/.test(nextWord) ? isInsult : PERSONAL_NOUNS.has(nextWord);
  }
  return isInsult && /\byour?$/.test(context) && !GRIEVANCE_NOUNS.has(nextWord);
}

function judgeWord(words: Words, index: number): PutDownVerdict {
  const word = getWord(words, index);
  const isInsult = INSULTS.has(word);
  if (!isInsult && !CRITICISMS.has(word)) return 'none';

  const context = getPrecedingContext(words, index);
  if (matchesAny(context, EXEMPTIONS)) return 'none';
  if (targetsPartner(context, isInsult, getWord(words, index + 1))) return 'certain';
  return isInsult && !HARMLESS_TARGET.test(context) ? 'possible' : 'none';
}

/** Looks for an insult or dismissal aimed at the partner. It reads words only, never tone. */
export function detectPutDown(sentences: readonly Sentence[]): PutDownVerdict {
  if (containsPhrase(sentences, DISMISSALS)) return 'certain';
  const verdicts = sentences.flatMap(({ words }) =>
    words.map((_word, index) => judgeWord(words, index)),
  );
  if (verdicts.includes('certain')) return 'certain';
  return verdicts.includes('possible') ? 'possible' : 'none';
}
