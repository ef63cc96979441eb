import { BottomSheet, Column, ProgressBar, Tag, Text } from '../../../components/ui';
import { getBadgeFraction, type BadgeProgress } from '../../../rules/badgeProgress';
import { BadgeMedal } from '../../rewards';
import { describeBadgeProgress } from '../lib/badgeText';

interface BadgeSheetProps {
  progress: BadgeProgress;
  onClose(): void;
}

export function BadgeSheet({ progress, onClose }: BadgeSheetProps) {
  const { badge, isEarned } = progress;
  return (
    <BottomSheet title={badge.title} onClose={onClose}>
      <Column gap="smd" align="center">
        <BadgeMedal badge={badge} isLocked={!isEarned} size={72} />
        <Text variant="reading" align="center">
          {badge.description}
        </Text>
        {isEarned && <Tag icon="checkmark" tone="good" label="Earned, and yours to keep" />}
      </Column>
      {!isEarned && (
        <Column>
          <ProgressBar label="Progress to this badge" fraction={getBadgeFraction(progress)} />
          <Text variant="caption" color="softText" align="center">
            {describeBadgeProgress(progress)}
          </Text>
        </Column>
      )}
    </BottomSheet>
  );
}
