import { DateTime } from 'luxon';

import type { Clock } from '../../src/device/clock/types';
import type { ClockReading } from '../../src/types/time';

export interface FakeClock extends Clock {
  /** Keeps the current zone when `zone` is omitted. */
  setTime(timestamp: string, zone?: string): void;
}

function createReading(timestamp: string, zone: string): ClockReading {
  const dateTime = DateTime.fromISO(timestamp, { zone });
  if (!dateTime.isValid) {
    throw new RangeError(`Invalid timestamp "${timestamp}" or zone "${zone}"`);
  }
  return {
    timestamp: dateTime.toJSDate().toISOString(),
    localDate: dateTime.toISODate(),
    localTime: dateTime.toISOTime().slice(0, 5),
  };
}

/** A clock that changes only through `setTime`. A timestamp with no offset is local to `zone`. */
export function createFakeClock(timestamp: string, zone: string): FakeClock {
  let currentZone = zone;
  let reading = createReading(timestamp, zone);
  return {
    getNow: () => reading,
    getEpochMs: () => Date.parse(reading.timestamp),
    setTime(nextTimestamp, nextZone = currentZone) {
      reading = createReading(nextTimestamp, nextZone);
      currentZone = nextZone;
    },
  };
}
