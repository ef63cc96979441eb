import { screen } from '@testing-library/react-native';

import { chooseFile, confirmErase, confirmReplacement } from '../../../test/actions/backupActions';
import { createDiskDatabase } from '../../../test/databaseFiles';
import { renderApp } from '../../../test/renderApp';

const FIXTURE_GREETING = 'Good morning, Zoë 🙂';
const DAMAGED_TITLE = 'Some of your data is damaged';
const NEWER_TITLE = 'Your data is from a newer Thaw';
const GENERAL_TITLE = "Thaw couldn't open your data";

function setNewerVersion(database) {
  database.runStatement('PRAGMA user_version = 999');
}

function setNewerVersionWithoutWal(database) {
  setNewerVersion(database);
  database.runStatement('PRAGMA journal_mode = DELETE');
}

async function renderWithFault(injectFault = (database) => database.corruptHeader()) {
  const database = createDiskDatabase('database-v1.db');
  injectFault(database);
  const originalFiles = database.readFiles();
  return { ...(await renderApp({ data: null, database })), originalFiles };
}

test.each([
  ['a newer version', NEWER_TITLE, setNewerVersion],
  ['a newer version in another journal mode', NEWER_TITLE, setNewerVersionWithoutWal],
  ['a damaged header', DAMAGED_TITLE, (database) => database.corruptHeader()],
  ['a damaged profile table', DAMAGED_TITLE, (database) => database.corruptTable('profile')],
  ['a truncated file', DAMAGED_TITLE, (database) => database.truncateFile()],
  ['a lost profile row', GENERAL_TITLE, (database) => database.runStatement('DELETE FROM profile')],
  ['a failed read', GENERAL_TITLE, (database) => database.failNextRead()],
])('%s is explained and changes no byte', async (_description, expectedTitle, injectFault) => {
  const app = await renderWithFault(injectFault);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(app.database.readFiles()).toEqual(app.originalFiles);
});

test('a retry after a failed read opens Home', async () => {
  const app = await renderWithFault((database) => database.failNextRead());
  await app.pressButton('Try again');
  expect(screen.getByText(FIXTURE_GREETING)).toBeOnTheScreen();
});

test('a failed migration shows the error until a retry succeeds', async () => {
  const database = createDiskDatabase();
  database.failNextStatement((sql) => sql === 'COMMIT');
  const app = await renderApp({ data: null, database });
  expect(screen.getByText(GENERAL_TITLE)).toBeOnTheScreen();
  await app.pressButton('Try again');
  expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
});

test('starting again opens onboarding after two confirmations', async () => {
  const app = await renderWithFault();
  await app.pressButton(/Start again/);
  await confirmErase(app);
  expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
});

describe('damage that start-up does not read', () => {
  async function exportDamagedTable() {
    const app = await renderWithFault((database) => database.corruptTable('journal_drafts'));
    await app.pressButton('Settings');
    await app.pressButton(/Export my data/);
    return app;
  }

  test('is explained when a query finds it', async () => {
    await exportDamagedTable();
    expect(screen.getByText(DAMAGED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('leaves the rest of the data usable after a retry', async () => {
    const app = await exportDamagedTable();
    await app.pressButton('Try again');
    expect(screen.getByText(FIXTURE_GREETING)).toBeOnTheScreen();
  });

  test('can be erased', async () => {
    const app = await exportDamagedTable();
    await app.pressButton(/Start again/);
    await confirmErase(app);
    expect(app.database.containsText('I said hello first')).toBe(false);
  });
});

describe('restoring over a damaged database', () => {
  async function renderWithChosenFile(file?) {
    const app = await renderWithFault();
    await app.pressButton(/Restore from a file/);
    await chooseFile(app, file);
    return app;
  }

  test('changes no byte when the file is refused', async () => {
    const app = await renderWithChosenFile({ text: '{"app": "thaw"' });
    expect(screen.getByText('This file is incomplete or damaged')).toBeOnTheScreen();
    expect(app.database.readFiles()).toEqual(app.originalFiles);
  });

  test('changes no byte before the confirmation', async () => {
    const app = await renderWithChosenFile();
    await app.pressButton('Restore this file');
    expect(app.database.readFiles()).toEqual(app.originalFiles);
  });

  test('opens Home with the restored profile and its reminder', async () => {
    const app = await renderWithChosenFile();
    await confirmReplacement(app);
    expect(screen.getByText(FIXTURE_GREETING)).toBeOnTheScreen();
    expect(app.device.reminders.scheduledTime).toBe('18:30');
  });

  test('can be retried after a failed write', async () => {
    const app = await renderWithChosenFile();
    app.database.failNextWrite();
    await confirmReplacement(app);
    await app.pressButton('Retry');
    expect(screen.getByText(FIXTURE_GREETING)).toBeOnTheScreen();
  });

  test('leads to onboarding when it is abandoned after a failed write', async () => {
    const app = await renderWithChosenFile();
    app.database.failNextWrite();
    await confirmReplacement(app);
    await app.pressButton('Go back');
    expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  });
});
