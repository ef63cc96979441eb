import { Column, Notice, Text } from '../../../components/ui';
import type { PredictionSummary } from '../../../rules/predictionSummary';
import { COMFORT_LEVELS } from '../../../types/enums';
import { MeterRow, TitledCard } from '../../charts';
import { formatComfort } from '../lib/comfortText';
import { getPredictionDetails, getPredictionHeadline } from '../lib/predictionText';

const MAX_COMFORT = Math.max(...COMFORT_LEVELS);

/** Expected comfort beside actual comfort, over the challenges that have both ratings. */
export function PredictionCard({ summary }: { summary: PredictionSummary }) {
  const { averageExpected, averageActual, counts } = summary;
  return (
    <TitledCard title={getPredictionHeadline(summary)}>
      <Column>
        <MeterRow
          label="Expected"
          tone="neutral"
          valueText={formatComfort(averageExpected)}
          fraction={averageExpected / MAX_COMFORT}
        />
        <MeterRow
          label="Actual"
          tone="accent"
          valueText={formatComfort(averageActual)}
          fraction={averageActual / MAX_COMFORT}
        />
      </Column>
      <Text variant="caption" color="softText">
        {getPredictionDetails(summary)}
      </Text>
      {counts.worse > counts.better && (
        <Notice
          icon="heart"
          title="You still did it"
          message="That counts, however it felt. Every challenge also has a gentler version, for the same XP."
        />
      )}
    </TitledCard>
  );
}
