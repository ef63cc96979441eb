import { useCallback, useEffect, useState } from 'react';

import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import { openScenario, type OpenScenarioResult } from '../../../store/thunks/scenarioPlay';

/** Reads the scenario's session from storage once. After that it follows the store. */
export function useScenarioSession(scenarioId: string) {
  const dispatch = useStoreDispatch();
  const session = useStoreSelector((state) => state.scenarioSession[scenarioId]);
  const [openResult, setOpenResult] = useState<OpenScenarioResult>();
  const [hasFailed, setHasFailed] = useState(false);

  const reloadData = useCallback(() => {
    dispatch(openScenario(scenarioId)).then(setOpenResult, () => setHasFailed(true));
  }, [dispatch, scenarioId]);

  useEffect(reloadData, [reloadData]);

  return { data: openResult && session && { openResult, session }, hasFailed, reloadData };
}
