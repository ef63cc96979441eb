import { screen } from '@testing-library/react-native';

import { buildJournalEntry, buildProfile } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';

const BEFORE_ENTRIES = '2026-12-31T12:00:00.000Z';
const AFTER_ENTRIES = '2027-01-02T12:00:00.000Z';

const queryPrompt = () => screen.queryByText('Keep a copy?');

async function renderJournal(entryCount, profileFields = {}) {
  const journalEntries = Array.from({ length: entryCount }, () => buildJournalEntry());
  const app = await renderApp({ data: { profile: buildProfile(profileFields), journalEntries } });
  await app.openTab('Journal');
  return app;
}

test.each([
  ['nine entries', 9, {}],
  [
    'ten exported entries',
    10,
    { lastExportAt: AFTER_ENTRIES, exportPromptDismissedAt: BEFORE_ENTRIES },
  ],
])('no export is offered for %s', async (_description, entryCount, profileFields) => {
  await renderJournal(entryCount, profileFields);
  expect(queryPrompt()).toBeNull();
});

test.each([
  ['with no export', {}],
  ['since the last export', { lastExportAt: BEFORE_ENTRIES }],
  ['since the last dismissal', { exportPromptDismissedAt: BEFORE_ENTRIES }],
])('an export is offered for ten entries %s', async (_description, profileFields) => {
  await renderJournal(10, profileFields);
  expect(queryPrompt()).toBeOnTheScreen();
});

test('exporting ends the offer', async () => {
  const app = await renderJournal(10);
  await app.pressButton('Export');
  expect(app.device.files.sharedFiles).toHaveLength(1);
  expect(queryPrompt()).toBeNull();
});

test('a dismissal survives a restart', async () => {
  const app = await renderJournal(10);
  await app.pressButton('Not now');
  await app.restartApp();
  await app.openTab('Journal');
  expect(queryPrompt()).toBeNull();
});

test('a failed dismissal can be retried', async () => {
  const app = await renderJournal(10);
  app.database.failNextWrite();
  await app.pressButton('Not now');
  await app.pressButton('Retry');
  expect(queryPrompt()).toBeNull();
});
