import type { Timestamp } from '../../types/time';
import { selectSingleRow, type SqlConnection } from '../connection';

/** The figures by which a learner compares a file with the stored data. */
export interface DataSummary {
  entryCount: number;
  lessonCount: number;
  /** Finished attempts only. */
  attemptCount: number;
  /** Completed challenges only. */
  challengeCount: number;
  prepListCount: number;
  totalXp: number;
}

const SUMMARY_SQL = `SELECT
  (SELECT count(*) FROM journal_entries) AS entryCount,
  (SELECT count(*) FROM lesson_progress) AS lessonCount,
  (SELECT count(*) FROM attempts WHERE status = 'finished') AS attemptCount,
  (SELECT count(*) FROM challenge_days WHERE done = 1) AS challengeCount,
  (SELECT count(*) FROM prep_lists) AS prepListCount,
  (SELECT coalesce(sum(amount), 0) FROM daily_xp) AS totalXp`;

export function createBackupReports(connection: SqlConnection) {
  return {
    getSummary: () => selectSingleRow<DataSummary>(connection, SUMMARY_SQL),

    /** Stops counting at `maxCount`. Counts from the first entry when `timestamp` is null. */
    async countEntriesCreatedAfter(timestamp: Timestamp | null, maxCount: number): Promise<number> {
      const { entryCount } = await selectSingleRow<{ entryCount: number }>(
        connection,
        `SELECT count(*) AS entryCount
         FROM (SELECT 1 FROM journal_entries WHERE createdAt > ? LIMIT ?)`,
        [timestamp ?? '', maxCount],
      );
      return entryCount;
    },
  };
}
