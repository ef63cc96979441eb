import { View } from 'react-native';

import { cornerRadius, createStyleHook } from '../../theme';
import { Row } from './Flex';

interface StepBarProps {
  /** The accessible name. */
  label: string;
  stepCount: number;
  filledCount: number;
}

/** A progress bar with one segment for each step. */
export function StepBar({ label, stepCount, filledCount }: StepBarProps) {
  const styles = useStyles();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={filledCount}
      aria-valuetext={`${filledCount} of ${stepCount}`}
      gap="xs"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < filledCount && styles.filled]} />
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  segment: { flex: 1, height: 5, borderRadius: cornerRadius.pill, backgroundColor: palette.line },
  filled: { backgroundColor: palette.accent.foreground },
}));
