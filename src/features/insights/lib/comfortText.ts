import { SETTING_PLURAL_LABELS } from '../../../content/labels';
import { formatCount } from '../../../lib/text';
import type { LessonSuggestion, LowestSetting } from '../../../rules/insights';
import type { ComfortAverage } from '../../../storage/reports/insightReports';
import type { Setting } from '../../../types/enums';

const SETTING_PREDICATES: Record<LowestSetting['verdict'], string> = {
  hardest: 'feel hardest',
  comfortable: 'rate lowest, but still feel all right',
  equal: 'feel the same as the rest',
  only: 'are the only setting here',
};

export function formatComfort(averageComfort: number): string {
  return averageComfort.toFixed(1);
}

/** Example: "2.2 over 5 reflections". */
export function formatComfortAverage({ averageComfort, entryCount }: ComfortAverage): string {
  return `${formatComfort(averageComfort)} over ${formatCount(entryCount, 'reflection')}`;
}

export function describeLowestSetting({ setting, verdict }: LowestSetting): string {
  return `${SETTING_PLURAL_LABELS[setting]} ${SETTING_PREDICATES[verdict]}`;
}

export function describeLessonSuggestion({ isDone }: LessonSuggestion, setting: Setting): string {
  const prefix = isDone ? 'A lesson to read again' : 'Suggested lesson';
  return `${prefix}: it helps with ${SETTING_PLURAL_LABELS[setting].toLowerCase()}`;
}
