import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../../test/fakes/testDevice';
import { buildChartTouch, touchChart } from '../../../../test/actions/touchChart';
import { DeviceContext } from '../../../device/deviceContext';
import { ChartFrame } from '../components/ChartFrame';
import { listSegments } from '../lib/geometry';

const mockEvaluateSkia = jest.fn();
jest.mock('@shopify/react-native-skia', () => mockEvaluateSkia());

const CHART = {
  kind: 'line',
  ticks: [1, 3, 5],
  summary: 'Four weeks',
  points: [
    { value: 2, description: 'First: 2', axisLabel: '7 Dec' },
    { value: null, description: 'Second: nothing' },
    { value: 3, description: 'Third: 3' },
    { value: 5, description: 'Fourth: 5', axisLabel: '28 Dec' },
  ],
};

const Stack = createNativeStackNavigator();

function renderChart(deviceOverrides = {}) {
  jest.useFakeTimers();
  return render(
    <DeviceContext value={{ ...createTestDevice(), ...deviceOverrides }}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Chart">{() => <ChartFrame chart={CHART} />}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </DeviceContext>,
  );
}

function runTimers() {
  return act(() => jest.runAllTimersAsync());
}

async function renderWithFailedEngine() {
  await renderChart({ loadChartEngine: () => Promise.reject(new Error('Engine unavailable')) });
  await runTimers();
}

test('the summary is the name of the figure', async () => {
  await renderChart();
  expect(screen.getByRole('figure', { name: CHART.summary })).toBeOnTheScreen();
});

test.each(['1', '3', '5', '7 Dec', '28 Dec'])(
  'the axis label %s has a capped text scale',
  async (label) => {
    await renderChart();
    expect(screen.getByText(label, { includeHiddenElements: true })).toHaveProp(
      'maxFontSizeMultiplier',
    );
  },
);

test('a point without a value splits the line', () => {
  const xValues = listSegments(CHART, 400).map((segment) => segment.map(({ x }) => x));
  expect(xValues).toEqual([[50], [250, 350]]);
});

describe('touch', () => {
  test('shows the value of the touched point', async () => {
    await renderChart();
    await touchChart(0.6);
    expect(screen.getByText('Third: 3')).toBeOnTheScreen();
  });

  test('dragged beyond the edge shows the last point', async () => {
    await renderChart();
    await fireEvent(await touchChart(0.1), 'responderMove', buildChartTouch(1.2));
    expect(screen.getByText('Fourth: 5')).toBeOnTheScreen();
  });

  test('taken over by a scroll hides the value', async () => {
    await renderChart();
    await fireEvent(await touchChart(0.1), 'responderTerminate');
    expect(screen.queryByText('First: 2')).toBeNull();
  });
});

describe('chart engine', () => {
  test('is not requested in the task that renders the chart', async () => {
    const loadChartEngine = jest.fn();
    await renderChart({ loadChartEngine });
    expect(loadChartEngine).not.toHaveBeenCalled();
  });

  test('must load before Skia is evaluated', async () => {
    await renderChart();
    await touchChart(0.5);
    await runTimers();
    expect(mockEvaluateSkia).not.toHaveBeenCalled();
  });

  test('failing to load is explained', async () => {
    await renderWithFailedEngine();
    expect(screen.getByText(/Couldn't draw the chart/)).toBeOnTheScreen();
  });

  test('failing to load leaves the values readable by touch', async () => {
    await renderWithFailedEngine();
    await touchChart(0.1);
    expect(screen.getByText('First: 2')).toBeOnTheScreen();
  });
});
