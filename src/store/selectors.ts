import { createSelector } from '@reduxjs/toolkit';

import { calculateLevelProgress } from '../rules/levels';
import type { StoreState } from './rootReducer';

export const selectProfile = (state: StoreState) => state.profile;
export const selectGoal = (state: StoreState) => state.profile?.goal ?? 'general';
export const selectToday = (state: StoreState) => state.today.date;
export const selectTotalXp = (state: StoreState) => state.progress.totalXp;
export const selectHasXpToday = (state: StoreState) => state.progress.todayXp > 0;
export const selectCompletedLessonIds = (state: StoreState) => state.progress.completedLessonIds;
export const selectEarnedBadges = (state: StoreState) => state.progress.earnedBadges;
export const selectLevelProgress = createSelector([selectTotalXp], calculateLevelProgress);

export const selectIsVoiceAvailable = (state: StoreState) =>
  state.capabilities.speech?.isAvailable ?? false;
