import { useCallback, useEffect, useState } from 'react';

import { useStoreDispatch } from '../../../store/hooks';
import { loadEditorRecords, type EditorRecords } from '../../../store/thunks/journalDrafts';
import type { QueryState } from '../../../types/query';

/** Reads once. Unlike `useStoredQuery` it never reloads, since a failed reload would close the form. */
export function useEditorRecords(entryId: string | undefined): QueryState<EditorRecords> {
  const dispatch = useStoreDispatch();
  const [data, setData] = useState<EditorRecords>();
  const [hasFailed, setHasFailed] = useState(false);

  const reloadData = useCallback(() => {
    dispatch(loadEditorRecords(entryId)).then(setData, () => setHasFailed(true));
  }, [dispatch, entryId]);
  useEffect(reloadData, [reloadData]);

  return { data, hasFailed: hasFailed && !data, reloadData };
}
