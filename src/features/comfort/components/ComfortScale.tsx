import { View } from 'react-native';

import { Column, FieldError, Row, Text, Touchable } from '../../../components/ui';
import { useHaptics } from '../../../store/hooks';
import { cornerRadius, createStyleHook, layoutStyles, spacing } from '../../../theme';
import { COMFORT_LEVELS, type Comfort } from '../../../types/enums';
import { ComfortFace } from './ComfortFace';

export const COMFORT_LABELS: Record<Comfort, string> = {
  1: 'Very uneasy',
  2: 'Uneasy',
  3: 'All right',
  4: 'Comfortable',
  5: 'Very comfortable',
};

interface ComfortScaleProps {
  label: string;
  value: Comfort | null;
  error?: string;
  onChange(comfort: Comfort): void;
  /** Makes the rating optional: it is called when the selected face is pressed again. */
  onClear?(): void;
}

/** A rating from 1 to 5, as a row of mood icons. */
export function ComfortScale({ label, value, error, onChange, onClear }: ComfortScaleProps) {
  const styles = useStyles();
  const playHaptic = useHaptics();

  function selectComfort(comfort: Comfort) {
    playHaptic('selection');
    if (onClear && comfort === value) onClear();
    else onChange(comfort);
  }

  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <Row role="radiogroup" aria-label={label} gap="xs">
        {COMFORT_LEVELS.map((comfort) => (
          <Touchable
            key={comfort}
            role="radio"
            aria-label={`${comfort}, ${COMFORT_LABELS[comfort]}`}
            aria-checked={comfort === value}
            onPress={() => selectComfort(comfort)}
            style={[styles.option, comfort === value && styles.selected]}
          >
            <ComfortFace comfort={comfort} size={36} />
            <Text variant="label" color={comfort === value ? 'brand' : 'softText'}>
              {comfort}
            </Text>
          </Touchable>
        ))}
      </Row>
      {value === null ? (
        <Row aria-hidden canWrap style={styles.endLabels}>
          <Text variant="caption" color="softText">
            {COMFORT_LABELS[1]}
          </Text>
          <Text variant="caption" color="softText" align="right" style={layoutStyles.grow}>
            {COMFORT_LABELS[5]}
          </Text>
        </Row>
      ) : (
        <SelectedLabel comfort={value} />
      )}
      <FieldError message={error} />
    </Column>
  );
}

/** The two spacers position the label below the selected face. */
function SelectedLabel({ comfort }: { comfort: Comfort }) {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="none">
      <View style={{ flexGrow: comfort - 1 }} />
      <Text variant="label" color="brand" align="center" style={styles.selectedLabel}>
        {COMFORT_LABELS[comfort]}
      </Text>
      <View style={{ flexGrow: COMFORT_LEVELS.length - comfort }} />
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: cornerRadius.md,
  },
  selected: { borderColor: palette.brand.foreground },
  endLabels: { rowGap: spacing.none, columnGap: spacing.md },
  selectedLabel: { minWidth: '20%', flexShrink: 1 },
}));
