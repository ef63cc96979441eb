import {
  chooseFile,
  confirmErase,
  confirmReplacement,
} from '../../../../test/actions/backupActions';
import { createTestStore } from '../../../../test/createTestStore';
import { createDiskDatabase } from '../../../../test/databaseFiles';
import { LEARNER_V1 } from '../../../../test/fixtures/learnerV1';
import { buildJournalEntry } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { renderSettings } from '../../../../test/actions/renderSettings';
import { deleteLearnerData, replaceLearnerData } from '../../../storage/learnerData';

/** In lower case, so that it also matches the derived search text. */
const MARKER = 'private-marker';

/** Enough entries of varied length to split b-tree pages and use overflow pages. */
const journalEntries = Array.from({ length: 300 }, (_, index) =>
  buildJournalEntry({ who: MARKER, wentWell: MARKER.repeat(1 + ((index * 37) % 140)) }),
);

/** Puts the marker in the database file and in its write-ahead log. */
async function renderWithMarker() {
  const app = await renderSettings({ data: { journalEntries }, database: createDiskDatabase() });
  app.database.queryRows('UPDATE journal_entries SET improve = ?', [MARKER]);
  return app;
}

test('the marker is in both files beforehand', async () => {
  const { database } = await renderWithMarker();
  expect(database.readFiles()).toEqual({
    'thaw.db': expect.stringContaining(MARKER),
    'thaw.db-wal': expect.stringContaining(MARKER),
  });
});

test('Erase all leaves the marker in no file', async () => {
  const app = await renderWithMarker();
  await app.pressButton(/Erase all data/);
  await confirmErase(app);
  expect(app.database.containsText(MARKER)).toBe(false);
});

test('Erase all leaves the marker in no file when there is no space for VACUUM', async () => {
  const app = await renderWithMarker();
  app.database.failNextStatement((sql) => sql === 'VACUUM');
  await app.pressButton(/Erase all data/);
  await confirmErase(app);
  expect(app.database.containsText(MARKER)).toBe(false);
});

test('a restore leaves the marker in no file', async () => {
  const app = await renderWithMarker();
  await app.pressButton(/Restore from a file/);
  await chooseFile(app);
  await confirmReplacement(app);
  expect(app.database.containsText(MARKER)).toBe(false);
});

test.each([
  ['Erase all', deleteLearnerData],
  ['a restore', (tables) => replaceLearnerData(tables, LEARNER_V1)],
])(
  'the next launch purges the marker after %s is killed past its commit',
  async (_name, operation) => {
    const database = createDiskDatabase();
    const { repository } = await createTestStore({ data: { journalEntries }, database });
    await repository.runTransaction(operation);
    const crashCopy = database.createCrashCopy();
    expect(crashCopy.containsText(MARKER)).toBe(true);

    await renderApp({ data: null, database: crashCopy });
    expect(crashCopy.containsText(MARKER)).toBe(false);
  },
);
