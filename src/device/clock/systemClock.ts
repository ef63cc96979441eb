import type { ClockReading } from '../../types/time';
import type { Clock } from './types';
import { getUtcOffsetMs } from './utcOffset';

/** Returns what the device's clock shows at `instant`, in the device's current zone. */
export function getClockReading(instant: Date): ClockReading {
  const wallClock = new Date(instant.getTime() + getUtcOffsetMs(instant)).toISOString();
  return {
    timestamp: instant.toISOString(),
    localDate: wallClock.slice(0, 10),
    localTime: wallClock.slice(11, 16),
  };
}

export const systemClock: Clock = {
  getNow: () => getClockReading(new Date()),
  getEpochMs: () => Date.now(),
};
