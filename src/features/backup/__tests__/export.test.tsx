import { screen } from '@testing-library/react-native';

import { EXPORT_V1_TEXT } from '../../../../test/actions/backupActions';
import { createTestDevice } from '../../../../test/fakes/testDevice';
import { LEARNER_V1 } from '../../../../test/fixtures/learnerV1';
import { renderSettings } from '../../../../test/actions/renderSettings';

const EXPORT_BUTTON = /Export my data/;

function keepShareSheetOpen(app) {
  return jest
    .spyOn(app.device.files, 'shareJsonFile')
    .mockReturnValue(new Promise(() => undefined));
}

test('one dated file with every record goes to the share sheet', async () => {
  const device = createTestDevice({ time: '2027-01-07T10:30' });
  const app = await renderSettings({ data: LEARNER_V1, device });
  await app.pressButton(EXPORT_BUTTON);
  const [{ fileName, json }] = device.files.sharedFiles;
  expect(fileName).toBe('thaw-export-2027-01-07.json');
  expect(JSON.parse(json)).toEqual(JSON.parse(EXPORT_V1_TEXT));
});

test('Settings says that the file is not encrypted', async () => {
  await renderSettings();
  expect(screen.getByText(/not encrypted/)).toBeOnTheScreen();
});

test('Settings shows the date of the last export', async () => {
  const app = await renderSettings();
  expect(screen.getByText('No export yet')).toBeOnTheScreen();
  await app.pressButton(EXPORT_BUTTON);
  expect(screen.getByText('Last export: 8 January 2027')).toBeOnTheScreen();
});

test('progress is shown until the share sheet closes', async () => {
  const app = await renderSettings();
  keepShareSheetOpen(app);
  await app.pressButton(EXPORT_BUTTON);
  expect(screen.getByRole('progressbar', { name: 'Making your file' })).toBeOnTheScreen();
});

test('a double tap opens one share sheet', async () => {
  const app = await renderSettings();
  const shareJsonFile = keepShareSheetOpen(app);
  await app.pressButton(EXPORT_BUTTON);
  await app.pressButton(EXPORT_BUTTON);
  expect(shareJsonFile).toHaveBeenCalledTimes(1);
});

test.each([
  ['read', (app) => app.database.failNextRead()],
  ['share', (app) => app.device.files.failNextOperation('share')],
])('a failed %s counts as no export until the retry', async (_description, injectFault) => {
  const app = await renderSettings();
  injectFault(app);
  await app.pressButton(EXPORT_BUTTON);
  expect(screen.getByText('No export yet')).toBeOnTheScreen();
  await app.pressButton('Retry');
  expect(app.device.files.sharedFiles).toHaveLength(1);
});

test('retrying a failed write of the date does not share the file again', async () => {
  const app = await renderSettings();
  app.database.failNextWrite();
  await app.pressButton(EXPORT_BUTTON);
  await app.pressButton('Retry');
  expect(screen.getByText('Last export: 8 January 2027')).toBeOnTheScreen();
  expect(app.device.files.sharedFiles).toHaveLength(1);
});

test('the temporary file is kept for its recipient until the next launch', async () => {
  const app = await renderSettings();
  await app.pressButton(EXPORT_BUTTON);
  await app.setAppState('active');
  expect(app.device.files.temporaryFileNames).toHaveLength(1);
  await app.restartApp();
  expect(app.device.files.temporaryFileNames).toEqual([]);
});
