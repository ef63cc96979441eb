import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Entrance } from '../components/ui';
import { useDevice } from '../device/deviceContext';
import type { TabRoutes } from '../types/routes';

const STEPS = [
  'animation',
  'LearnTab',
  'PracticeTab',
  'JournalTab',
  'ProgressTab',
  'gestures',
] as const;

/**
 * Start-up evaluates only Home. This loads the other tabs and two large libraries, one in each idle
 * period, so that the first tap that needs one does not pay for it.
 */
export function IdlePreloader({ onPreloadTab }: { onPreloadTab(name: keyof TabRoutes): void }) {
  const { scheduleIdleTask } = useDevice();
  const [stepIndex, setStepIndex] = useState(-1);

  useEffect(() => {
    if (stepIndex === STEPS.length) return;
    return scheduleIdleTask(() => {
      const nextStep = STEPS[stepIndex + 1];
      if (nextStep && nextStep !== 'animation' && nextStep !== 'gestures') onPreloadTab(nextStep);
      setStepIndex(stepIndex + 1);
    });
  }, [onPreloadTab, scheduleIdleTask, stepIndex]);

  // Rendering an empty component of a library evaluates its modules.
  if (STEPS[stepIndex] === 'animation') return <Entrance />;
  if (STEPS[stepIndex] === 'gestures') return <GestureHandlerRootView style={styles.empty} />;
  return null;
}

const styles = StyleSheet.create({
  empty: { height: 0 },
});
