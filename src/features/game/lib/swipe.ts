import type { GameAnswer } from '../../../rules/game';

/** The horizontal distance, in points, at which a slow drag counts as an answer. */
const SWIPE_THRESHOLD = 90;

/** Below this distance a movement is treated as accidental, whatever its velocity. */
const MIN_FLICK_DISTANCE = 32;

const VELOCITY_PROJECTION_SECONDS = 0.12;

/** Right is open and left is closed. Returns null when the card should spring back. */
export function getSwipeAnswer(translationX: number, velocityX: number): GameAnswer | null {
  'worklet';
  const projectedX = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
  if (translationX >= MIN_FLICK_DISTANCE && projectedX >= SWIPE_THRESHOLD) return 'open';
  if (translationX <= -MIN_FLICK_DISTANCE && projectedX <= -SWIPE_THRESHOLD) return 'closed';
  return null;
}
