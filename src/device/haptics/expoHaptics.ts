import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticEffect, Haptics } from './types';

const PLAYERS_BY_EFFECT: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  correct: () => impactAsync(ImpactFeedbackStyle.Light),
  incorrect: () => notificationAsync(NotificationFeedbackType.Warning),
  achievement: () => notificationAsync(NotificationFeedbackType.Success),
};

export const expoHaptics: Haptics = {
  playEffect(effect) {
    PLAYERS_BY_EFFECT[effect]().catch(() => {
      // Every effect accompanies visible feedback, so a failure needs no handling.
    });
  },
};
