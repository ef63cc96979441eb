import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card, Column, ListItem, Overline, Row, Text, Touchable } from '../../../components/ui';
import { findBadge } from '../../../content/badges';
import { useStoreSelector } from '../../../store/hooks';
import { selectEarnedBadges } from '../../../store/selectors';
import { spacing } from '../../../theme';
import { BadgeMedal } from '../../rewards';

const VISIBLE_BADGE_COUNT = 3;

export function RecentBadges() {
  const navigation = useNavigation();
  const badges = useStoreSelector(selectEarnedBadges)
    .flatMap(({ badgeId }) => findBadge(badgeId) ?? [])
    .slice(-VISIBLE_BADGE_COUNT)
    .reverse();

  if (badges.length === 0) {
    return (
      <Card overline="Recent badges">
        <ListItem
          icon="ribbon"
          tone="neutral"
          title="No badges yet"
          subtitle="One lesson earns your first"
        />
      </Card>
    );
  }

  return (
    <Column style={styles.section}>
      <Overline>Recent badges</Overline>
      <Row
        align="flex-start"
        justify={badges.length === VISIBLE_BADGE_COUNT ? 'space-between' : 'flex-start'}
        canWrap
      >
        {badges.map((badge) => (
          <Touchable
            key={badge.id}
            onPress={() => navigation.navigate('Tabs', { screen: 'ProgressTab' })}
            style={styles.badge}
          >
            <BadgeMedal badge={badge} />
            <Text variant="caption" align="center">
              {badge.title}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs },
  badge: { minWidth: '30%', alignItems: 'center', gap: spacing.xs },
});
