import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';

import { useToast, type Toast } from './toast/ToastProvider';

const SAVE_FAILED_MESSAGE = "Couldn't save that. Your phone's storage may be full.";

interface SubmitOptions {
  /** Runs every call, even while one is pending. For a setting, where the last value must win. */
  canOverlap?: boolean;
}

/**
 * Wraps a write. The returned function ignores calls while one is pending. If `action` rejects, an
 * error toast offers a retry, which calls the latest `action` with the same arguments.
 */
export function useSubmit<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  failureMessage = SAVE_FAILED_MESSAGE,
  { canOverlap = false }: SubmitOptions = {},
): (...args: Arguments) => Promise<void> {
  const { showToast, hideToast } = useToast();
  const latestAction = useRef(action);
  const isPending = useRef(false);
  const errorToast = useRef<Toast | null>(null);

  useLayoutEffect(() => {
    latestAction.current = action;
  });

  const hideErrorToast = useCallback(() => {
    if (errorToast.current) hideToast(errorToast.current);
  }, [hideToast]);

  // A retry must not outlive the screen that holds its input.
  useEffect(() => hideErrorToast, [hideErrorToast]);

  return useCallback(
    async function submitAction(...args: Arguments) {
      if (isPending.current && !canOverlap) return;
      isPending.current = true;
      hideErrorToast();
      try {
        await latestAction.current(...args);
      } catch {
        errorToast.current = {
          message: failureMessage,
          onRetry: () => void submitAction(...args),
        };
        showToast(errorToast.current);
      } finally {
        isPending.current = false;
      }
    },
    [canOverlap, failureMessage, hideErrorToast, showToast],
  );
}
