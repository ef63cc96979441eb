import { memo } from 'react';

import { Column, ErrorBoundary } from '../../../components/ui';
import { layoutStyles, usePalette } from '../../../theme';
import { useSkiaPlot } from '../hooks/useSkiaPlot';
import type { PlotProps } from '../skia/SkiaPlot';
import { ChartText } from './ChartText';

function PlotError() {
  const palette = usePalette();
  return (
    <Column justify="center" style={layoutStyles.fill}>
      <ChartText align="center" style={{ backgroundColor: palette.card }}>
        Couldn't draw the chart. Touch it to read each value.
      </ChartText>
    </Column>
  );
}

/** The bars or the line. Memoised, so that selecting a point does not redraw the canvas. */
export const Plot = memo(function Plot({ chart, width }: PlotProps) {
  const plot = useSkiaPlot();
  if (plot.status === 'failed') return <PlotError />;
  if (plot.status !== 'ready' || width === 0) return null;
  return (
    // A canvas throws on mount when it cannot get a graphics context.
    <ErrorBoundary renderFallback={() => <PlotError />}>
      <plot.SkiaPlot chart={chart} width={width} />
    </ErrorBoundary>
  );
});
