import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  deductElapsedTime,
  GAME_DURATION_SECONDS,
  type GameAnswer,
  type GameRound,
} from '../../rules/game';

interface GameSessionState {
  status: 'idle' | 'playing' | 'paused' | 'finished';
  /** The id under which the result will be stored. */
  resultId: string;
  /** Keeps its reference while the timer runs, so a tick re-renders no card. */
  round: GameRound;
  remainingMs: number;
  /** The epoch time at which `remainingMs` was measured. */
  measuredAtMs: number;
}

const initialState: GameSessionState = {
  status: 'idle',
  resultId: '',
  round: { deck: [], answers: [] },
  remainingMs: GAME_DURATION_SECONDS * 1000,
  measuredAtMs: 0,
};

/** The game of Open or Closed that is on screen. */
export const gameSessionSlice = createSlice({
  name: 'gameSession',
  initialState,
  reducers: {
    gameStarted: (
      _state,
      { payload }: PayloadAction<{ resultId: string; deck: GameRound['deck']; nowMs: number }>,
    ): GameSessionState => ({
      ...initialState,
      status: 'playing',
      resultId: payload.resultId,
      round: { deck: payload.deck, answers: [] },
      measuredAtMs: payload.nowMs,
    }),
    gameCardAnswered(state, { payload }: PayloadAction<{ cardIndex: number; answer: GameAnswer }>) {
      const { deck, answers } = state.round;
      if (state.status !== 'playing' || payload.cardIndex !== answers.length) return;
      answers.push(payload.answer);
      if (answers.length === deck.length) state.status = 'finished';
    },
    gameTimerTicked(state, { payload: nowMs }: PayloadAction<number>) {
      if (state.status !== 'playing') return;
      state.remainingMs = deductElapsedTime(state.remainingMs, nowMs - state.measuredAtMs);
      state.measuredAtMs = nowMs;
      if (state.remainingMs === 0) state.status = 'finished';
    },
    gamePaused(state) {
      if (state.status === 'playing') state.status = 'paused';
    },
    gameResumed(state, { payload: nowMs }: PayloadAction<number>) {
      if (state.status !== 'paused') return;
      state.status = 'playing';
      state.measuredAtMs = nowMs;
    },
    gameSessionReset: () => initialState,
  },
  selectors: {
    selectGameStatus: (state) => state.status,
    selectGameRound: (state) => state.round,
    selectRemainingSeconds: (state) => Math.ceil(state.remainingMs / 1000),
  },
});

export const {
  gameStarted,
  gameCardAnswered,
  gameTimerTicked,
  gamePaused,
  gameResumed,
  gameSessionReset,
} = gameSessionSlice.actions;

export const { selectGameStatus, selectGameRound, selectRemainingSeconds } =
  gameSessionSlice.selectors;
