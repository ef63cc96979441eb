import { createSlice } from '@reduxjs/toolkit';

export const gameSessionSlice = createSlice({
  name: 'gameSession',
  initialState: null,
  reducers: {},
});
