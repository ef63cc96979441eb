import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '../../../components/ui';
import type { BadgeProgress } from '../../../rules/badgeProgress';
import { spacing } from '../../../theme';
import { BadgeMedal } from '../../rewards';
import { formatBadgeFraction } from '../lib/badgeText';
import { BadgeSheet } from './BadgeSheet';

export function BadgeTile({ progress }: { progress: BadgeProgress }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { badge, isEarned } = progress;
  const fractionText = formatBadgeFraction(progress);

  return (
    <>
      <Touchable
        aria-label={isEarned ? `${badge.title}, earned` : `${badge.title} ${fractionText}, locked`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.tile}
      >
        <BadgeMedal badge={badge} isLocked={!isEarned} />
        <Text
          variant="footnote"
          color={isEarned ? 'text' : 'softText'}
          align="center"
          style={styles.title}
        >
          {badge.title}
        </Text>
        {!isEarned && (
          <Text variant="footnote" color="softText">
            {fractionText}
          </Text>
        )}
      </Touchable>
      {isSheetOpen && <BadgeSheet progress={progress} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // Three to a row, or fewer when a title needs more than a third of the width.
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '33%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { marginTop: spacing.xs },
});
