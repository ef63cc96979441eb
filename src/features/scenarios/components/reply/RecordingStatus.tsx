import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Row, Text } from '../../../../components/ui';
import { MAX_RECORDING_MS } from '../../../../device/speech/types';
import { formatDuration } from '../../../../lib/text';
import { cornerRadius, createStyleHook, layoutStyles } from '../../../../theme';

/** Each bar's share of the meter's height at full level. */
const BAR_SCALES = [0.25, 0.5, 0.8, 0.55, 0.9, 1, 0.7, 0.9, 0.6, 0.45, 0.25];
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 28;

/** The input level, from 0 to 1, and the time left. The countdown starts on mount. */
export function RecordingStatus({ level }: { level: number }) {
  const styles = useStyles();
  const [secondsLeft, setSecondsLeft] = useState(MAX_RECORDING_MS / 1000);

  useEffect(() => {
    const timer = setInterval(() => setSecondsLeft((seconds) => Math.max(0, seconds - 1)), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Row gap="smd">
      <View style={layoutStyles.fill}>
        <View style={styles.recordingDot} />
      </View>
      <Row
        accessible
        role="meter"
        aria-label="Microphone level"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(level * 100)}
        gap="xs"
        style={styles.meter}
      >
        {BAR_SCALES.map((scale, index) => {
          const height = Math.max(MIN_BAR_HEIGHT, level * scale * MAX_BAR_HEIGHT);
          return <View key={index} style={[styles.bar, { height }]} />;
        })}
      </Row>
      <Text role="timer" variant="caption" color="softText" style={layoutStyles.fill}>
        {formatDuration(secondsLeft)}
      </Text>
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  recordingDot: {
    width: 8,
    height: 8,
    alignSelf: 'flex-end',
    borderRadius: cornerRadius.pill,
    backgroundColor: palette.weak.foreground,
  },
  meter: { height: MAX_BAR_HEIGHT },
  bar: { width: 4, borderRadius: cornerRadius.pill, backgroundColor: palette.accent.foreground },
}));
