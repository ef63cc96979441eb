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
    <Row
      accessible
      role="img"
      aria-label={`${label}: ${comfort}, ${COMFORT_LABELS[comfort]}`}
      style={styles.tile}
    >
      <ComfortFace comfort={comfort} size={36} />
      <Column gap="none" style={styles.text}>
        <Text variant="caption" color="softText">
          {label}
        </Text>
        <Text variant="label">{COMFORT_LABELS[comfort]}</Text>
      </Column>
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  tile: {
    flexGrow: 1,
    minWidth: '40%',
    maxWidth: '100%',
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: cornerRadius.md,
  },
  text: { flexShrink: 1 },
}));
