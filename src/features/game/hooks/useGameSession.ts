import { useEffect } from 'react';

import { listGameQuestions } from '../../../content/gameQuestions';
import { useDevice } from '../../../device/deviceContext';
import { addForegroundExitListener } from '../../../lib/appState';
import { shuffleItems } from '../../../lib/random';
import type { GameAnswer } from '../../../rules/game';
import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import {
  gameCardAnswered,
  gamePaused,
  gameResumed,
  gameSessionReset,
  gameStarted,
  gameTimerTicked,
  selectGameStatus,
} from '../../../store/slices/gameSessionSlice';

const TICK_INTERVAL_MS = 250;

/** Runs the game's timer and pauses it outside the foreground. The session resets on unmount. */
export function useGameSession() {
  const dispatch = useStoreDispatch();
  const { clock, createId, getRandom } = useDevice();
  const status = useStoreSelector(selectGameStatus);

  useEffect(() => {
    if (status !== 'playing') return;
    const timer = setInterval(
      () => dispatch(gameTimerTicked(clock.getEpochMs())),
      TICK_INTERVAL_MS,
    );
    const subscription = addForegroundExitListener(() => dispatch(gamePaused()));
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, dispatch, status]);

  useEffect(() => {
    return () => {
      dispatch(gameSessionReset());
    };
  }, [dispatch]);

  return {
    status,
    startGame() {
      const deck = shuffleItems(listGameQuestions(), getRandom);
      dispatch(gameStarted({ resultId: createId(), deck, nowMs: clock.getEpochMs() }));
    },
    answerCard: (cardIndex: number, answer: GameAnswer) =>
      dispatch(gameCardAnswered({ cardIndex, answer })),
    pauseGame: () => dispatch(gamePaused()),
    resumeGame: () => dispatch(gameResumed(clock.getEpochMs())),
  };
}
