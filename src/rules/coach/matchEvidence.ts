import type { ScenarioOption } from '../../content/types';
import { splitWords } from '../../lib/words';
import { STOP_WORDS } from './lexicon';

const MIN_CLEAR_KEYWORD_COUNT = 2;

interface MatchInput {
  reply: string;
  isQuestion: boolean;
  partnerLine: string;
  /** The entry of `options` that the score chose. */
  matchedOption: ScenarioOption;
  options: readonly ScenarioOption[];
}

/** True when the evidence is strong enough to give `reply` the rating of `matchedOption`. */
export function isClearMatch({
  reply,
  isQuestion,
  partnerLine,
  matchedOption,
  options,
}: MatchInput): boolean {
  const replyWords = splitWords(reply);
  if (replyWords.join(' ') === splitWords(matchedOption.text).join(' ')) return true;

  const listSharedKeywords = ({ keywords }: ScenarioOption) =>
    keywords.filter((keyword) => replyWords.includes(keyword));
  const sharedKeywords = listSharedKeywords(matchedOption);
  const isTied = options.some(
    (option) =>
      option.rating !== matchedOption.rating &&
      listSharedKeywords(option).length >= sharedKeywords.length,
  );
  if (isTied) return false;
  if (sharedKeywords.length >= MIN_CLEAR_KEYWORD_COUNT) return true;

  // One keyword suffices only when both replies ask about a subject that the learner introduced.
  const areBothQuestions = isQuestion && matchedOption.text.includes('?');
  if (!areBothQuestions || matchedOption.rating === 'weak') return false;
  const partnerWords = splitWords(partnerLine);
  return sharedKeywords.some((word) => !STOP_WORDS.has(word) && !partnerWords.includes(word));
}
