import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { spacing } from '../../../theme';
import { usePointSelection } from '../hooks/usePointSelection';
import type { ChartData } from '../lib/chartData';
import { PLOT_HEIGHTS } from '../lib/geometry';
import { getValueAxisWidth, PointAxis, ValueAxis } from './Axes';
import { Plot } from './Plot';
import { Tooltip } from './Tooltip';

/** The axes, the summary and the touched value. None of them needs the chart engine. */
export function ChartFrame({ chart }: { chart: ChartData }) {
  const [plotWidth, setPlotWidth] = useState(0);
  const { selectedIndex, touchHandlers } = usePointSelection(plotWidth, chart.points.length);
  const plotBounds = { height: PLOT_HEIGHTS[chart.kind], marginLeft: getValueAxisWidth(chart) };

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen can report a width of 0. Keeping the last width keeps the canvas mounted.
    if (layout.width > 0) setPlotWidth(layout.width);
  }

  return (
    <View accessible role="figure" aria-label={chart.summary} style={styles.figure}>
      <ValueAxis chart={chart} />
      <View
        {...touchHandlers}
        testID="chart-plot"
        onLayout={handleLayout}
        style={[styles.plot, plotBounds]}
      >
        {selectedIndex !== null && <Tooltip chart={chart} pointIndex={selectedIndex} />}
        <Plot chart={chart} width={plotWidth} />
      </View>
      <PointAxis chart={chart} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The top margin leaves room for the tooltip.
  figure: { marginTop: spacing.sm, userSelect: 'none' },
  // With no child as the touch target, `locationX` is relative to the plot.
  plot: { pointerEvents: 'box-only' },
});
