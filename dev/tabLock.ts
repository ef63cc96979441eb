/**
 * Resolves once this tab holds the database lock, which it keeps until it closes. The browser's
 * SQLite storage can be open in only one tab. Calls `onBlocked` if another tab holds the lock.
 */
export function acquireTabLock(onBlocked: () => void): Promise<void> {
  const lockName = 'thaw-database';
  return new Promise((resolve) => {
    function holdLock() {
      resolve();
      return new Promise<never>(() => undefined);
    }
    void navigator.locks.request(lockName, { ifAvailable: true }, (lock) => {
      if (lock) return holdLock();
      onBlocked();
      return navigator.locks.request(lockName, holdLock);
    });
  });
}
