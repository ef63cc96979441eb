import { getSwipeAnswer } from '../lib/swipe';

test.each([
  ['a long drag right', 120, 0, 'open'],
  ['a long drag left', -120, 0, 'closed'],
  ['a flick right', 40, 900, 'open'],
  ['a flick left', -40, -900, 'closed'],
  ['a short slow drag', 60, 50, null],
  ['a fast movement of a few points', 12, 2000, null],
  ['a drag that is being pulled back', 120, -2500, null],
])('%s (%d points at %d a second) gives %s', (_description, translationX, velocityX, expected) => {
  expect(getSwipeAnswer(translationX, velocityX)).toBe(expected);
});
