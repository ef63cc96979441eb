import { fireEvent, screen } from '@testing-library/react-native';

const PLOT_WIDTH = 300;
const PLOT_PAGE_X = 60;

export function buildChartTouch(fraction) {
  const locationX = fraction * PLOT_WIDTH;
  return { nativeEvent: { locationX, pageX: PLOT_PAGE_X + locationX } };
}

/** Lays out the chart on screen, touches it at `fraction` of its width, and returns its plot. */
export async function touchChart(fraction) {
  const plot = screen.getByTestId('chart-plot');
  await fireEvent(plot, 'layout', { nativeEvent: { layout: { width: PLOT_WIDTH } } });
  await fireEvent(plot, 'responderGrant', buildChartTouch(fraction));
  return plot;
}
