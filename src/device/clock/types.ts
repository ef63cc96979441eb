import type { ClockReading } from '../../types/time';

export interface Clock {
  getNow(): ClockReading;
}
