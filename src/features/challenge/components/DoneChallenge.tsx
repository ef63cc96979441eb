import { Card, Column, IconBox, Text } from '../../../components/ui';
import type { ChallengeDay } from '../../../types/records';
import { getOutcomeMessage } from '../lib/outcomeMessages';
import { ChallengeLayout } from './ChallengeLayout';
import { DayRecord } from './DayRecord';
import { ReflectButton } from './ReflectButton';
import { TaskCard } from './TaskCard';

/** It has no footer, so the second tap of a double tap on "Mark as done" finds no button there. */
export function DoneChallenge({ day }: { day: ChallengeDay }) {
  const { headline, message } = getOutcomeMessage(day);
  return (
    <ChallengeLayout>
      <Card>
        <Column align="center">
          <IconBox icon="checkmark" tone="good" size={56} isRound />
          <Text role="heading" variant="title" align="center">
            {headline}
          </Text>
          <Text color="softText" align="center">
            {message}
          </Text>
        </Column>
        <DayRecord day={day} />
        <ReflectButton variant="primary" day={day} />
      </Card>
      <TaskCard day={day} />
    </ChallengeLayout>
  );
}
