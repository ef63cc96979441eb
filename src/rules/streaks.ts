import { addDays, countDaysBetween } from '../lib/dates';
import type { ActivityRun } from '../storage/reports/progressReports';
import type { LocalDate } from '../types/time';

/** Counts consecutive dates with XP that end today, or yesterday if today has none yet. */
export function calculateCurrentStreak(latestRun: ActivityRun | null, today: LocalDate): number {
  if (!latestRun || latestRun.lastDate < addDays(today, -1)) return 0;
  const endDate = latestRun.lastDate < today ? latestRun.lastDate : today;
  return countDaysBetween(latestRun.firstDate, endDate) + 1;
}

/** Never returns less than `storedLongestStreak`. */
export function calculateLongestStreak(
  latestRun: ActivityRun | null,
  storedLongestStreak: number,
): number {
  if (!latestRun) return storedLongestStreak;
  const runLength = countDaysBetween(latestRun.firstDate, latestRun.lastDate) + 1;
  return Math.max(storedLongestStreak, runLength);
}
