import type { DatabaseFile } from '../../src/storage/connection';
import { createExpoDatabaseFile } from '../../src/storage/expoDatabaseFile';
import { openSqliteRepository } from '../../src/storage/sqliteRepository';
import { showStatusMessage } from '../statusMessage';
import { isSampleName, SAMPLE_PLANS } from './samplePlans';
import { seedSample } from './seedSample';

const LAST_FILE_KEY = 'thaw.lastDatabaseFile';

/**
 * The browser's SQLite storage holds six files, and a page that closes leaves its write-ahead log
 * behind. Opening and closing the previous database removes that log and frees its slot.
 */
async function switchToFile(fileName: string): Promise<DatabaseFile> {
  const lastFileName = localStorage.getItem(LAST_FILE_KEY);
  localStorage.setItem(LAST_FILE_KEY, fileName);
  if (lastFileName !== null && lastFileName !== fileName) {
    const repository = await openSqliteRepository(createExpoDatabaseFile(lastFileName));
    await repository.closeConnection();
  }
  return createExpoDatabaseFile(fileName);
}

/**
 * Returns the database that `?sample=` names, generating it on first use from the optional
 * `?seed=`. Without the parameter, returns the developer's own database.
 */
export async function selectDatabaseFile(): Promise<DatabaseFile> {
  const parameters = new URLSearchParams(location.search);
  const name = parameters.get('sample');
  if (name === null) return switchToFile('thaw.db');
  if (!isSampleName(name)) {
    throw new Error(
      `Unknown sample "${name}". Use one of: ${Object.keys(SAMPLE_PLANS).join(', ')}.`,
    );
  }

  const databaseFile = await switchToFile(`sample-${name}.db`);
  // The marker is outside the database, so that Erase all is not undone by the next reload.
  const markerKey = `thaw.seededSample.${name}`;
  if (localStorage.getItem(markerKey) === null) {
    showStatusMessage(`Preparing the ${name} sample…`);
    await seedSample(databaseFile, name, Number(parameters.get('seed')) || undefined);
    localStorage.setItem(markerKey, 'true');
  }
  return databaseFile;
}
