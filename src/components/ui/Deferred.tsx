import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` just after the rest of a screen, so that its opening transition starts sooner. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
