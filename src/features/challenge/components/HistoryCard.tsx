import { Card, Column, Row, Tag, Text } from '../../../components/ui';
import { formatRelativeDate } from '../../../lib/dates';
import { useStoreSelector } from '../../../store/hooks';
import { selectToday } from '../../../store/selectors';
import { layoutStyles } from '../../../theme';
import type { ChallengeDay } from '../../../types/records';
import { getTaskText } from '../lib/taskText';
import { DayRecord } from './DayRecord';

/** A read-only day. One that was not done is quieter and carries no mark. */
export function HistoryCard({ day }: { day: ChallengeDay }) {
  const today = useStoreSelector(selectToday);
  const color = day.done ? 'text' : 'softText';
  return (
    <Card>
      <Column gap="xs">
        <Row justify="space-between" canWrap>
          <Text role="heading" variant="heading" color={color} style={layoutStyles.shrink}>
            {formatRelativeDate(day.date, today)}
          </Text>
          {day.done && <Tag icon="checkmark" tone="good" label="Done" />}
        </Row>
        <Text color={color}>{getTaskText(day)}</Text>
      </Column>
      <DayRecord day={day} />
    </Card>
  );
}
