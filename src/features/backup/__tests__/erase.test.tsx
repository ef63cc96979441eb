import { screen } from '@testing-library/react-native';

import { confirmErase } from '../../../../test/actions/backupActions';
import { LEARNER_V1 } from '../../../../test/fixtures/learnerV1';
import { renderSettings } from '../../../../test/actions/renderSettings';

async function renderEraseSheet() {
  const app = await renderSettings({ data: LEARNER_V1 });
  await app.pressButton(/Export my data/);
  await app.pressButton(/Erase all data/);
  return app;
}

function listPopulatedTables({ database }) {
  return database
    .queryRows("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .map(({ name }) => name)
    .filter((name) => database.queryRows(`SELECT 1 FROM ${name}`).length > 0);
}

test('every table is emptied', async () => {
  const app = await renderEraseSheet();
  await confirmErase(app);
  expect(listPopulatedTables(app)).toEqual([]);
});

test('onboarding again leads to Home with no XP', async () => {
  const app = await renderEraseSheet();
  await confirmErase(app);
  for (const label of ['Skip', 'Continue', 'Continue', 'Get started']) await app.pressButton(label);
  expect(screen.getByText('0 / 50 XP')).toBeOnTheScreen();
});

test('the reminder is cancelled', async () => {
  const app = await renderEraseSheet();
  await confirmErase(app);
  expect(app.device.reminders.scheduledTime).toBeNull();
});

test('export files are deleted', async () => {
  const app = await renderEraseSheet();
  await confirmErase(app);
  expect(app.device.files.temporaryFileNames).toEqual([]);
});

test('a double tap on the first confirmation does not pass the second', async () => {
  const app = await renderEraseSheet();
  await app.advanceTime(1000);
  await app.pressButton('Yes, continue');
  await app.advanceTime(200);
  await app.pressButton('Erase everything');
  expect(listPopulatedTables(app)).toContain('journal_entries');
});

test('cancelling at the second confirmation starts the next attempt at the first', async () => {
  const app = await renderEraseSheet();
  await app.advanceTime(1000);
  await app.pressButton('Yes, continue');
  await app.pressButton('Keep my data');
  await app.pressButton(/Erase all data/);
  expect(screen.getByText('Erase all data?')).toBeOnTheScreen();
});

test('a failed commit keeps every record and the reminder until the retry', async () => {
  const app = await renderEraseSheet();
  const populatedTables = listPopulatedTables(app);
  app.database.failNextStatement((sql) => sql === 'COMMIT');
  await confirmErase(app);
  expect(listPopulatedTables(app)).toEqual(populatedTables);
  expect(app.device.reminders.scheduledTime).toBe('18:30');
  await app.pressButton('Retry');
  expect(listPopulatedTables(app)).toEqual([]);
});

describe('when every clean-up step fails after the commit', () => {
  async function eraseWithFailedCleanup() {
    const app = await renderEraseSheet();
    app.database.failNextStatement((sql) => sql === 'VACUUM');
    app.device.reminders.failNextCancel();
    app.device.files.failNextOperation('delete');
    await confirmErase(app);
    return app;
  }

  test('onboarding is still shown', async () => {
    await eraseWithFailedCleanup();
    expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  });

  test('the next launch completes the clean-up', async () => {
    const app = await eraseWithFailedCleanup();
    await app.restartApp();
    expect(app.device.reminders.scheduledTime).toBeNull();
    expect(app.device.files.temporaryFileNames).toEqual([]);
  });
});
