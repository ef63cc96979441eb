import { createSlice } from '@reduxjs/toolkit';

export const scenarioSessionSlice = createSlice({
  name: 'scenarioSession',
  initialState: null,
  reducers: {},
});
