import { addDays } from '../lib/dates';
import type { DailyXp } from '../storage/reports/activityQueries';
import type { PeriodStart } from '../storage/reports/skillReports';
import type { ClockReading, LocalDate } from '../types/time';

/** The length of the period that the XP chart and the skills cover. It ends today. */
export const RECENT_DAY_COUNT = 30;

/**
 * The local midnight that starts the `dayCount` days ending today. `timestamp` assumes the current
 * UTC offset, so it is an hour out if the clocks have changed since.
 */
export function getPeriodStart(now: ClockReading, dayCount: number): PeriodStart {
  const localDate = addDays(now.localDate, 1 - dayCount);
  const elapsedMs =
    Date.parse(`${now.localDate}T${now.localTime}:00Z`) - Date.parse(`${localDate}T00:00:00Z`);
  const currentMinuteMs = new Date(now.timestamp).setUTCSeconds(0, 0);
  return { localDate, timestamp: new Date(currentMinuteMs - elapsedMs).toISOString() };
}

/** One item for each day of the period that starts on `firstDate`, with 0 for a day without XP. */
export function fillDailyXp(storedDays: readonly DailyXp[], firstDate: LocalDate): DailyXp[] {
  const amountsByDate = new Map(storedDays.map(({ localDate, amount }) => [localDate, amount]));
  return Array.from({ length: RECENT_DAY_COUNT }, (_, index) => {
    const localDate = addDays(firstDate, index);
    return { localDate, amount: amountsByDate.get(localDate) ?? 0 };
  });
}
