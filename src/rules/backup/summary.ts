import { sumBy } from '../../lib/sums';
import type { DataSummary } from '../../storage/reports/backupReports';
import type { LearnerData } from '../../types/records';

/** Counts a file's records in the way that `backupReports.getSummary` counts the stored ones. */
export function summarizeData(data: LearnerData): DataSummary {
  return {
    entryCount: data.journalEntries.length,
    lessonCount: data.lessonProgress.length,
    attemptCount: data.attempts.filter(({ status }) => status === 'finished').length,
    challengeCount: data.challengeDays.filter(({ done }) => done).length,
    prepListCount: data.prepLists.length,
    totalXp: sumBy(data.xpEvents, ({ amount }) => amount),
  };
}
