import { Column, Row, Text } from '../../../components/ui';
import { cornerRadius, createStyleHook, spacing } from '../../../theme';
import type { Comfort } from '../../../types/enums';
import type { ChallengeDay } from '../../../types/records';
import { COMFORT_LABELS, ComfortFace } from '../../comfort';

/** Expected comfort beside actual comfort. A rating that was not given is left out. */
export function ComfortComparison({ day }: { day: ChallengeDay }) {
  const { expectedComfort, actualComfort } = day;
  if (expectedComfort === null && actualComfort === null) return null;
  return (
    <Row align="stretch" canWrap>
      {expectedComfort !== null && <ComfortTile label="Expected" comfort={expectedComfort} />}
      {actualComfort !== null && <ComfortTile label="Actual" comfort={actualComfort} />}
    </Row>
  );
}

function ComfortTile({ label, comfort }: { label: string; comfort: Comfort }) {
  const styles = useStyles();
  return (
    <Column
      accessible
      role="img"
      aria-label={`${label}: ${comfort}, ${COMFORT_LABELS[comfort]}`}
      gap="xs"
      align="center"
      style={styles.tile}
    >
      <Text variant="overline" color="softText">
        {label}
      </Text>
      <ComfortFace comfort={comfort} />
      <Text variant="label" align="center">
        {COMFORT_LABELS[comfort]}
      </Text>
    </Column>
  );
}

const useStyles = createStyleHook((palette) => ({
  // Two tiles share a line, until large text makes one wider than half of it.
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    paddingHorizontal: 2,
    paddingVertical: spacing.smd,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: cornerRadius.md,
  },
}));
