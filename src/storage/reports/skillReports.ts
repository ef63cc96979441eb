import type { Timestamp } from '../../types/time';
import type { SqlConnection } from '../connection';

export function createSkillReports(connection: SqlConnection) {
  return {
    countRepliesByLesson: (since: Timestamp) =>
      connection.getAllAsync<{ lessonId: string; replyCount: number; goodCount: number }>(
        `SELECT lessonId, count(*) AS replyCount, sum(rating = 'good') AS goodCount
         FROM attempt_turns WHERE at >= ? AND rating IS NOT NULL GROUP BY lessonId`,
        [since],
      ),
  };
}
