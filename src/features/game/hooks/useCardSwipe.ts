import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { GameAnswer } from '../../../rules/game';
import { durationMs } from '../../../theme';
import { getSwipeAnswer } from '../lib/swipe';

/** Only horizontal movement activates the pan, so the screen can still scroll with large text. */
const ACTIVATION_DISTANCE = 8;

const RETURN_SPRING = { duration: durationMs.slow, dampingRatio: 0.75 };

/** The pan gesture of one card, and the horizontal distance by which it is dragged. */
export function useCardSwipe(isEnabled: boolean, onSwipe: (answer: GameAnswer) => void) {
  const dragX = useSharedValue(0);

  const gesture = usePanGesture({
    enabled: isEnabled,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: (event) => {
      dragX.set(event.translationX);
    },
    onDeactivate: (event) => {
      const answer = event.canceled ? null : getSwipeAnswer(event.translationX, event.velocityX);
      if (answer) scheduleOnRN(onSwipe, answer);
      else dragX.set(withSpring(0, RETURN_SPRING));
    },
  });

  return { gesture, dragX };
}
