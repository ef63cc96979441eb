/** Limits in code points, applied to trimmed text. Input is refused, never truncated. */
import { countCharacters, formatCount, formatInteger } from '../lib/text';

export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_PREP_LIST_NAME_LENGTH = 40;
export const MAX_TEXT_LENGTH = 2000;

/** Returns the message to show beside the field, or undefined when `text` fits. */
export function validateTextLength(text: string, maxLength: number): string | undefined {
  const excess = countCharacters(text.trim()) - maxLength;
  if (excess <= 0) return undefined;
  return `That's ${formatCount(excess, 'character')} too long. The limit is ${formatInteger(maxLength)}.`;
}
