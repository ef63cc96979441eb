import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../../../components/ui';
import { pickFeaturedBadges, type BadgeProgress } from '../../../rules/badgeProgress';
import { spacing } from '../../../theme';
import { TitledCard } from '../../charts';
import { BadgeTile } from './BadgeTile';

const COLLAPSED_BADGE_COUNT = 6;

export function BadgesCard({ badges }: { badges: BadgeProgress[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const earnedCount = badges.filter(({ isEarned }) => isEarned).length;
  const visibleBadges = isExpanded ? badges : pickFeaturedBadges(badges, COLLAPSED_BADGE_COUNT);

  return (
    <TitledCard title="Badges" caption={`${earnedCount} of ${badges.length} earned`}>
      <Row gap="none" align="flex-start" canWrap style={styles.grid}>
        {visibleBadges.map((progress) => (
          <BadgeTile key={progress.badge.id} progress={progress} />
        ))}
      </Row>
      <Button
        variant="secondary"
        isCompact
        label={isExpanded ? 'Show fewer badges' : 'Show all badges'}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.sm, marginVertical: -spacing.xs },
});
