import { AUXILIARIES } from './lexicon';
import { matchesAny } from './sentences';

/** An open question invites a story; a closed one asks for a yes, a no or a single fact. */
export type QuestionForm = 'open' | 'closed';

/** These limit the answer however the question starts. */
const CLOSED_PATTERNS = [
  /\b(?:in (?:one|a) word|out of (?:five|ten|\d+))\b/,
  /, (?:\S+ ){1,3}or (?:\S+ ?){1,4}$/,
  /^how (?:long|many|much|old|often|far|soon|big|tall|late|early)\b/,
  /^how (?:do|did|would) you (?:spell|pronounce|say|rate)\b/,
  /^what (?:time|day|date|month|year|age|floor|room|platform|number|colou?r|size|breed|team)\b/,
  /^what (?:is|was|are) (?:\S+ ){1,2}(?:name|names|called|title|number|address|score|time|date)$/,
  /^(?:your|the) (?:name|number|address|date|time|password)\b/,
];

/** These are answered in a word as often as with a story: "how are you", "how was it". */
const AMBIGUOUS_PATTERNS = [
  /\bor (?:\S+ ?){1,4}$/,
  /^(?:how|what) about\b/,
  /^how (?:are you(?: doing| today)?|do you do|is it going|have you been|did you get here)$/,
  /^how (?:is|was|are|were) (?!.*\w+ing\b)/,
  /^what would you like\b/,
  /^why (?:not|don't)\b/,
];

const OPEN_PATTERNS = [
  /^(?:why|how (?:so|come|did|do|does|has|have|had|is|are|was|were|would|will|can|could|you|it|they|the|your))\b/,
  /^(?:about|more|all about|everything|describe|explain|say more|share a|let's hear)\b/,
  /^(?:(?:talk|walk|take|catch|fill) me (?:through|back|up|in)|talk to me about)\b/,
  /^(?:help me (?:understand|picture)|give me the \w+ version)\b/,
  /^(?:and then|(?:in )?what way)$|\band (?:why|how|in what way)$/,
  /^what (?:\S+ )*(?:is|was|are|were|been) (?:\S+ )*like\b/,
  /^what .*\b(?:happen\w*|story|(?:look|feel) like|stands? out|(?:best|hardest|favourite) (?:part|bit|thing)|biggest)\b/,
  /^what (?:has |first )?(?:\w+ed|got|gets|made|makes|brought|brings|took|drew|draws|kept|keeps) your?\b/,
  /^what (?:do|did|will) you (?:think|make of|mean|remember|get (?:up to|out of)|(?:like|love|enjoy) (?:most|best|about))\b/,
  /^what would you (?:do|change|tell|say)\b/,
];

/** A polite lead-in whose form is that of the question after it. */
const REQUEST_PREFIX =
  /^(?:(?:can|could|would|will) you (?:please )?|do you mind |do )?(?:tell(?:ing)? (?:me|us) (?:a (?:bit|little) )?|(?=describe|explain|say more|\w+ me ))|^i (?:would (?:really )?\w+ to \w+|am curious|(?:was |have always )?wonder\w*) /;
/** A request for a time, or a short one for a place, person or choice. */
const FACT_QUESTION =
  /^(?:where|when|who|whose|which)(?: \S+){0,4}$|^when (?:do|does|did|is|are|was|will)\b/;
/** "Do you know why it closed" is a yes-or-no question in form only. */
const EMBEDDED_OPEN_QUESTION = /\b(?:why|how|what(?! time))\b/;

function classifyQuestion(question: string): QuestionForm | null {
  const request = question.replace(REQUEST_PREFIX, '');
  if (matchesAny(request, CLOSED_PATTERNS)) return 'closed';
  if (matchesAny(request, AMBIGUOUS_PATTERNS)) return null;
  if (matchesAny(request, OPEN_PATTERNS)) return 'open';
  if (FACT_QUESTION.test(request)) return 'closed';

  const [firstWord = ''] = question.split(' ', 1);
  return AUXILIARIES.has(firstWord) && !EMBEDDED_OPEN_QUESTION.test(question) ? 'closed' : null;
}

/**
 * Returns 'open' when any of `questions` is open, 'closed' when all are closed, and otherwise null.
 * Each question is a phrase of normalised words, as `getPhrase` returns.
 */
export function getQuestionForm(questions: readonly string[]): QuestionForm | null {
  const forms = questions.map(classifyQuestion);
  if (forms.includes('open')) return 'open';
  return forms.length > 0 && forms.every((form) => form === 'closed') ? 'closed' : null;
}
