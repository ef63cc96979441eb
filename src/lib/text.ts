/** Counts Unicode code points, as SQLite's `length` does, so a surrogate pair counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function trimToNull(text: string): string | null {
  return text.trim() || null;
}

/** Example: 12345 becomes "12,345", in every device locale. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Example: "1 day", "3 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Example: 42 becomes "0:42". */
export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Replaces each space with a no-break space. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
