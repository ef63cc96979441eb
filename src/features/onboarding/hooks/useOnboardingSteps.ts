import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { getCyclicItem } from '../../../lib/arrays';

const STEPS = ['learn', 'rehearse', 'reflect', 'name', 'goal', 'reminder'] as const;

/** Tracks the current step. Android's back button goes to the previous one. */
export function useOnboardingSteps() {
  const [stepIndex, setStepIndex] = useState(0);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || stepIndex === 0) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStepIndex(stepIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [stepIndex]),
  );

  return {
    step: getCyclicItem(STEPS, stepIndex),
    showNextStep: () => setStepIndex(stepIndex + 1),
    showPreviousStep: () => setStepIndex(stepIndex - 1),
    skipIntro: () => setStepIndex(STEPS.indexOf('name')),
  };
}
