import { act, screen } from '@testing-library/react-native';

/** Activates a button twice synchronously, so the second press arrives while a write is pending. */
export async function pressTwice(app, name) {
  const { onClick } = screen.getByRole('button', { name }).props;
  await act(async () => {
    onClick({});
    onClick({});
  });
  await app.advanceTime();
}
