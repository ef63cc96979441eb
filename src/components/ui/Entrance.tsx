import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { durationMs } from '../../theme';

const KEYFRAMES = {
  below: { from: { opacity: 0, transform: [{ translateY: 16 }] } },
  above: { from: { opacity: 0, transform: [{ translateY: -16 }] } },
  right: { from: { opacity: 0, transform: [{ translateX: 16 }] } },
};

interface EntranceProps extends ViewProps {
  from?: keyof typeof KEYFRAMES;
  speed?: keyof typeof durationMs;
}

/** Fades and slides its children in on mount, unless the system asks for reduced motion. */
export function Entrance({ from = 'below', speed = 'normal', style, ...props }: EntranceProps) {
  const isMotionReduced = useReducedMotion();
  const animation = {
    animationName: KEYFRAMES[from],
    animationDuration: durationMs[speed],
    animationTimingFunction: 'ease-out',
  } as const;
  return <Animated.View {...props} style={[style, !isMotionReduced && animation]} />;
}
