import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SpeechAvailability } from '../../device/speech/types';

interface CapabilitiesState {
  /** Null until the first check has finished. */
  speech: SpeechAvailability | null;
  /** True when the reminder was switched off because notification permission is missing. */
  isReminderBlocked: boolean;
}

const initialState: CapabilitiesState = { speech: null, isReminderBlocked: false };

/** What the phone currently permits. Rechecked whenever the app enters the foreground. */
export const capabilitiesSlice = createSlice({
  name: 'capabilities',
  initialState,
  reducers: {
    speechAvailabilityChecked(state, action: PayloadAction<SpeechAvailability>) {
      state.speech = action.payload;
    },
    reminderPermissionChecked(state, { payload: isGranted }: PayloadAction<boolean>) {
      state.isReminderBlocked = !isGranted;
    },
  },
});

export const { speechAvailabilityChecked, reminderPermissionChecked } = capabilitiesSlice.actions;
