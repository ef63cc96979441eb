import type { EarnedBadge, Milestones } from '../../types/records';
import type { LocalDate } from '../../types/time';
import { selectSingleRow, type SqlConnection } from '../connection';

/** An unbroken sequence of dates that each have XP. */
export interface ActivityRun {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export interface ProgressTotals extends Milestones {
  totalXp: number;
  todayXp: number;
  /** The latest run that starts on or before today. It ends after today following westward travel. */
  latestRun: ActivityRun | null;
  /** Oldest completion first. */
  completedLessonIds: string[];
  /** Oldest first. */
  earnedBadges: EarnedBadge[];
}

interface TotalsRow extends Milestones {
  totalXp: number;
  todayXp: number;
  firstDate: LocalDate | null;
  lastDate: LocalDate | null;
  lessonIdsJson: string;
  badgesJson: string;
}

/** A single statement, because it runs at start-up and in every learner action. */
const TOTALS_SQL = `SELECT
  (SELECT coalesce(sum(amount), 0) FROM daily_xp) AS totalXp,
  coalesce((SELECT amount FROM daily_xp WHERE localDate = ?1), 0) AS todayXp,
  coalesce((SELECT longestStreak FROM milestones), 0) AS longestStreak,
  coalesce((SELECT highestLevel FROM milestones), 1) AS highestLevel,
  (SELECT localDate FROM daily_xp AS day
    WHERE localDate <= ?1
      AND NOT EXISTS (SELECT 1 FROM daily_xp WHERE localDate = date(day.localDate, '-1 day'))
    ORDER BY localDate DESC LIMIT 1) AS firstDate,
  (SELECT localDate FROM daily_xp AS day
    WHERE localDate >= (SELECT max(localDate) FROM daily_xp WHERE localDate <= ?1)
      AND NOT EXISTS (SELECT 1 FROM daily_xp WHERE localDate = date(day.localDate, '+1 day'))
    ORDER BY localDate LIMIT 1) AS lastDate,
  (SELECT json_group_array(lessonId ORDER BY completedAt, rowid)
    FROM lesson_progress) AS lessonIdsJson,
  (SELECT json_group_array(json_object('badgeId', badgeId, 'earnedAt', earnedAt)
    ORDER BY earnedAt, rowid) FROM earned_badges) AS badgesJson`;

export function createProgressReports(connection: SqlConnection) {
  return {
    async getTotals(today: LocalDate): Promise<ProgressTotals> {
      const row = await selectSingleRow<TotalsRow>(connection, TOTALS_SQL, [today]);
      const { firstDate, lastDate, lessonIdsJson, badgesJson, ...counts } = row;
      return {
        ...counts,
        latestRun: firstDate && lastDate ? { firstDate, lastDate } : null,
        completedLessonIds: JSON.parse(lessonIdsJson) as string[],
        earnedBadges: JSON.parse(badgesJson) as EarnedBadge[],
      };
    },
  };
}
