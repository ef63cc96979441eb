import { formatShortDate, getWeekStart } from '../../../lib/dates';
import type { ComfortWeek } from '../../../rules/insights';
import type { LocalDate } from '../../../types/time';
import type { ChartData } from '../../charts';
import { formatComfortAverage } from './comfortText';

const MAX_AXIS_LABEL_COUNT = 4;

/** `weeks` is ordered oldest first. Axis labels are spaced evenly back from the latest week. */
export function buildComfortChart(weeks: readonly ComfortWeek[], today: LocalDate): ChartData {
  const currentWeekStart = getWeekStart(today);
  const labelInterval = Math.ceil(weeks.length / MAX_AXIS_LABEL_COUNT);

  const points = weeks.map(({ weekStart, comfort }, index) => {
    const dateLabel = formatShortDate(weekStart);
    const weekLabel = weekStart === currentWeekStart ? 'This week' : `Week of ${dateLabel}`;
    const isLabelled = (weeks.length - 1 - index) % labelInterval === 0;
    return {
      value: comfort?.averageComfort ?? null,
      description: `${weekLabel}: ${comfort ? formatComfortAverage(comfort) : 'no reflections'}`,
      axisLabel: isLabelled ? dateLabel : undefined,
    };
  });

  const descriptions = points.map(({ description }) => description);
  const summary = ['Average comfort by week, from 1 to 5', ...descriptions].join('. ');
  return { kind: 'line', points, ticks: [1, 3, 5], summary };
}
