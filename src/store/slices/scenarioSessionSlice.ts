import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ScenarioSession } from '../../rules/scenarioSession';

/** Keyed by scenario id, so a player keeps its session while another is pushed over it. */
export const scenarioSessionSlice = createSlice({
  name: 'scenarioSession',
  initialState: {} as Record<string, ScenarioSession>,
  reducers: {
    scenarioSessionChanged(state, { payload: session }: PayloadAction<ScenarioSession>) {
      state[session.attempt.scenarioId] = session;
    },
  },
});

export const { scenarioSessionChanged } = scenarioSessionSlice.actions;
