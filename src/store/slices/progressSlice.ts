import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EarnedBadge } from '../../types/records';

export interface Progress {
  totalXp: number;
  todayXp: number;
  currentStreak: number;
  longestStreak: number;
  /** Oldest completion first. */
  completedLessonIds: string[];
  /** Oldest first. */
  earnedBadges: EarnedBadge[];
}

const initialState: Progress = {
  totalXp: 0,
  todayXp: 0,
  currentStreak: 0,
  longestStreak: 0,
  completedLessonIds: [],
  earnedBadges: [],
};

export const progressSlice = createSlice({
  name: 'progress',
  initialState,
  reducers: {
    progressLoaded(state, action: PayloadAction<Progress>) {
      const { completedLessonIds, earnedBadges, ...counts } = action.payload;
      Object.assign(state, counts);
      // Both lists are append-only. Keeping an unchanged list's reference avoids re-renders.
      if (completedLessonIds.length !== state.completedLessonIds.length) {
        state.completedLessonIds = completedLessonIds;
      }
      if (earnedBadges.length !== state.earnedBadges.length) {
        state.earnedBadges = earnedBadges;
      }
    },
  },
});

export const { progressLoaded } = progressSlice.actions;
