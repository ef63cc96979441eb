import { useMemo } from 'react';

import { Tag, Text } from '../../../components/ui';
import type { ComfortWeek } from '../../../rules/insights';
import { useStoreSelector } from '../../../store/hooks';
import { selectToday } from '../../../store/selectors';
import { ChartFrame, TitledCard } from '../../charts';
import { buildComfortChart } from '../lib/comfortChart';
import { formatComfort } from '../lib/comfortText';

/** Compares the first week on the chart with the last, at the precision that is displayed. */
function TrendTag({ weeks }: { weeks: ComfortWeek[] }) {
  const firstAverage = weeks.at(0)?.comfort?.averageComfort;
  const lastAverage = weeks.at(-1)?.comfort?.averageComfort;
  if (firstAverage === undefined || lastAverage === undefined) return null;

  const firstText = formatComfort(firstAverage);
  const lastText = formatComfort(lastAverage);
  if (weeks.length === 1) return <Tag tone="accent" label={`Average ${lastText}`} />;

  const label = `${firstText} to ${lastText}`;
  const tagProps = { label, accessibleName: `First week to latest week: ${label}` };
  if (firstText === lastText) return <Tag {...tagProps} icon="arrow-forward" tone="neutral" />;
  if (lastAverage < firstAverage) return <Tag {...tagProps} icon="trending-down" tone="neutral" />;
  return <Tag {...tagProps} icon="trending-up" tone="good" />;
}

export function ComfortCard({ weeks }: { weeks: ComfortWeek[] }) {
  const today = useStoreSelector(selectToday);
  const chart = useMemo(() => buildComfortChart(weeks, today), [weeks, today]);
  return (
    <TitledCard title="Comfort by week" trailing={<TrendTag weeks={weeks} />}>
      <ChartFrame chart={chart} />
      {weeks.length === 1 && (
        <Text variant="caption" color="softText">
          Each week with a reflection adds a point.
        </Text>
      )}
    </TitledCard>
  );
}
