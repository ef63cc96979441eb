import { useEffect, useState } from 'react';

/** False for `delayMs` after mount, and again after each change of `resetKey`. */
export function useHasDelayElapsed(delayMs: number, resetKey?: unknown): boolean {
  const [state, setState] = useState({ resetKey, hasElapsed: false });
  if (state.resetKey !== resetKey) setState({ resetKey, hasElapsed: false });

  useEffect(() => {
    const timer = setTimeout(() => setState({ resetKey, hasElapsed: true }), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, resetKey]);

  return state.hasElapsed;
}
