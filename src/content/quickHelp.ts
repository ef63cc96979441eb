import quickHelpJson from '../../assets/content/quick-help.json';
import type { QuickHelpEntry } from './types';

export function listQuickHelpEntries(): readonly QuickHelpEntry[] {
  return quickHelpJson as QuickHelpEntry[];
}
