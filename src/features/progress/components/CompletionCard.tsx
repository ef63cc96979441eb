import { Card } from '../../../components/ui';
import { listLessons } from '../../../content/lessons';
import { listScenarioSummaries } from '../../../content/scenarios';
import { MeterRow } from '../../charts';

interface CompletionCardProps {
  lessonCount: number;
  scenarioCount: number;
}

export function CompletionCard({ lessonCount, scenarioCount }: CompletionCardProps) {
  const rows = [
    { label: 'Lessons', count: lessonCount, total: listLessons().length },
    { label: 'Scenarios', count: scenarioCount, total: listScenarioSummaries().length },
  ];
  return (
    <Card>
      {rows.map(({ label, count, total }) => (
        <MeterRow
          key={label}
          label={label}
          valueText={`${count}/${total}`}
          fraction={count / total}
        />
      ))}
    </Card>
  );
}
