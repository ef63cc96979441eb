import { createDiskDatabase } from '../../../test/databaseFiles';
import { LEARNER_V1 } from '../../../test/fixtures/learnerV1';
import { readLearnerData } from '../learnerData';
import { MIGRATIONS, NewerDatabaseError } from '../migrations';
import { openSqliteRepository } from '../sqliteRepository';

const ADD_COLUMN = "ALTER TABLE journal_entries ADD COLUMN place TEXT NOT NULL DEFAULT 'unknown'";
const DELETE_THEN_FAIL = 'DELETE FROM journal_entries; DROP TABLE missing_table';

async function migrateAndClose(database, extraMigrations = []) {
  const migrations = [...MIGRATIONS, ...extraMigrations];
  const repository = await openSqliteRepository(database, { migrations });
  await repository.closeConnection();
}

async function createCurrentDatabase() {
  const database = createDiskDatabase('database-v1.db');
  await migrateAndClose(database);
  return database;
}

function getVersion(database) {
  return database.runStatement('PRAGMA user_version')[0].user_version;
}

test('the version 1 database opens with every record', async () => {
  const repository = await openSqliteRepository(createDiskDatabase('database-v1.db'));
  expect(await repository.runQuery(readLearnerData)).toEqual(LEARNER_V1);
});

test('the version 1 database has rows in every table', () => {
  const database = createDiskDatabase('database-v1.db');
  const emptyTables = database
    .runStatement("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .filter(({ name }) => database.runStatement(`SELECT 1 FROM ${name}`).length === 0);
  expect(emptyTables).toEqual([]);
});

test('a new database gets the latest version', async () => {
  const database = createDiskDatabase();
  await migrateAndClose(database);
  expect(getVersion(database)).toBe(MIGRATIONS.length);
});

test('a new database uses a write-ahead log', async () => {
  const database = createDiskDatabase();
  await migrateAndClose(database);
  expect(database.runStatement('PRAGMA journal_mode')).toEqual([{ journal_mode: 'wal' }]);
});

test('a pending migration is applied to existing rows, once', async () => {
  const database = await createCurrentDatabase();
  await migrateAndClose(database, [ADD_COLUMN]);
  await migrateAndClose(database, [ADD_COLUMN]);
  expect(database.runStatement('SELECT id, place FROM journal_entries')).toEqual([
    { id: 'entry-1', place: 'unknown' },
    { id: 'entry-2', place: 'unknown' },
  ]);
});

test('a migration that fails part-way changes no byte', async () => {
  const database = await createCurrentDatabase();
  const originalFiles = database.readFiles();
  await expect(migrateAndClose(database, [DELETE_THEN_FAIL])).rejects.toThrow('missing_table');
  expect(database.readFiles()).toEqual(originalFiles);
});

test('the migrations before a failed one stay applied', async () => {
  const database = await createCurrentDatabase();
  await expect(migrateAndClose(database, [ADD_COLUMN, DELETE_THEN_FAIL])).rejects.toThrow(
    'missing_table',
  );
  expect(getVersion(database)).toBe(MIGRATIONS.length + 1);
});

test('a newer database keeps the commits in its write-ahead log when it is refused', async () => {
  const database = await createCurrentDatabase();
  await openSqliteRepository(database, { migrations: [...MIGRATIONS, ADD_COLUMN] });
  const crashCopy = database.createCrashCopy();
  await expect(openSqliteRepository(crashCopy)).rejects.toThrow(NewerDatabaseError);
  expect(crashCopy.runStatement('SELECT place FROM journal_entries')).toHaveLength(2);
});
