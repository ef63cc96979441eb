import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Profile } from '../../types/records';

/** Null until onboarding is complete. */
export const profileSlice = createSlice({
  name: 'profile',
  initialState: null as Profile | null,
  reducers: {
    profileLoaded: (_state, action: PayloadAction<Profile | null>) => action.payload,
  },
});

export const { profileLoaded } = profileSlice.actions;
