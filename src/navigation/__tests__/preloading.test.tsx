import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../test/fakes/testDevice';
import { buildJournalEntry } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';

const IDLE_DELAY_MS = 50;
const entry = buildJournalEntry();

function scheduleIdleTask(task) {
  const timer = setTimeout(task, IDLE_DELAY_MS);
  return () => clearTimeout(timer);
}

async function renderPreloadedApp() {
  const loadChartEngine = jest.fn(() => new Promise(() => undefined));
  const device = { ...createTestDevice(), scheduleIdleTask, loadChartEngine };
  const app = await renderApp({ device, data: { journalEntries: [entry] } });
  for (let count = 0; count < 10; count += 1) await app.advanceTime(IDLE_DELAY_MS);
  return app;
}

test('the journal is rendered, hidden, before its tab is pressed', async () => {
  await renderPreloadedApp();
  expect(screen.queryByText(entry.wentWell)).toBeNull();
  expect(screen.getByText(entry.wentWell, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a preloaded tab shows what was stored after it loaded', async () => {
  const app = await renderPreloadedApp();
  await app.pressButton('Take it on');
  await app.pressButton('Mark as done');
  await app.pressButton('Go back');
  await app.openTab('Progress');
  expect(screen.getByText('Today: 15')).toBeOnTheScreen();
});

test('the chart engine loads only once a chart is on screen', async () => {
  const app = await renderPreloadedApp();
  expect(app.device.loadChartEngine).not.toHaveBeenCalled();
  await app.openTab('Progress');
  expect(app.device.loadChartEngine).toHaveBeenCalledTimes(1);
});
