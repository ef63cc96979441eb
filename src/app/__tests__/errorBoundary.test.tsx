import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../test/fakes/testDevice';
import { buildProfile } from '../../../test/records';
import { renderSettings } from '../../../test/actions/renderSettings';

function ThrowingInput() {
  throw new Error('Simulated render failure');
}

async function renderThrowingScreen() {
  const app = await renderSettings({
    data: { profile: buildProfile({ reminderEnabled: true, reminderTime: '09:00' }) },
    device: { ...createTestDevice(), DateTimeInput: ThrowingInput },
  });
  // React reports each error that a boundary catches.
  jest.mocked(console.error).mockClear();
  return app;
}

test('a screen that throws is replaced by an explanation', async () => {
  await renderThrowingScreen();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('the learner can return to Home with their data', async () => {
  const app = await renderThrowingScreen();
  await app.pressButton('Back to Home');
  expect(screen.getByText('Good morning, Sam')).toBeOnTheScreen();
});
