import type { QueryState } from './query';

/** A keyset page: up to `limit` items that sort after `lastItem`, or from the start if it is null. */
export interface PageRequest<Item> {
  lastItem: Item | null;
  limit: number;
}

/** `data` holds every item loaded so far. */
export interface PagedQueryState<Item> extends QueryState<Item[]> {
  /** True while `data` still belongs to the previous query, such as an earlier search. */
  isPreviousData: boolean;
  hasNextPage: boolean;
  hasNextPageFailed: boolean;
  loadNextPage(): void;
}
