import { View } from 'react-native';

import { cornerRadius, createStyleHook, spacing } from '../../../theme';
import type { ChartData } from '../lib/chartData';
import { getBaselineY, getSlotCentre } from '../lib/geometry';
import { ChartText } from './ChartText';

/** A point's description above the plot, with a guide line down to the axis. */
export function Tooltip({ chart, pointIndex }: { chart: ChartData; pointIndex: number }) {
  const styles = useStyles();
  const point = chart.points[pointIndex];
  if (!point) return null;

  const centre = getSlotCentre(pointIndex, chart.points.length);
  return (
    <>
      <View style={[styles.guide, { left: `${centre * 100}%`, height: getBaselineY(chart) }]} />
      {/* The spacers keep the label over the guide and inside the plot without measuring it. */}
      <View style={styles.labelRow}>
        <View style={{ flexGrow: centre }} />
        <View style={styles.label}>
          <ChartText color="onBrand">{point.description}</ChartText>
        </View>
        <View style={{ flexGrow: 1 - centre }} />
      </View>
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  guide: {
    position: 'absolute',
    top: 0,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: palette.brand.foreground,
  },
  labelRow: { position: 'absolute', left: 0, right: 0, bottom: '100%', flexDirection: 'row' },
  label: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: cornerRadius.sm,
    backgroundColor: palette.brand.foreground,
  },
}));
