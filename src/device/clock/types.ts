import type { ClockReading } from '../../types/time';

export interface Clock {
  getNow(): ClockReading;
  /** For measuring durations. Unlike `getNow`, it needs no time zone look-up. */
  getEpochMs(): number;
}
