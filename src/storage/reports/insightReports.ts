import type { LocalDate } from '../../types/time';
import type { SqlConnection } from '../connection';

export function createInsightReports(connection: SqlConnection) {
  return {
    /** Dates without XP are absent. */
    listDailyXp: (firstDate: LocalDate, lastDate: LocalDate) =>
      connection.getAllAsync<{ localDate: LocalDate; amount: number }>(
        'SELECT localDate, amount FROM daily_xp WHERE localDate BETWEEN ? AND ?',
        [firstDate, lastDate],
      ),
  };
}
