import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { chooseFile, confirmReplacement, editExport } from '../../../../test/actions/backupActions';
import { buildJournalEntry, buildProfile } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { renderSettings } from '../../../../test/actions/renderSettings';

const RESTORED_GREETING = 'Good morning, Zoë 🙂';

async function previewFromSettings(file?) {
  const app = await renderSettings({
    data: {
      profile: buildProfile({ reminderEnabled: true, reminderTime: '22:00' }),
      journalEntries: [buildJournalEntry({ id: 'old-entry' })],
    },
  });
  await app.pressButton(/Restore from a file/);
  await chooseFile(app, file);
  return app;
}

async function previewFromOnboarding() {
  const app = await renderApp({ data: null });
  await app.pressButton('Restore from a file');
  await chooseFile(app);
  return app;
}

function listEntryIds({ database }) {
  return database.queryRows('SELECT id FROM journal_entries ORDER BY id').map(({ id }) => id);
}

test('the preview compares the file with the data that it would replace', async () => {
  await previewFromSettings();
  expect(screen.getByText('Made on 7 January 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reflections: 1 on this phone, 2 in the file')).toBeOnTheScreen();
  expect(screen.getByLabelText('XP: 0 on this phone, 71 in the file')).toBeOnTheScreen();
});

test('cancelling the confirmation changes nothing', async () => {
  const app = await previewFromSettings();
  await app.pressButton('Restore this file');
  await app.pressButton('Cancel');
  expect(listEntryIds(app)).toEqual(['old-entry']);
});

test('confirming replaces the records', async () => {
  const app = await previewFromSettings();
  await confirmReplacement(app);
  expect(listEntryIds(app)).toEqual(['entry-1', 'entry-2']);
});

test('a restore from onboarding opens Home with the restored progress', async () => {
  const app = await previewFromOnboarding();
  await app.pressButton('Restore this file');
  expect(screen.getByText(RESTORED_GREETING)).toBeOnTheScreen();
  expect(screen.getByText('71 / 200 XP')).toBeOnTheScreen();
  expect(screen.getByLabelText('Streak: 4 days')).toBeOnTheScreen();
});

test('the restored file counts as the last export', async () => {
  const app = await previewFromOnboarding();
  await app.pressButton('Restore this file');
  await app.pressButton('Settings');
  expect(screen.getByText('Last export: 7 January 2027')).toBeOnTheScreen();
});

test('a write that fails late keeps the old records until the retry', async () => {
  const app = await previewFromSettings();
  app.database.failNextStatement((sql) => sql.startsWith('INSERT INTO xp_events'));
  await confirmReplacement(app);
  expect(listEntryIds(app)).toEqual(['old-entry']);
  await app.pressButton('Retry');
  expect(listEntryIds(app)).toEqual(['entry-1', 'entry-2']);
});

test('the back button does not leave a running restore', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const app = await previewFromSettings();
  jest
    .spyOn(app.device.reminders, 'requestPermission')
    .mockReturnValue(new Promise(() => undefined));
  await confirmReplacement(app);
  const [, pressBack] = addBackListener.mock.lastCall;
  await act(async () => pressBack());
  expect(screen.getByText('Thaw is still restoring your data.')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Restoring' })).toBeOnTheScreen();
});

describe('the reminder', () => {
  test("becomes the restored profile's", async () => {
    const app = await previewFromSettings();
    await confirmReplacement(app);
    expect(app.device.reminders.scheduledTime).toBe('18:30');
  });

  test('is cancelled when the restored profile has none', async () => {
    const text = editExport(({ data }) => Object.assign(data.profile, { reminderEnabled: false }));
    const app = await previewFromSettings({ text });
    await confirmReplacement(app);
    expect(app.device.reminders.scheduledTime).toBeNull();
  });

  test('is scheduled on a new phone after asking for permission', async () => {
    const app = await previewFromOnboarding();
    app.device.reminders.requirePrompt();
    await app.pressButton('Restore this file');
    expect(app.device.reminders.scheduledTime).toBe('18:30');
  });

  test('is reported as off when permission is refused', async () => {
    const app = await previewFromOnboarding();
    app.device.reminders.setPermission(false);
    await app.pressButton('Restore this file');
    expect(screen.getByText(/Your data is restored. The reminder is off/)).toBeOnTheScreen();
  });

  test('is scheduled on the next foreground if scheduling fails', async () => {
    const app = await previewFromSettings();
    app.device.reminders.failNextSchedule();
    await confirmReplacement(app);
    expect(app.device.reminders.scheduledTime).toBeNull();
    await app.setAppState('active');
    expect(app.device.reminders.scheduledTime).toBe('18:30');
  });
});
