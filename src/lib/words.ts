/** UTF-16 offsets into a string, as `slice` takes them: `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface WordToken extends TextRange {
  /** Lower case, in NFC, with straight apostrophes. */
  word: string;
}

/** A number with separators ("5:30"), or letters and digits with inner apostrophes ("what's"). */
const WORD_PATTERN =
  /\p{N}+(?:[.,:]\p{N}+)+\p{L}*|[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['‘’][\p{L}\p{M}\p{N}]+)*/gu;

function normalizeWord(word: string): string {
  return word.toLowerCase().normalize('NFC').replace(/[‘’ʼ]/g, "'");
}

/** Returns each word with its offsets in `text`. A hyphen separates words. */
export function tokenizeWords(text: string): WordToken[] {
  return Array.from(text.matchAll(WORD_PATTERN), (match) => ({
    word: normalizeWord(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Example: "What’s NEW?" becomes ["what's", "new"]. */
export function splitWords(text: string): string[] {
  return tokenizeWords(text).map((token) => token.word);
}
