import { useCallback, useEffect, useState } from 'react';

import type { QueryState } from '../types/query';
import type { Thunk } from './createStore';
import { useStoreDispatch } from './hooks';

/**
 * Runs a thunk on mount and keeps its first result, for a screen whose input a reload would lose.
 * Only the first render's `createThunk` is used, so key the caller by the thunk's arguments.
 */
export function useInitialQuery<Data>(createThunk: () => Thunk<Data>): QueryState<Data> {
  const dispatch = useStoreDispatch();
  const [thunk] = useState(createThunk);
  const [data, setData] = useState<Data>();
  const [hasFailed, setHasFailed] = useState(false);

  const reloadData = useCallback(() => {
    dispatch(thunk).then(
      (result) => setData((firstResult) => firstResult ?? result),
      () => setHasFailed(true),
    );
  }, [dispatch, thunk]);
  useEffect(reloadData, [reloadData]);

  return { data, hasFailed: hasFailed && data === undefined, reloadData };
}
