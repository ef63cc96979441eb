import { useEffect, useState } from 'react';

import { useDevice } from '../../../device/deviceContext';
import type { MicrophonePermission } from '../../../device/speech/types';
import { addForegroundListener } from '../../../lib/appState';

/** Checks the permission on mount and on each return to the foreground. */
export function useMicrophonePermission() {
  const { speech } = useDevice();
  const [permission, setPermission] = useState<MicrophonePermission>('undetermined');
  // Android still reports 'undetermined' after a first refusal, so a refusal is tracked separately.
  const [wasRefused, setWasRefused] = useState(false);

  useEffect(() => {
    async function checkPermission() {
      // If the check fails, the request before the next recording decides.
      const result = await speech.getPermission().catch(() => 'undetermined' as const);
      setPermission(result);
      if (result !== 'undetermined') setWasRefused(false);
    }

    void checkPermission();
    const subscription = addForegroundListener(checkPermission);
    return () => subscription.remove();
  }, [speech]);

  return {
    isDenied: permission === 'denied' || wasRefused,
    reportRefusal: () => setWasRefused(true),
  };
}
