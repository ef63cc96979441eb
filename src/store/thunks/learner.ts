import { deriveProgress } from '../achievements';
import type { Thunk } from '../createStore';
import { learnerLoaded } from '../rootReducer';
import { clockRead } from '../slices/todaySlice';
import { loadTodayChallenge } from './today';

/** Replaces the store's contents with the profile, the totals and today's challenge. */
export function loadLearner(): Thunk {
  return async (dispatch, _getState, { repository, device }) => {
    const now = device.clock.getNow();
    const [profile, totals] = await repository.runQuery((tables) =>
      Promise.all([tables.profile.findProfile(), tables.progressReports.getTotals(now.localDate)]),
    );
    dispatch(clockRead(now));
    dispatch(learnerLoaded({ profile, progress: deriveProgress(totals, now.localDate) }));
    await dispatch(loadTodayChallenge());
  };
}
