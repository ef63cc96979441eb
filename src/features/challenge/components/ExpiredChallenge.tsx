import type { ChallengeDay } from '../../../types/records';
import { ChallengeLayout } from './ChallengeLayout';
import { DayChangedNotice } from './DayChangedNotice';
import { HistoryCard } from './HistoryCard';
import { ReflectButton } from './ReflectButton';

/** Explains why "Mark as done" was refused, and shows what was kept. */
export function ExpiredChallenge({ day, onShowToday }: { day: ChallengeDay; onShowToday(): void }) {
  return (
    <ChallengeLayout>
      <DayChangedNotice
        message="A challenge counts only on its own day, so this one wasn't marked as done. It was still good practice, and anything you wrote is kept in Past challenges."
        onShowToday={onShowToday}
      />
      <HistoryCard day={day} />
      <ReflectButton variant="secondary" day={day} />
    </ChallengeLayout>
  );
}
