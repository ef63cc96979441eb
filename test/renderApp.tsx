import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../src/app/App';
import { seedDatabase } from './createTestStore';
import { createTestDatabase } from './fakes/testDatabase';
import { createTestDevice } from './fakes/testDevice';

function captureAppStateListeners() {
  const listeners = new Set<(status: string) => void>();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

/** Advances the fake timers and lets pending queries and renders finish. */
async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the whole app on real SQLite, with stand-in devices and fake timers.
 * It starts on Home with the records in `data`, or as a fresh install with `data: null`.
 */
export async function renderApp({
  data = {},
  device = createTestDevice(),
  database = createTestDatabase(),
} = {}) {
  jest.useFakeTimers();
  const appStateListeners = captureAppStateListeners();
  const user = userEvent.setup();

  async function launchApp() {
    await render(<App device={device} databaseFile={database} />);
    await advanceTime();
  }

  async function pressRole(role, name) {
    await user.press(await screen.findByRole(role, { name }));
    await advanceTime();
  }

  await seedDatabase(database, data);
  await launchApp();

  return {
    user,
    device,
    database,
    advanceTime,
    pressRole,
    pressButton: (name) => pressRole('button', name),
    openTab: (name) => pressRole('button', name),
    /** Replaces the text of the input labelled `label`. */
    async fillInput(label, text) {
      await user.paste(await screen.findByLabelText(label), text);
      await advanceTime();
    },
    async setAppState(status) {
      AppState.currentState = status;
      await act(async () => appStateListeners.forEach((listener) => listener(status)));
      await advanceTime();
    },
    /** Discards everything in memory and launches again on the same database. */
    async restartApp() {
      await screen.unmount();
      await launchApp();
    },
  };
}
