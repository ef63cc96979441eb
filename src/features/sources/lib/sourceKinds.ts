import type { Source } from '../../../content/types';
import type { Tone } from '../../../types/enums';
import type { IconName } from '../../../types/icons';

export const SOURCE_KINDS: Record<Source['kind'], { label: string; icon: IconName; tone: Tone }> = {
  study: { label: 'Study', icon: 'flask', tone: 'accent' },
  'meta-analysis': { label: 'Review of many studies', icon: 'layers', tone: 'good' },
  theory: { label: 'Theory', icon: 'bulb', tone: 'okay' },
  book: { label: 'Book', icon: 'book', tone: 'brand' },
};

/** Only empirical work is said to have found something. */
export function getFindingHeading({ kind }: Source): string {
  return kind === 'study' || kind === 'meta-analysis' ? 'What it found' : 'What it says';
}
