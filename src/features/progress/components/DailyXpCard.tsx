import { useMemo } from 'react';

import { Text } from '../../../components/ui';
import { formatInteger } from '../../../lib/text';
import type { DailyXp } from '../../../storage/reports/activityQueries';
import { ChartFrame, TitledCard } from '../../charts';
import { buildDailyXpChart } from '../lib/dailyXpChart';

export function DailyXpCard({ days }: { days: DailyXp[] }) {
  const chart = useMemo(() => buildDailyXpChart(days), [days]);
  const todayXp = days.at(-1)?.amount ?? 0;
  return (
    <TitledCard title="Daily XP" caption={`Today: ${formatInteger(todayXp)}`}>
      <ChartFrame chart={chart} />
      {days.every(({ amount }) => amount === 0) && (
        <Text variant="caption" color="softText">
          A lesson or a challenge adds a bar for today.
        </Text>
      )}
    </TitledCard>
  );
}
