/** Folds case, accents and curly apostrophes, so that "Zoë’s" and "zoe's" compare equal. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}
