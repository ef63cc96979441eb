/** Plot coordinates, shared by the axes, the touch handling and the drawing. */
import type { ChartData } from './chartData';

export const PLOT_HEIGHTS: Record<ChartData['kind'], number> = { bar: 104, line: 132 };

/** Space above the highest tick and below the lowest, so that a marker there is not clipped. */
const PLOT_INSET = 7;

export interface Position {
  x: number;
  y: number;
}

/** Each point has an equal slot of the plot's width. Returns the slot's centre, from 0 to 1. */
export function getSlotCentre(index: number, pointCount: number): number {
  return (index + 0.5) / pointCount;
}

/** The slot that contains `x`, or the nearest slot when `x` is outside the plot. */
export function getSlotIndex(x: number, plotWidth: number, pointCount: number): number {
  const index = Math.floor((x / plotWidth) * pointCount);
  return Math.min(Math.max(index, 0), pointCount - 1);
}

export function getValueY({ kind, ticks }: ChartData, value: number): number {
  const minValue = Math.min(...ticks);
  const fraction = (value - minValue) / (Math.max(...ticks) - minValue);
  return PLOT_INSET + (1 - fraction) * (PLOT_HEIGHTS[kind] - 2 * PLOT_INSET);
}

export function getBaselineY({ kind }: ChartData): number {
  return PLOT_HEIGHTS[kind] - PLOT_INSET;
}

/** The positions of the points, grouped into runs without a gap. */
export function listSegments(chart: ChartData, plotWidth: number): Position[][] {
  const segments: Position[][] = [[]];
  chart.points.forEach(({ value }, index) => {
    if (value === null) {
      segments.push([]);
    } else {
      const x = getSlotCentre(index, chart.points.length) * plotWidth;
      segments.at(-1)?.push({ x, y: getValueY(chart, value) });
    }
  });
  return segments.filter((segment) => segment.length > 0);
}
