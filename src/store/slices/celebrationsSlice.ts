import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Badge } from '../../content/types';

export type Celebration = { kind: 'level'; level: number } | { kind: 'badge'; badge: Badge };

/** A first-in, first-out queue of new levels and badges that have not been shown yet. */
export const celebrationsSlice = createSlice({
  name: 'celebrations',
  initialState: [] as Celebration[],
  reducers: {
    celebrationsQueued(state, action: PayloadAction<Celebration[]>) {
      state.push(...action.payload);
    },
    celebrationShown(state) {
      state.shift();
    },
  },
});

export const { celebrationsQueued, celebrationShown } = celebrationsSlice.actions;
