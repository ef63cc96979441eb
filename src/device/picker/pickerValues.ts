/**
 * Converts between the app's zoneless dates and times and the instants that the system picker uses.
 * Dates use the device's zone, in which both platforms mark today and Android applies the maximum.
 * Times use UTC, where no daylight saving change skips an hour.
 */
import type { LocalDate } from '../../types/time';
import { getClockReading } from '../clock/systemClock';
import { getUtcOffsetMs } from '../clock/utcOffset';
import type { DateTimeInputProps } from './types';

type PickerMode = DateTimeInputProps['mode'];

interface PickerValues {
  value: Date;
  maximumDate?: Date;
  timeZoneName?: string;
}

function getLocalNoon(date: LocalDate): Date {
  const utcNoon = new Date(`${date}T12:00:00Z`);
  return new Date(utcNoon.getTime() - getUtcOffsetMs(utcNoon));
}

export function getPickerValues(
  mode: PickerMode,
  value: string,
  maximumDate?: LocalDate,
): PickerValues {
  if (mode === 'time') return { value: new Date(`2000-01-01T${value}:00Z`), timeZoneName: 'UTC' };
  return {
    value: getLocalNoon(value),
    maximumDate: maximumDate ? getLocalNoon(maximumDate) : undefined,
  };
}

export function formatPickedValue(mode: PickerMode, instant: Date): string {
  return mode === 'time' ? instant.toISOString().slice(11, 16) : getClockReading(instant).localDate;
}
