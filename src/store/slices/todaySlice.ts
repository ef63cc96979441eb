import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ChallengeDay } from '../../types/records';
import type { ClockReading, LocalDate } from '../../types/time';

interface TodayState {
  date: LocalDate;
  /** 0 to 23. */
  hour: number;
  /** Null until the challenge for `date` has been stored. */
  challengeDay: ChallengeDay | null;
  hasChallengeFailed: boolean;
}

const initialState: TodayState = {
  date: '',
  hour: 0,
  challengeDay: null,
  hasChallengeFailed: false,
};

export const todaySlice = createSlice({
  name: 'today',
  initialState,
  reducers: {
    clockRead(state, { payload: now }: PayloadAction<ClockReading>) {
      if (now.localDate !== state.date) state.challengeDay = null;
      state.date = now.localDate;
      state.hour = Number(now.localTime.slice(0, 2));
    },
    challengeDayLoaded(state, { payload: challengeDay }: PayloadAction<ChallengeDay>) {
      if (challengeDay.date === state.date) state.challengeDay = challengeDay;
      state.hasChallengeFailed = false;
    },
    challengeDayFailed(state) {
      state.hasChallengeFailed = true;
    },
  },
});

export const { clockRead, challengeDayLoaded, challengeDayFailed } = todaySlice.actions;
