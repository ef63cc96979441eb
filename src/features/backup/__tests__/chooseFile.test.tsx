import { screen } from '@testing-library/react-native';

import { chooseFile, editExport, EXPORT_V1_TEXT } from '../../../../test/actions/backupActions';
import { renderSettings } from '../../../../test/actions/renderSettings';

const COMFORT_NINE_FILE = {
  text: editExport(({ data }) => Object.assign(data.journalEntries[1], { comfort: 9 })),
};
const OVERSIZED_FILE = { text: EXPORT_V1_TEXT, sizeInBytes: 100_000_001 };

async function renderRestore() {
  const app = await renderSettings();
  await app.pressButton(/Restore from a file/);
  return app;
}

test('an entry with comfort 9 is refused by name', async () => {
  const app = await renderRestore();
  await chooseFile(app, COMFORT_NINE_FILE);
  expect(
    screen.getByText(/^Reflection 2 \(7 January 2027\): the comfort rating/),
  ).toBeOnTheScreen();
});

test('a refused file runs no SQL', async () => {
  const app = await renderRestore();
  const statementCount = app.database.executedStatements.length;
  await chooseFile(app, COMFORT_NINE_FILE);
  expect(app.database.executedStatements).toHaveLength(statementCount);
});

test('a file over 100 MB is refused without being read', async () => {
  const app = await renderRestore();
  await chooseFile(app, OVERSIZED_FILE);
  expect(screen.getByText('This file is too large')).toBeOnTheScreen();
  expect(app.device.files.readCount).toBe(0);
});

test('another file can be chosen after one that cannot be read', async () => {
  const app = await renderRestore();
  app.device.files.failNextOperation('read');
  await chooseFile(app);
  expect(screen.getByText("Thaw couldn't read this file")).toBeOnTheScreen();
  await chooseFile(app);
  expect(screen.getByRole('button', { name: 'Restore this file' })).toBeOnTheScreen();
});

test('the file name is neither checked nor shown', async () => {
  const app = await renderRestore();
  await chooseFile(app, { text: EXPORT_V1_TEXT, name: 'msf%3A1000000042' });
  expect(screen.getByRole('button', { name: 'Restore this file' })).toBeOnTheScreen();
  expect(screen.queryByText(/msf/)).toBeNull();
});

test('cancelling the picker keeps the previewed file', async () => {
  const app = await renderRestore();
  await chooseFile(app);
  await chooseFile(app, null);
  expect(screen.getByText('Made on 7 January 2027')).toBeOnTheScreen();
});

test('a picker that fails to open can be retried', async () => {
  const app = await renderRestore();
  app.device.files.failNextOperation('pick');
  await chooseFile(app);
  await app.pressButton('Retry');
  expect(screen.getByText('Made on 7 January 2027')).toBeOnTheScreen();
});

test.each([
  ['valid', { text: EXPORT_V1_TEXT }],
  ['invalid', COMFORT_NINE_FILE],
  ['oversized', OVERSIZED_FILE],
])("the picker's copy is released when the file is %s", async (_description, file) => {
  const app = await renderRestore();
  await chooseFile(app, file);
  expect(app.device.files.releaseCount).toBe(1);
});
