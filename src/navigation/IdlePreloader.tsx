import { useEffect, useState } from 'react';

import { Entrance } from '../components/ui';
import { useDevice } from '../device/deviceContext';
import type { TabRoutes } from '../types/routes';

const PRELOADED_TABS: (keyof TabRoutes)[] = [
  'LearnTab',
  'PracticeTab',
  'JournalTab',
  'ProgressTab',
];

/**
 * Start-up evaluates only Home. This loads the animation library and then the other tabs, one in
 * each idle period, so that the first tap on any of them does not pay for it.
 */
export function IdlePreloader({ onPreloadTab }: { onPreloadTab(name: keyof TabRoutes): void }) {
  const { scheduleIdleTask } = useDevice();
  const [stepCount, setStepCount] = useState(0);

  useEffect(() => {
    if (stepCount > PRELOADED_TABS.length) return;
    return scheduleIdleTask(() => {
      const tabName = PRELOADED_TABS[stepCount - 1];
      if (tabName) onPreloadTab(tabName);
      setStepCount(stepCount + 1);
    });
  }, [onPreloadTab, scheduleIdleTask, stepCount]);

  // Reanimated evaluates most of its modules when its first component renders.
  return stepCount === 1 ? <Entrance /> : null;
}
