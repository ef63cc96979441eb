import { useEffect, useState } from 'react';

import type { Device } from '../device/types';
import type { DatabaseFile } from '../storage/connection';
import type { Repository } from '../storage/repository';
import { openSqliteRepository } from '../storage/sqliteRepository';
import { createStore, type Store } from '../store/createStore';
import { loadLearner } from '../store/thunks/learner';
import { loadFonts } from './fonts';

type Startup =
  | { status: 'loading' }
  | { status: 'ready'; store: Store; repository: Repository }
  | { status: 'failed'; error: unknown };

/** Never rejects. After a failure no connection is left open. */
async function openStore(device: Device, databaseFile: DatabaseFile): Promise<Startup> {
  let repository: Repository | undefined;
  try {
    repository = await openSqliteRepository(databaseFile);
    const store = createStore({ repository, device });
    await store.dispatch(loadLearner());
    return { status: 'ready', store, repository };
  } catch (error) {
    await Promise.allSettled([repository?.closeConnection()]);
    return { status: 'failed', error };
  }
}

async function runStartup(device: Device, databaseFile: DatabaseFile): Promise<Startup> {
  // A font that fails to load falls back to the system font and must not block the learner's data.
  const [startup] = await Promise.all([
    openStore(device, databaseFile),
    Promise.allSettled([loadFonts()]),
  ]);
  return startup;
}

/** Loads the fonts and the learner's data in parallel, and closes the database on unmount. */
export function useStartup(device: Device, databaseFile: DatabaseFile) {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const pendingStartup = runStartup(device, databaseFile);
    void pendingStartup.then(setStartup);
    return () => {
      void pendingStartup.then(async (result) => {
        if (result.status === 'ready') await result.repository.closeConnection();
      });
    };
  }, [device, databaseFile, attemptCount]);

  function retryStartup() {
    setStartup({ status: 'loading' });
    setAttemptCount((count) => count + 1);
  }

  return { startup, retryStartup };
}
