import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card, Icon, Row, Text } from '../../../components/ui';
import { formatCount, formatInteger } from '../../../lib/text';
import { useStoreSelector } from '../../../store/hooks';
import { selectLevelProgress, selectTotalXp } from '../../../store/selectors';
import { spacing } from '../../../theme';

/** Three tiles fit side by side on a 360-point screen. */
const MIN_TILE_WIDTH = 102;

function Tile({ icon, value, label }: { icon: ReactNode; value: string; label: string }) {
  return (
    <Card accessible style={styles.tile}>
      {icon}
      <Text variant="title">{value}</Text>
      <Text variant="footnote" color="softText">
        {label}
      </Text>
    </Card>
  );
}

/** Reads only the store, so it is on screen before any query has finished. */
export function TotalTiles() {
  const totalXp = useStoreSelector(selectTotalXp);
  const { level } = useStoreSelector(selectLevelProgress);
  const currentStreak = useStoreSelector((state) => state.progress.currentStreak);
  const longestStreak = useStoreSelector((state) => state.progress.longestStreak);
  // Without a basis, Yoga measures the nested row as wrapped and leaves a gap below it.
  const streaksWidth = (2 * MIN_TILE_WIDTH + spacing.sm) * useWindowDimensions().fontScale;

  return (
    <Row align="stretch" canWrap>
      <Tile
        icon={<Icon name="flash" color="accent" />}
        value={`${formatInteger(totalXp)} XP`}
        label={`Level ${level}`}
      />
      <Row align="stretch" canWrap style={[styles.streaks, { flexBasis: streaksWidth }]}>
        <Tile
          icon={<Icon name="flame" color="warmth" />}
          value={formatCount(currentStreak, 'day')}
          label="Current streak"
        />
        <Tile
          icon={<Icon name="trophy" />}
          value={formatCount(longestStreak, 'day')}
          label="Longest streak"
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TILE_WIDTH,
    gap: 2,
    padding: spacing.smd,
    paddingRight: spacing.xs,
  },
  // The two streaks wrap onto the next line together.
  streaks: { flexGrow: 2, flexShrink: 1 },
});
