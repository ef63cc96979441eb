import type { RandomSource } from '../../src/lib/random';
import type { Comfort, XpSource } from '../../src/types/enums';
import type { LearnerData } from '../../src/types/records';
import type { LocalDate, Timestamp } from '../../src/types/time';

/** What an activity generator needs to append one day's records to `data`. */
export interface SampleDay {
  data: LearnerData;
  date: LocalDate;
  /** Rises from 0 on the first day to 1 on the last. */
  experience: number;
  getRandom: RandomSource;
  createId(): string;
  /** Each call returns a later time on `date`. */
  createTimestamp(): Timestamp;
}

export function addXpEvent(day: SampleDay, source: XpSource, refId: string, amount: number): void {
  if (amount === 0) return;
  day.data.xpEvents.push({
    id: day.createId(),
    source,
    refId,
    amount,
    at: day.createTimestamp(),
    localDate: day.date,
  });
}

/** A rating within 1 of `mean`, rounded and clamped to the scale. */
export function drawComfort(day: SampleDay, mean: number): Comfort {
  return Math.min(5, Math.max(1, Math.round(mean + 2 * day.getRandom() - 1))) as Comfort;
}
