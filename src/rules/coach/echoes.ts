import { splitWords, tokenizeWords, type TextRange } from '../../lib/words';
import { STOP_WORDS } from './lexicon';

const MIN_STEM_LENGTH = 3;

/** Returns a stem that "bake", "bakes", "baked" and "baking" share, or null for a stop word. */
function getContentStem(word: string): string | null {
  const base = word.replace(/'\w+$/, '');
  if (base.length < MIN_STEM_LENGTH || STOP_WORDS.has(word) || STOP_WORDS.has(base)) return null;
  const singular = base.replace(/ies$/, 'y').replace(/([^su])s$/, '$1');
  const stem = singular.replace(/([^aeiouls])\1(?:ing|ed)$/, '$1').replace(/(?:ing|ed|e)$/, '');
  return stem.length < MIN_STEM_LENGTH ? singular : stem;
}

/** Returns the ranges of `reply` that repeat content words of `partnerLine`, adjacent ones merged. */
export function findEchoRanges(reply: string, partnerLine: string): TextRange[] {
  const partnerStems = new Set(splitWords(partnerLine).map(getContentStem));
  const ranges: TextRange[] = [];
  for (const { word, start, end } of tokenizeWords(reply)) {
    const stem = getContentStem(word);
    if (stem === null || !partnerStems.has(stem)) continue;
    const lastRange = ranges.at(-1);
    if (lastRange && /^[ -]+$/.test(reply.slice(lastRange.end, start))) lastRange.end = end;
    else ranges.push({ start, end });
  }
  return ranges;
}
