import { isInversion } from './inversion';
import { AUXILIARIES } from './lexicon';
import {
  dropDiscourseMarkers,
  getPhrase,
  getWord,
  isClauseStart,
  matchesAny,
  type Sentence,
  type Words,
} from './sentences';
import { isWhQuestion } from './whQuestion';

/** Requests that do the job of a question, clear even where no punctuation marks their start. */
const INVITATIONS = [
  /^(?:tell (?:me|us) (?:about(?! it$)|more|all|everything|how|what|why)|(?:talk|walk) me through)\b/,
  /^i would (?:really )?(?:love|like) to (?:hear|know) (?:about|more|all|wh|how)/,
  /^i (?:am curious|was wondering|wonder|have always wondered) (?:about|wh|how|if)/,
];
/** Requests that count only at the start of a clause. */
const IMPERATIVE_INVITATIONS = [
  /^(?:do )?tell me (?:how|wh\w+|your|the|something|again)\b/,
  /^(?:describe|explain|say more|share a|let's hear|catch me up|fill me in|talk to me about)\b/,
  /^(?:take me (?:through|back to the)|help me (?:understand|picture)|give me the \w+ version)\b/,
];
/** A cheap filter that avoids building a phrase for most words. */
const INVITATION_FIRST_WORD =
  /^(?:i|do|tell|talk|walk|take|describe|explain|say|share|let's|catch|fill|help|give)$/;

/** Questions that have lost their auxiliary, or that end in a wh-word or a tag. */
const ELLIPTICAL_QUESTIONS = [
  /\band (?:you|yours|yourself)$/,
  /\b(?:like|now|then|or|for) what$/,
  /\b(?:in|at|on|from|for) (?:what|which) \w+(?: of \w+)?$/,
  /\b(?:you|it) .+ (?!(?:all|is|are|was|were|be|the|your|that|it|not|so|just|quite|turn|\w+ly) )\w+ right$/,
  /^(?:and then$|any (?!time|day)\w+$|any (?:plans|luck|news|chance)\b|anything (?:else|to)\b|fancy an? )/,
  /^(?:(?:so|oh|well|and|okay) )*(?:you (?:mean|ever|ready|wanna|want to|think|reckon)|(?:seen|got|been) any\w*)\b/,
];

/** "Really?", "Is that right?" and "Isn't that nice?" only acknowledge; "And then?" asks. */
function isBackchannel(words: Words): boolean {
  return (
    words[0] !== 'and' &&
    /^(?:is that|isn't (?:that|it) \w+)?$/.test(dropDiscourseMarkers(words).join(' '))
  );
}

function isInvitation(words: Words, index: number): boolean {
  if (!INVITATION_FIRST_WORD.test(getWord(words, index))) return false;
  const phrase = getPhrase(words, index);
  const previous = getWord(words, index - 1);
  const isImperative = isClauseStart(words, index) && previous !== 'and';
  if (isImperative && matchesAny(phrase, IMPERATIVE_INVITATIONS)) return true;

  const hasSubject =
    AUXILIARIES.has(previous) || /^(?:they|people|to|not|never|always)$/.test(previous);
  return !hasSubject && matchesAny(phrase, INVITATIONS);
}

function startsQuestion(words: Words, index: number): boolean {
  return isWhQuestion(words, index) || isInversion(words, index) || isInvitation(words, index);
}

/**
 * Returns the ascending indexes in `words` at which a question starts. One question may have
 * several: "where did you park" has "where" and "did".
 */
export function findQuestionStarts({ words, hasQuestionMark }: Sentence): number[] {
  if (isBackchannel(words)) return [];
  const starts = Array.from(words.keys()).filter((index) => startsQuestion(words, index));
  if (starts.length > 0) return starts;
  return hasQuestionMark || matchesAny(words.join(' '), ELLIPTICAL_QUESTIONS) ? [0] : [];
}
