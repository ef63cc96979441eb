import { useEffect, useState } from 'react';

import { useSubmit } from '../../../components/ui';
import type { GameRound } from '../../../rules/game';
import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import { finishGame, type GameReward } from '../../../store/thunks/game';

/** Saves the finished `round` on mount. `reward` is undefined until the save has succeeded. */
export function useGameReward(round: GameRound) {
  const dispatch = useStoreDispatch();
  const resultId = useStoreSelector((state) => state.gameSession.resultId);
  const [reward, setReward] = useState<GameReward>();
  const [hasFirstSaveSettled, setHasFirstSaveSettled] = useState(false);

  const saveResult = useSubmit(async () => {
    setReward(await dispatch(finishGame(resultId, round)));
  });

  useEffect(() => {
    void saveResult().then(() => setHasFirstSaveSettled(true));
  }, [saveResult]);

  return { reward, hasSaveFailed: hasFirstSaveSettled && !reward, saveResult };
}
