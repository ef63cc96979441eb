import { View, type StyleProp, type ViewStyle } from 'react-native';

import { cornerRadius, createStyleHook, usePalette } from '../../theme';
import type { Tone } from '../../types/enums';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, fraction, tone = 'brand', style }: ProgressBarProps) {
  const styles = useStyles();
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View
        style={[styles.fill, { width: `${percent}%`, backgroundColor: palette[tone].foreground }]}
      />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: cornerRadius.pill,
    backgroundColor: palette.line,
  },
  fill: { height: '100%', borderRadius: cornerRadius.pill },
}));
