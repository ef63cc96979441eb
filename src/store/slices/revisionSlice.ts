import { createSlice } from '@reduxjs/toolkit';

/** Counters that invalidate whatever was derived from stored data. */
export const revisionSlice = createSlice({
  name: 'revision',
  initialState: {
    /** Increments after each committed action and each change of date. Queries reload on it. */
    data: 0,
    /** Increments after Erase all and after a restore. Navigation history resets on it. */
    learner: 0,
  },
  reducers: {
    dataChanged(state) {
      state.data += 1;
    },
  },
});

export const { dataChanged } = revisionSlice.actions;
