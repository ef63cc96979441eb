export interface ChartPoint {
  /** Null leaves a gap. */
  value: number | null;
  /** Shown while the point is selected. */
  description: string;
  /** Shown on the horizontal axis. */
  axisLabel?: string;
}

export interface ChartData {
  /** A bar chart highlights its last bar. */
  kind: 'bar' | 'line';
  /** Evenly spaced from left to right. */
  points: ChartPoint[];
  /** The values on the vertical axis. The lowest and the highest bound the plot. */
  ticks: number[];
  /** Read by screen readers in place of the drawing. */
  summary: string;
}
