import { View } from 'react-native';

import { cornerRadius, createStyleHook, layoutStyles, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A labelled switch. The whole row is the touch target. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={layoutStyles.fill}>
        <Text variant="heading">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="softText">
            {description}
          </Text>
        )}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.smd },
  track: {
    width: 50,
    padding: 3,
    borderRadius: cornerRadius.pill,
    backgroundColor: palette.controlOutline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.brand.foreground },
  thumb: { width: 24, height: 24, borderRadius: cornerRadius.pill, backgroundColor: palette.card },
}));
