/** The state of an asynchronous read. `data` is undefined while loading and after a failure. */
export interface QueryState<Data> {
  data: Data | undefined;
  hasFailed: boolean;
  reloadData(): void;
}
