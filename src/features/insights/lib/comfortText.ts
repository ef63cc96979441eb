import { SETTING_PLURAL_LABELS } from '../../../content/labels';
import { formatCount } from '../../../lib/text';
import type { LessonSuggestion, LowestSetting } from '../../../rules/insights';
import type { ComfortAverage } from '../../../storage/reports/insightReports';
import type { Setting } from '../../../types/enums';

export function formatComfort(averageComfort: number): string {
  return averageComfort.toFixed(1);
}

/** Example: "2.2 over 5 reflections". */
export function formatComfortAverage({ averageComfort, entryCount }: ComfortAverage): string {
  return `${formatComfort(averageComfort)} over ${formatCount(entryCount, 'reflection')}`;
}

export function describeLowestSetting({ setting, verdict }: LowestSetting): string {
  const label = SETTING_PLURAL_LABELS[setting];
  switch (verdict) {
    case 'hardest':
      return `${label} feel hardest`;
    case 'comfortable':
      return `${label} rate lowest, but still feel all right`;
    case 'equal':
      return `${label} feel the same as the rest`;
    case 'only':
      return `Only ${label.toLowerCase()} so far`;
  }
}

export function describeLessonSuggestion({ isDone }: LessonSuggestion, setting: Setting): string {
  const prefix = isDone ? 'Read it again' : 'Suggested lesson';
  return `${prefix}: helps with ${SETTING_PLURAL_LABELS[setting].toLowerCase()}`;
}
