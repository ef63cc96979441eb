import { useCallback, useRef, useState } from 'react';

import type { PagedQueryState, PageRequest } from '../types/paging';
import type { Thunk } from './createStore';
import { useStoreDispatch } from './hooks';
import { useStoredQuery } from './useStoredQuery';

export const PAGE_SIZE = 20;

type PageThunkCreator<Item> = (request: PageRequest<Item>) => Thunk<Item[]>;

interface LoadedItems<Item> {
  items: Item[];
  hasNextPage: boolean;
}

/** The result of appending pages to `firstLoad`. It is obsolete once a reload replaces that. */
interface ExtendedItems<Item> extends LoadedItems<Item> {
  firstLoad: LoadedItems<Item>;
  hasNextPageFailed: boolean;
}

/**
 * `useStoredQuery` for a keyset-paged list. A reload reads as many items as were loaded before,
 * which keeps the scroll position. A different `createPageThunk` starts again with one page.
 */
export function usePagedQuery<Item>(
  createPageThunk: PageThunkCreator<Item>,
): PagedQueryState<Item> {
  const dispatch = useStoreDispatch();
  const requested = useRef({ createPageThunk, itemCount: PAGE_SIZE });
  const [latestExtension, setLatestExtension] = useState<ExtendedItems<Item>>();

  const loadFromStart = useCallback(async () => {
    if (requested.current.createPageThunk !== createPageThunk) {
      requested.current = { createPageThunk, itemCount: PAGE_SIZE };
    }
    const limit = requested.current.itemCount;
    const items = await dispatch(createPageThunk({ lastItem: null, limit }));
    return { items, hasNextPage: items.length === limit, createPageThunk };
  }, [createPageThunk, dispatch]);

  const query = useStoredQuery(useCallback(() => loadFromStart, [loadFromStart]));
  const firstLoad = query.data;
  const extension = latestExtension?.firstLoad === firstLoad ? latestExtension : undefined;
  const loaded = extension ?? firstLoad;
  const isPreviousData = firstLoad !== undefined && firstLoad.createPageThunk !== createPageThunk;

  async function loadNextPage() {
    if (!firstLoad || !loaded?.hasNextPage || isPreviousData) return;
    requested.current.itemCount = loaded.items.length + PAGE_SIZE;
    try {
      const lastItem = loaded.items.at(-1) ?? null;
      const page = await dispatch(createPageThunk({ lastItem, limit: PAGE_SIZE }));
      setLatestExtension({
        firstLoad,
        items: [...loaded.items, ...page],
        hasNextPage: page.length === PAGE_SIZE,
        hasNextPageFailed: false,
      });
    } catch {
      setLatestExtension({ ...loaded, firstLoad, hasNextPageFailed: true });
    }
  }

  return {
    ...query,
    data: loaded?.items,
    isPreviousData,
    hasNextPage: loaded?.hasNextPage ?? false,
    hasNextPageFailed: extension?.hasNextPageFailed ?? false,
    loadNextPage,
  };
}
