import { useEffect } from 'react';

import { addForegroundListener } from '../lib/appState';
import { useStoreDispatch } from '../store/hooks';
import { deleteResidualData } from '../store/thunks/erase';
import { syncReminder } from '../store/thunks/reminder';
import { checkSpeechAvailability } from '../store/thunks/speechAvailability';
import { refreshToday } from '../store/thunks/today';

/** Polling, unlike a timer set for midnight, also follows changes of clock and zone. */
const CLOCK_POLL_INTERVAL_MS = 15_000;

/**
 * Keeps the store in step with the date, notification permission and speech support.
 * A failed step needs no message, because the next poll, foreground or launch repeats it.
 */
export function useDeviceSync(): void {
  const dispatch = useStoreDispatch();

  useEffect(() => {
    function checkClock() {
      void Promise.allSettled([dispatch(refreshToday())]);
    }
    function checkCapabilities() {
      void Promise.allSettled([dispatch(syncReminder()), dispatch(checkSpeechAvailability())]);
    }

    checkCapabilities();
    void dispatch(deleteResidualData());
    const pollTimer = setInterval(checkClock, CLOCK_POLL_INTERVAL_MS);
    const subscription = addForegroundListener(() => {
      checkClock();
      checkCapabilities();
    });
    return () => {
      clearInterval(pollTimer);
      subscription.remove();
    };
  }, [dispatch]);
}
