import { StyleSheet, View, type TextStyle } from 'react-native';

import { Row } from '../../../components/ui';
import { createStyleHook, spacing } from '../../../theme';
import type { ChartData } from '../lib/chartData';
import { getSlotCentre, getValueY } from '../lib/geometry';
import { ChartText, MAX_LINE_HEIGHT } from './ChartText';

/** Both widths allow for the largest text scale. */
const DIGIT_WIDTH = 10;
const POINT_LABEL_WIDTH = 56;
/** With more points than this, a label centred on an outer point would overhang the plot. */
const MAX_CENTRED_POINT_COUNT = 12;

/** The space that `ValueAxis` needs to the left of the plot. */
export function getValueAxisWidth({ ticks }: ChartData): number {
  return String(Math.max(...ticks)).length * DIGIT_WIDTH + spacing.xs;
}

/** A label and a grid line for each tick. It fills its parent and lies behind the plot. */
export function ValueAxis({ chart }: { chart: ChartData }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {chart.ticks.map((tick) => (
        <Row key={tick} gap="none" style={[styles.tick, { top: getValueY(chart, tick) }]}>
          <ChartText style={{ width: getValueAxisWidth(chart) }}>{tick}</ChartText>
          <View style={styles.gridLine} />
        </Row>
      ))}
    </View>
  );
}

function getPointLabelStyle(index: number, pointCount: number): TextStyle {
  if (pointCount > MAX_CENTRED_POINT_COUNT) {
    if (index === 0) return { left: 0 };
    if (index === pointCount - 1) return { right: 0 };
  }
  return {
    left: `${getSlotCentre(index, pointCount) * 100}%`,
    width: POINT_LABEL_WIDTH,
    marginLeft: -POINT_LABEL_WIDTH / 2,
    textAlign: 'center',
  };
}

export function PointAxis({ chart }: { chart: ChartData }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.pointAxis, { marginLeft: getValueAxisWidth(chart) }]}>
      {chart.points.map(
        ({ axisLabel }, index) =>
          axisLabel !== undefined && (
            <ChartText
              key={index}
              style={[styles.pointLabel, getPointLabelStyle(index, chart.points.length)]}
            >
              {axisLabel}
            </ChartText>
          ),
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  tick: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: MAX_LINE_HEIGHT,
    marginTop: -MAX_LINE_HEIGHT / 2,
  },
  gridLine: { flex: 1, height: 1, backgroundColor: palette.line },
  pointAxis: { minHeight: MAX_LINE_HEIGHT },
  pointLabel: { position: 'absolute', bottom: 0 },
}));
