import {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { GameAnswer } from '../../../rules/game';
import { durationMs } from '../../../theme';

/** How far the next card shows below the current one, in points. */
export const STACK_OFFSET = 14;

const STACK_SCALE = 0.92;
const EXIT_DISTANCE = 400;
const EXIT_OFFSETS = { open: EXIT_DISTANCE, closed: -EXIT_DISTANCE };
const STAMP_FADE_DISTANCE = 48;
const TILT_DEGREES_PER_POINT = 0.06;

interface CardMotionOptions {
  dragX: SharedValue<number>;
  /** True while the card waits behind the current one. */
  isNext: boolean;
  /** Once set, the card leaves in the answer's direction. */
  answer: GameAnswer | undefined;
}

function getStampOpacity(distance: number): number {
  'worklet';
  return interpolate(distance, [0, STAMP_FADE_DISTANCE], [0, 1], 'clamp');
}

/** The animated styles of one card. Reanimated itself skips the timings under reduced motion. */
export function useCardMotion({ dragX, isNext, answer }: CardMotionOptions) {
  const tiltFactor = useReducedMotion() ? 0 : TILT_DEGREES_PER_POINT;
  const targetX = answer ? EXIT_OFFSETS[answer] : 0;
  const exitX = useDerivedValue(() => withTiming(targetX, { duration: durationMs.slow }));
  const depth = useDerivedValue(() => withTiming(isNext ? 1 : 0, { duration: durationMs.normal }));
  const offsetX = useDerivedValue(() => dragX.get() + exitX.get());

  const card = useAnimatedStyle(() => ({
    opacity: interpolate(
      Math.abs(exitX.get()),
      [EXIT_DISTANCE / 2, EXIT_DISTANCE],
      [1, 0],
      'clamp',
    ),
    transform: [
      { translateX: offsetX.get() },
      { translateY: depth.get() * STACK_OFFSET },
      { rotate: `${offsetX.get() * tiltFactor}deg` },
      { scale: interpolate(depth.get(), [0, 1], [1, STACK_SCALE]) },
    ],
  }));
  const outline = useAnimatedStyle(() => ({ opacity: getStampOpacity(Math.abs(offsetX.get())) }));
  const openStamp = useAnimatedStyle(() => ({ opacity: getStampOpacity(offsetX.get()) }));
  const closedStamp = useAnimatedStyle(() => ({ opacity: getStampOpacity(-offsetX.get()) }));

  return { card, outline, openStamp, closedStamp };
}
