import type { LocalDate } from '../../types/time';

/** Props of a compact control that shows a date or time and opens the system picker. */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** The accessible name. The caller draws the visible label. */
  label: string;
  /** A `LocalDate` in date mode, a `LocalTime` in time mode. */
  value: string;
  maximumDate?: LocalDate;
  onChange(value: string): void;
}
