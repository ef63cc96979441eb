import type { Tables } from '../../storage/tables';
import type { LocalDate } from '../../types/time';
import { deriveProgress } from '../achievements';
import type { Thunk } from '../createStore';
import { learnerLoaded } from '../rootReducer';
import { clockRead } from '../slices/todaySlice';
import { loadTodayChallenge } from './today';

async function readLearnerState(tables: Tables, today: LocalDate) {
  const [profile, totals] = await Promise.all([
    tables.profile.findProfile(),
    tables.progressReports.getTotals(today),
  ]);
  // Both rows are inserted and deleted together, so this is damage and not a fresh install.
  if (!profile && (await tables.milestones.listAll()).length > 0) {
    throw new Error('The database has a milestones row but no profile row');
  }
  return { profile, progress: deriveProgress(totals, today) };
}

/** Replaces the store's contents with the profile, the totals and today's challenge. */
export function loadLearner(): Thunk {
  return async (dispatch, _getState, { repository, device }) => {
    const now = device.clock.getNow();
    const state = await repository.runQuery((tables) => readLearnerState(tables, now.localDate));
    dispatch(clockRead(now));
    dispatch(learnerLoaded(state));
    await dispatch(loadTodayChallenge());
  };
}

/**
 * Runs `replaceRecords` in one transaction, purges the old records, resets the store and cancels
 * the reminder. Rejects only if nothing was committed: the next launch repeats a failed clean-up.
 */
export function replaceLearner(replaceRecords: (tables: Tables) => Promise<void>): Thunk {
  return async (dispatch, getState, { repository, device }) => {
    const now = device.clock.getNow();
    const state = await repository.runTransaction(async (tables) => {
      await replaceRecords(tables);
      // A read after the commit could fail and leave the old learner on screen.
      return readLearnerState(tables, now.localDate);
    });
    const hadRecords = getState().profile !== null;
    if (hadRecords) await Promise.allSettled([repository.purgeDeletedData()]);
    dispatch(clockRead(now));
    dispatch(learnerLoaded(state));
    await Promise.allSettled([device.reminders.cancelReminder(), dispatch(loadTodayChallenge())]);
  };
}
