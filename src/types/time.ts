/** A Gregorian calendar date in the device's zone, formatted 'YYYY-MM-DD' with ASCII digits. */
export type LocalDate = string;

/** A 24-hour wall-clock time, formatted 'HH:mm' with ASCII digits. */
export type LocalTime = string;

/** A UTC instant, formatted as `Date.prototype.toISOString` formats it. */
export type Timestamp = string;

/** One reading of the device clock. */
export interface ClockReading {
  timestamp: Timestamp;
  localDate: LocalDate;
  localTime: LocalTime;
}
