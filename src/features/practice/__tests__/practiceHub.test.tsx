import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../../test/fakes/testDevice';
import { renderApp } from '../../../../test/renderApp';

const BUTTON_NAMES = [
  /^Quick help/,
  /^Scenarios/,
  /^Voice practice/,
  /^Type your replies/,
  /^Quiz/,
  /^Open or Closed/,
  /^Topic generator/,
  /^Prep lists/,
];

test('the hub offers every kind of practice', async () => {
  const app = await renderApp();
  await app.openTab('Practice');
  for (const name of BUTTON_NAMES) expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('without on-device recognition, voice practice is hidden and typing remains', async () => {
  const device = createTestDevice();
  device.speech.setAvailability({ isAvailable: false, reason: 'no_on_device_recognizer' });
  const app = await renderApp({ device });
  await app.openTab('Practice');
  expect(screen.queryByRole('button', { name: 'Voice practice' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Type your replies' })).toBeOnTheScreen();
});

test.each([
  ['Scenarios', 'Scenarios'],
  ['Voice practice', 'Voice practice'],
  ['Type your replies', 'Typing practice'],
])('"%s" opens the scenario list for its input method', async (buttonName, expectedTitle) => {
  const app = await renderApp();
  await app.openTab('Practice');
  await app.pressButton(buttonName);
  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
