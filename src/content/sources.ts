import sourcesJson from '../../assets/content/sources.json';
import type { Source } from './types';

export function listSources(): readonly Source[] {
  return sourcesJson as Source[];
}

export function getSource(sourceId: string): Source {
  const source = listSources().find(({ id }) => id === sourceId);
  if (!source) throw new Error(`Unknown sourceId "${sourceId}"`);
  return source;
}

/** Examples: "Fine, 2005", "Kumar and Epley, 2018", "Boothby and others, 2018". */
export function formatShortCitation({ authors, year }: Source): string {
  // In APA style, initials and suffixes end with a full stop and surnames do not.
  const surnames = authors.split(/, (?:& )?/).filter((part) => !part.endsWith('.'));
  const names = surnames.length > 2 ? `${surnames[0]} and others` : surnames.join(' and ');
  return `${names}, ${year}`;
}
