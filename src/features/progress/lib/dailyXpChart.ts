import { formatShortDate } from '../../../lib/dates';
import { sumBy } from '../../../lib/sums';
import { formatCount, formatInteger } from '../../../lib/text';
import type { DailyXp } from '../../../storage/reports/activityQueries';
import type { ChartData } from '../../charts';

/** The axis ends on a multiple of this, so that its middle tick is a round number too. */
const AXIS_STEP = 20;

/** `days` is ordered oldest first and ends today. */
export function buildDailyXpChart(days: readonly DailyXp[]): ChartData {
  const todayIndex = days.length - 1;
  const labelledIndexes = [0, Math.ceil(todayIndex / 2), todayIndex];
  const points = days.map(({ localDate, amount }, index) => {
    const dateLabel = index === todayIndex ? 'Today' : formatShortDate(localDate);
    return {
      value: amount,
      description: `${dateLabel}: ${formatInteger(amount)} XP`,
      axisLabel: labelledIndexes.includes(index) ? dateLabel : undefined,
    };
  });

  const activePoints = points.filter(({ value }) => value > 0);
  const totalXp = formatInteger(sumBy(points, ({ value }) => value));
  const overview = `Daily XP for the last ${days.length} days: ${totalXp} XP on ${formatCount(activePoints.length, 'day')}`;
  const latestFirst = activePoints.map(({ description }) => description).reverse();

  const maxXp = Math.max(AXIS_STEP, ...points.map(({ value }) => value));
  const maxTick = Math.ceil(maxXp / AXIS_STEP) * AXIS_STEP;
  return {
    kind: 'bar',
    points,
    ticks: [0, maxTick / 2, maxTick],
    summary: [overview, ...latestFirst].join('. '),
  };
}
