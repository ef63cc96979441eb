import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { QueryState } from '../types/query';
import type { Thunk } from './createStore';
import { useStoreInstance } from './hooks';

interface QueryRequest {
  createThunk: unknown;
  revision: number;
}

/**
 * Runs a read-only thunk for a screen, and again when stored data or `createThunk` has changed.
 * An unfocused screen defers the reload until it regains focus. The previous data stays available
 * during a reload. `createThunk` must be stable: a module-level function or from `useCallback`.
 */
export function useStoredQuery<Data>(createThunk: () => Thunk<Data>): QueryState<Data> {
  const store = useStoreInstance();
  const [result, setResult] = useState<{ data?: Data; hasFailed: boolean }>({ hasFailed: false });
  const latestRequest = useRef<QueryRequest | null>(null);

  const reloadData = useCallback(async () => {
    const request = { createThunk, revision: store.getState().revision.data };
    latestRequest.current = request;
    try {
      const data = await store.dispatch(createThunk());
      if (latestRequest.current === request) setResult({ data, hasFailed: false });
    } catch {
      if (latestRequest.current === request) setResult({ hasFailed: true });
    }
  }, [createThunk, store]);

  // A preloaded screen is mounted before it is focused.
  useEffect(() => {
    if (!latestRequest.current) void reloadData();
  }, [reloadData]);

  useFocusEffect(
    useCallback(() => {
      function reloadIfStale() {
        const isCurrent =
          latestRequest.current?.createThunk === createThunk &&
          latestRequest.current.revision === store.getState().revision.data;
        if (!isCurrent) void reloadData();
      }
      reloadIfStale();
      return store.subscribe(reloadIfStale);
    }, [createThunk, reloadData, store]),
  );

  return { data: result.data, hasFailed: result.hasFailed, reloadData };
}
