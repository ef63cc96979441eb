import { combineSlices, createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Profile } from '../types/records';
import { capabilitiesSlice } from './slices/capabilitiesSlice';
import { celebrationsSlice } from './slices/celebrationsSlice';
import { gameSessionSlice } from './slices/gameSessionSlice';
import { lessonSessionSlice } from './slices/lessonSessionSlice';
import { profileSlice } from './slices/profileSlice';
import { progressSlice, type Progress } from './slices/progressSlice';
import { revisionSlice } from './slices/revisionSlice';
import { scenarioSessionSlice } from './slices/scenarioSessionSlice';
import { todaySlice } from './slices/todaySlice';

const combinedReducer = combineSlices(
  capabilitiesSlice,
  celebrationsSlice,
  gameSessionSlice,
  lessonSessionSlice,
  profileSlice,
  progressSlice,
  revisionSlice,
  scenarioSessionSlice,
  todaySlice,
);

export type StoreState = ReturnType<typeof combinedReducer>;

/** Replaces all learner state at once: at start-up, after Erase all and after a restore. */
export const learnerLoaded = createAction<{ profile: Profile | null; progress: Progress }>(
  'learnerLoaded',
);

export function rootReducer(state: StoreState | undefined, action: UnknownAction): StoreState {
  if (!state || !learnerLoaded.match(action)) return combinedReducer(state, action);

  // Slices that are omitted here return to their initial state.
  const retainedState = {
    ...action.payload,
    capabilities: { ...state.capabilities, isReminderBlocked: false },
    today: { ...state.today, challengeDay: null },
    revision: { ...state.revision, learner: state.revision.learner + 1 },
  };
  return combinedReducer(retainedState, action);
}
