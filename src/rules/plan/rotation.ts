import { getCyclicItem } from '../../lib/arrays';
import { countDaysSinceEpoch } from '../../lib/dates';
import type { LocalDate } from '../../types/time';

/** Returns `items` rotated by one position every `intervalDayCount` days. */
export function rotateByDate<Item>(
  items: readonly Item[],
  date: LocalDate,
  intervalDayCount = 1,
): Item[] {
  const offset = Math.floor(countDaysSinceEpoch(date) / intervalDayCount);
  return items.map((_, index) => getCyclicItem(items, offset + index));
}
