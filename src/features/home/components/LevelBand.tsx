import { useNavigation } from '@react-navigation/native';

import { Column, IconButton, ProgressBar, Row, Tag, Text } from '../../../components/ui';
import { formatCount, formatInteger } from '../../../lib/text';
import { useStoreSelector } from '../../../store/hooks';
import { selectLevelProgress, selectTotalXp } from '../../../store/selectors';
import { cornerRadius, createStyleHook, layoutStyles, spacing } from '../../../theme';

function getGreeting(hour: number): string {
  if (hour >= 5 && hour < 12) return 'Good morning';
  if (hour >= 12 && hour < 18) return 'Good afternoon';
  return 'Good evening';
}

/** The greeting, streak, level and XP bar at the top of Home. */
export function LevelBand() {
  const styles = useStyles();
  const navigation = useNavigation();
  const greeting = useStoreSelector((state) => getGreeting(state.today.hour));
  const displayName = useStoreSelector((state) => state.profile?.displayName);
  const streak = useStoreSelector((state) => formatCount(state.progress.currentStreak, 'day'));
  const totalXp = useStoreSelector(selectTotalXp);
  const { level, nextLevelXp, fraction } = useStoreSelector(selectLevelProgress);

  return (
    <Column style={styles.band}>
      <Row style={styles.greetingRow}>
        <Text role="heading" variant="title" style={layoutStyles.fill}>
          {displayName ? `${greeting}, ${displayName}` : greeting}
        </Text>
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      <Row justify="space-between" canWrap>
        <Row gap="smd" canWrap style={layoutStyles.shrink}>
          <Text variant="heading" color="brand">
            Level {level}
          </Text>
          <Tag icon="flame" tone="okay" label={streak} accessibleName={`Streak: ${streak}`} />
        </Row>
        <Text variant="caption" color="softText">
          {formatInteger(totalXp)} / {formatInteger(nextLevelXp)} XP
        </Text>
      </Row>
      <ProgressBar
        label={`Progress to level ${level + 1}`}
        fraction={fraction}
        style={styles.xpBar}
      />
    </Column>
  );
}

const useStyles = createStyleHook((palette) => ({
  // The negative margins cancel the screen's padding, so the band runs from edge to edge.
  band: {
    marginTop: -spacing.md,
    marginHorizontal: -spacing.md,
    marginBottom: spacing.xs,
    padding: spacing.md,
    paddingTop: spacing.sm,
    borderBottomLeftRadius: cornerRadius.xl,
    borderBottomRightRadius: cornerRadius.xl,
    backgroundColor: palette.brand.tint,
  },
  greetingRow: { marginRight: -10, marginBottom: -spacing.sm },
  xpBar: { backgroundColor: palette.card },
}));
