/** Databases on disk, for tests that inspect or damage their bytes. */
import {
  copyFileSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Database } from 'node-sqlite3-wasm';

import { createTestDatabase } from './fakes/testDatabase';

const FILE_NAME = 'thaw.db';
const PAGE_SIZE = 4096;

const temporaryDirectories: string[] = [];

afterAll(() => {
  for (const directory of temporaryDirectories) rmSync(directory, { recursive: true, force: true });
});

/** A test database in a temporary directory: empty, or a copy of test/fixtures/`fixtureName`. */
export function createDiskDatabase(fixtureName?: string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'thaw-'));
  temporaryDirectories.push(directory);
  const filePath = path.join(directory, FILE_NAME);
  if (fixtureName) copyFileSync(path.join('test/fixtures', fixtureName), filePath);

  /** The bytes of the database and of each sidecar file, as latin1 strings keyed by file name. */
  function readFiles() {
    const files = readdirSync(directory, { withFileTypes: true }).filter((entry) => entry.isFile());
    return Object.fromEntries(
      files.map(({ name }) => [name, readFileSync(path.join(directory, name), 'latin1')]),
    );
  }

  /** Runs one statement on a connection of its own. The app's connection must be closed. */
  function runStatement(sql, parameters?) {
    const database = new Database(filePath);
    // This SQLite build has no shared memory, so it opens a WAL database only with this lock.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
    const rows = database.all(sql, parameters);
    database.close();
    return rows;
  }

  function overwritePage(pageNumber) {
    const bytes = readFileSync(filePath);
    writeFileSync(filePath, bytes.fill(0xff, (pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE));
  }

  return {
    ...createTestDatabase(filePath),
    directory,
    readFiles,
    runStatement,
    containsText: (text) => Object.values(readFiles()).some((bytes) => bytes.includes(text)),
    corruptHeader: () => overwritePage(1),
    corruptTable(tableName) {
      const pages = runStatement(
        'SELECT rootpage FROM sqlite_schema WHERE tbl_name = ? AND rootpage > 0',
        [tableName],
      );
      pages.forEach(({ rootpage }) => overwritePage(rootpage));
    },
    truncateFile: () => writeFileSync(filePath, readFileSync(filePath).subarray(0, 3 * PAGE_SIZE)),
    /** Copies the files as a killed app would leave them, without the checkpoint of a clean close. */
    createCrashCopy() {
      const copy = createDiskDatabase();
      for (const [name, bytes] of Object.entries(readFiles())) {
        writeFileSync(path.join(copy.directory, name), bytes, 'latin1');
      }
      return copy;
    },
  };
}
