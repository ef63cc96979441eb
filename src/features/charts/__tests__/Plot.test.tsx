import { render, screen } from '@testing-library/react-native';

import { Plot } from '../components/Plot';

jest.mock('../hooks/useSkiaPlot', () => ({
  useSkiaPlot: () => ({
    status: 'ready',
    SkiaPlot() {
      throw new Error('Could not create a graphics context');
    },
  }),
}));

test('a canvas that throws is replaced by a message', async () => {
  await render(
    <Plot chart={{ kind: 'bar', points: [], ticks: [0, 1], summary: '' }} width={300} />,
  );
  expect(screen.getByText(/Couldn't draw the chart/)).toBeOnTheScreen();
  // React logs every error that a boundary catches.
  jest.mocked(console.error).mockClear();
});
