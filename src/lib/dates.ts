/**
 * Calendar arithmetic and formatting for `LocalDate`. Dates are parsed in UTC, so results do not
 * depend on the device's zone. Names are bundled because Hermes' `Intl` can return null for them.
 */
import { DateTime } from 'luxon';

import type { LocalDate } from '../types/time';

// prettier-ignore
const MONTH_NAMES = [
  'January', 'February', 'March', 'April', 'May', 'June',
  'July', 'August', 'September', 'October', 'November', 'December',
];
// prettier-ignore
const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** Every UTC day has this length, so day arithmetic needs no Luxon, and start-up does not load it. */
const DAY_MS = 86_400_000;

const PARSE_OPTIONS = { zone: 'utc', locale: 'en-GB' };

function parseDate(date: LocalDate): DateTime<true> {
  const dateTime = DateTime.fromISO(date, PARSE_OPTIONS);
  if (!dateTime.isValid) {
    throw new RangeError(`date must be formatted YYYY-MM-DD, received "${date}"`);
  }
  return dateTime;
}

export function isValidLocalDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && DateTime.fromISO(text, PARSE_OPTIONS).isValid;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** A sort comparator that puts the earlier date first. */
export function compareDates(first: LocalDate, second: LocalDate): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function countDaysSinceEpoch(date: LocalDate): number {
  return countDaysBetween('1970-01-01', date);
}

/** The Monday of the ISO week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return parseDate(date).startOf('week').toISODate();
}

/** Example: "7 Jan". */
export function formatShortDate(date: LocalDate): string {
  const { day, month } = parseDate(date);
  return `${day} ${MONTH_NAMES[month - 1]?.slice(0, 3)}`;
}

/** Example: "7 January 2027". */
export function formatLongDate(date: LocalDate): string {
  const { day, month, year } = parseDate(date);
  return `${day} ${MONTH_NAMES[month - 1]} ${year}`;
}

/** "Today", "Yesterday", "Thursday 7 January" in the year of `today`, else "7 January 2026". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  const { day, month, weekday, year } = parseDate(date);
  if (year !== parseDate(today).year) return formatLongDate(date);
  return `${WEEKDAY_NAMES[weekday - 1]} ${day} ${MONTH_NAMES[month - 1]}`;
}
