import { act, screen } from '@testing-library/react-native';

/** Returns a function that presses the button even once it is covered, like a tap in a transition. */
export function captureButtonPress(app, name) {
  const { onClick } = screen.getByRole('button', { name }).props;
  return async () => {
    await act(async () => onClick({}));
    await app.advanceTime();
  };
}
