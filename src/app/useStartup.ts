import { useEffect, useState } from 'react';

import type { Device } from '../device/types';
import type { DatabaseFile } from '../storage/connection';
import type { Repository } from '../storage/repository';
import { openSqliteRepository } from '../storage/sqliteRepository';
import { createStore, type Store } from '../store/createStore';
import { loadLearner } from '../store/thunks/learner';
import { loadFonts } from './fonts';

/** The splash screen covers 'loading', but not 'retrying'. No connection is open in 'failed'. */
type Startup =
  | { status: 'loading' | 'retrying' }
  | { status: 'ready'; store: Store; repository: Repository }
  | { status: 'failed'; error: unknown };

/** Never rejects. Calls `onLateFailure` if a query finds damage after the store has loaded. */
async function openStore(
  device: Device,
  databaseFile: DatabaseFile,
  onLateFailure: (failure: Startup) => void,
): Promise<Startup> {
  let repository: Repository | undefined;
  let isLoaded = false;

  async function closeAfterError(error: unknown): Promise<Startup> {
    await Promise.allSettled([repository?.closeConnection()]);
    return { status: 'failed', error };
  }

  function handleCorruption(error: unknown) {
    if (isLoaded) void closeAfterError(error).then(onLateFailure);
  }

  try {
    repository = await openSqliteRepository(databaseFile, { onCorruption: handleCorruption });
    const store = createStore({ repository, device });
    await store.dispatch(loadLearner());
    isLoaded = true;
    return { status: 'ready', store, repository };
  } catch (error) {
    return closeAfterError(error);
  }
}

/** Loads the fonts and the learner's data in parallel, and closes the database on unmount. */
export function useStartup(device: Device, databaseFile: DatabaseFile) {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const pendingStartup = openStore(device, databaseFile, setStartup);
    // A font that fails to load falls back to the system font and must not block the learner's data.
    void Promise.allSettled([loadFonts()])
      .then(() => pendingStartup)
      .then(setStartup);
    return () => {
      void pendingStartup.then(async (result) => {
        if (result.status === 'ready') await result.repository.closeConnection();
      });
    };
  }, [device, databaseFile, attemptCount]);

  function retryStartup() {
    setStartup({ status: 'retrying' });
    setAttemptCount((count) => count + 1);
  }

  return { startup, retryStartup };
}
