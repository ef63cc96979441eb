/** Accents, Hebrew and Arabic vowel marks, and emoji presentation selectors. */
const IGNORED_MARKS = /(?=\p{M})[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\ufe0e-\ufe0f]/gu;

/** Lower-case letters and quotation marks that Unicode decomposition leaves unchanged. */
const FOLDED_CHARACTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

/**
 * Folds case, accents and curly quotes, so that "Zoë’s" and "zoe's" compare equal.
 * The result is stored in `journal_entries.searchText`, so a change here needs a migration.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(/[^ -~]/g, (character) => FOLDED_CHARACTERS[character] ?? character);
}

/** Splits on white space only, so punctuation and emoji stay part of a term. */
export function splitSearchTerms(searchText: string): string[] {
  return normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
}
