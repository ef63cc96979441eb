const MINUTE_MS = 60_000;
const MAX_UTC_OFFSET_MS = 14 * 60 * MINUTE_MS;

const FORMAT_OPTIONS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};

/** Matches `FORMAT_OPTIONS` in en-US, for example "01/07/2027, 09:00". */
const FORMATTED_PATTERN = /^(\d{2})\/(\d{2})\/(\d{4})\D+((?:[01]\d|2[0-3]):\d{2})$/;

/** Returns null when `Intl` throws or its output is not a plausible Gregorian 24-hour time. */
function getIntlOffsetMs(instant: Date): number | null {
  try {
    // A formatter keeps the zone that it was created in, so it cannot be cached.
    const formatted = new Intl.DateTimeFormat('en-US', FORMAT_OPTIONS).format(instant);
    const match = FORMATTED_PATTERN.exec(formatted);
    if (!match) return null;
    const [, month, day, year, time] = match;
    const minuteStartMs = Math.floor(instant.getTime() / MINUTE_MS) * MINUTE_MS;
    const offsetMs = Date.parse(`${year}-${month}-${day}T${time}:00Z`) - minuteStartMs;
    return Math.abs(offsetMs) <= MAX_UTC_OFFSET_MS ? offsetMs : null;
  } catch {
    return null;
  }
}

/**
 * Returns how far the device's zone is ahead of UTC at `instant`. On Hermes, `Date` keeps the
 * previous zone after the device changes zone, so it is only the fallback.
 */
export function getUtcOffsetMs(instant: Date): number {
  return getIntlOffsetMs(instant) ?? -instant.getTimezoneOffset() * MINUTE_MS;
}
