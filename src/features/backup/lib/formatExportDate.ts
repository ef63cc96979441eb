import { getClockReading } from '../../../device/clock/systemClock';
import { formatLongDate } from '../../../lib/dates';
import type { Timestamp } from '../../../types/time';

/** The date of `exportedAt` in the device's zone. Example: "7 January 2027". */
export function formatExportDate(exportedAt: Timestamp): string {
  return formatLongDate(getClockReading(new Date(exportedAt)).localDate);
}
