/** Runs a write on a database file: once without a fault, then once for each SQL statement. */
import { createTestStore } from '../../../test/createTestStore';
import { createDiskDatabase } from '../../../test/databaseFiles';
import { createTestDevice } from '../../../test/fakes/testDevice';
import type { Thunk } from '../createStore';
import { syncReminder } from '../thunks/reminder';
import { refreshToday } from '../thunks/today';
import { LEARNER } from './atomicityFixtures';
import { readCommittedRows } from './atomicityRows';

export interface WriteCase {
  thunk: (...args: never[]) => Thunk<unknown>;
  args?: unknown[];
  /** The initial records. Defaults to `LEARNER`; null is a fresh install. */
  data?: object | null;
  /** Runs after the launch and before the write. */
  setUp?(app: Awaited<ReturnType<typeof createTestStore>>): unknown;
}

/** Ids are sequential, so that every run of a case stores the same attempt id. */
async function launchApp({ data = LEARNER, setUp }: WriteCase) {
  let idCount = 0;
  const device = { ...createTestDevice(), createId: () => `id-${(idCount += 1)}` };
  const app = await createTestStore({ data, device, database: createDiskDatabase() });
  await app.store.dispatch(syncReminder());
  await setUp?.(app);
  return app;
}

function dispatchWrite({ store }, { thunk, args = [] }: WriteCase) {
  return store.dispatch(thunk(...args));
}

async function takeSnapshot({ store, database, device }) {
  return {
    rows: await readCommittedRows(database),
    state: store.getState(),
    scheduledTime: device.reminders.scheduledTime,
  };
}

/** The steps that the app repeats at every launch and on every return to the foreground. */
async function syncWithDevice({ store }) {
  await store.dispatch(refreshToday());
  await store.dispatch(syncReminder());
}

/** Launches a second app on a copy of the files, as after a kill, and resolves to its rows. */
async function readRowsAfterRelaunch({ database, device }) {
  const relaunchDevice = { ...createTestDevice(), clock: device.clock };
  relaunchDevice.reminders.setPermission(await device.reminders.hasPermission());
  const app = await createTestStore({
    data: null,
    device: relaunchDevice,
    database: database.createCrashCopy(),
  });
  await syncWithDevice(app);
  await app.repository.closeConnection();
  return readCommittedRows(app.database);
}

export async function runWithoutFault(writeCase: WriteCase) {
  const app = await launchApp(writeCase);
  const before = await takeSnapshot(app);
  const startIndex = app.database.executedStatements.length;
  await dispatchWrite(app, writeCase);
  const statements = app.database.executedStatements.slice(startIndex);
  const after = await takeSnapshot(app);
  await app.repository.closeConnection();
  return { before, after, statements };
}

/** Fails the write's statement at `failingIndex`, then calls `recover` with the same app. */
async function runTrial(writeCase: WriteCase, failingIndex: number, recover) {
  const app = await launchApp(writeCase);
  const { executedStatements, failNextStatement } = app.database;
  const startIndex = executedStatements.length;
  failNextStatement(() => executedStatements.length - 1 === startIndex + failingIndex);

  const emittedStates = [];
  const unsubscribe = app.store.subscribe(() => emittedStates.push(app.store.getState()));
  const [{ status }] = await Promise.allSettled([dispatchWrite(app, writeCase)]);
  unsubscribe();
  const failedSql = executedStatements[startIndex + failingIndex];
  if (!failedSql) throw new Error(`The write ended before failingIndex ${failingIndex}`);

  const afterFailure = await takeSnapshot(app);
  const rowsAfterRelaunch = await readRowsAfterRelaunch(app);
  await recover(app);
  const afterRecovery = await takeSnapshot(app);
  await app.repository.closeConnection();
  return {
    label: `statement ${failingIndex}: ${failedSql}`,
    isRejected: status === 'rejected',
    emittedStates,
    afterFailure,
    rowsAfterRelaunch,
    afterRecovery,
  };
}

/**
 * `transactionTrials` fail a statement up to and including the first COMMIT, and then retry the
 * write. `followUpTrials` fail a later one, such as the daily pick, and then sync with the device.
 */
export async function runFaultMatrix(writeCase: WriteCase) {
  const { before, after, statements } = await runWithoutFault(writeCase);
  const retryWrite = (app) => dispatchWrite(app, writeCase);
  const transactionTrials = [];
  const followUpTrials = [];
  for (const index of statements.keys()) {
    if (index <= statements.indexOf('COMMIT')) {
      transactionTrials.push(await runTrial(writeCase, index, retryWrite));
    } else {
      followUpTrials.push(await runTrial(writeCase, index, syncWithDevice));
    }
  }
  const allTrials = [...transactionTrials, ...followUpTrials];
  return { before, after, transactionTrials, followUpTrials, allTrials };
}

/** Adds the trial's label to an assertion error. */
export function checkEachTrial(trials, checkTrial) {
  for (const trial of trials) {
    try {
      checkTrial(trial);
    } catch (error) {
      throw new Error(`Assertion failed after a fault in ${trial.label}`, { cause: error });
    }
  }
}
