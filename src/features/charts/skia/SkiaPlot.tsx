/** Importing Skia needs a loaded engine, so this directory is reached only through `useSkiaPlot`. */
import { Canvas } from '@shopify/react-native-skia';

import { usePalette } from '../../../theme';
import type { ChartData } from '../lib/chartData';
import { getBaselineY, listSegments, PLOT_HEIGHTS } from '../lib/geometry';
import { Bars } from './Bars';
import { LineSegment } from './LineSegment';

export interface PlotProps {
  chart: ChartData;
  width: number;
}

export function SkiaPlot({ chart, width }: PlotProps) {
  // A canvas has its own React renderer, so its children cannot read the palette from context.
  const palette = usePalette();
  const segments = listSegments(chart, width);
  const baselineY = getBaselineY(chart);

  return (
    <Canvas colorSpace="srgb" style={{ width, height: PLOT_HEIGHTS[chart.kind] }}>
      {chart.kind === 'bar' ? (
        <Bars
          positions={segments.flat()}
          slotWidth={width / chart.points.length}
          baselineY={baselineY}
          palette={palette}
        />
      ) : (
        segments.map((positions, index) => (
          <LineSegment key={index} positions={positions} baselineY={baselineY} palette={palette} />
        ))
      )}
    </Canvas>
  );
}
