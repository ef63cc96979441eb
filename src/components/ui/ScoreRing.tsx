import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '../../theme';
import { Text } from './Text';

const SIZE = 116;
const CENTRE = SIZE / 2;
const STROKE_WIDTH = 10;
const RADIUS = CENTRE - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTRE, cy: CENTRE, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** The largest text scale at which both lines fit inside the ring. */
const MAX_TEXT_SCALE = 1.3;

export function ScoreRing({ score, maxScore }: { score: number; maxScore: number }) {
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={`Score: ${score} of ${maxScore}`} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.graphic}>
        <Circle {...CIRCLE} stroke={palette.line} />
        {score > 0 && (
          <Circle
            {...CIRCLE}
            stroke={palette.brand.foreground}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * score) / maxScore, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <Text variant="display" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {score}
      </Text>
      <Text
        variant="caption"
        color="softText"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={styles.caption}
      >
        of {maxScore}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  graphic: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  caption: { marginTop: -4 },
});
