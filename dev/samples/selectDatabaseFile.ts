import type { DatabaseFile } from '../../src/storage/connection';
import { createExpoDatabaseFile } from '../../src/storage/expoDatabaseFile';
import { showStatusMessage } from '../statusMessage';
import { isSampleName, SAMPLE_PLANS } from './samplePlans';
import { seedSample } from './seedSample';

/**
 * Returns the database that `?sample=` names, generating it on first use from the optional
 * `?seed=`. Without the parameter, returns the developer's own database.
 */
export async function selectDatabaseFile(): Promise<DatabaseFile> {
  const parameters = new URLSearchParams(location.search);
  const name = parameters.get('sample');
  if (name === null) return createExpoDatabaseFile();
  if (!isSampleName(name)) {
    throw new Error(
      `Unknown sample "${name}". Use one of: ${Object.keys(SAMPLE_PLANS).join(', ')}.`,
    );
  }

  const databaseFile = createExpoDatabaseFile(`sample-${name}.db`);
  // The marker is outside the database, so that Erase all is not undone by the next reload.
  const markerKey = `thaw.seededSample.${name}`;
  if (localStorage.getItem(markerKey) === null) {
    showStatusMessage(`Preparing the ${name} sample…`);
    await seedSample(databaseFile, name, Number(parameters.get('seed')) || undefined);
    localStorage.setItem(markerKey, 'true');
  }
  return databaseFile;
}
