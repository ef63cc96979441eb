import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../../test/fakes/testDevice';
import { renderSettings } from '../../../../test/actions/renderSettings';

const AVAILABLE_TEXT = 'Voice practice is available';

function renderWithoutVoice(reason) {
  const device = createTestDevice();
  device.speech.setAvailability({ isAvailable: false, reason });
  return renderSettings({ device });
}

test('available voice is reported', async () => {
  await renderSettings();
  expect(screen.getByText(AVAILABLE_TEXT)).toBeOnTheScreen();
});

test.each([
  ['os_too_old', /needs Android 13 or later/],
  ['no_on_device_recognizer', /Turning on English dictation/],
  ['model_not_installed', /needs its English speech pack/],
  ['system_language_not_english', /the phone's language is English/],
])('%s is explained with its remedy', async (reason, expectedText) => {
  await renderWithoutVoice(reason);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the model is downloaded only on request', async () => {
  const app = await renderWithoutVoice('model_not_installed');
  expect(app.device.speech.modelDownloadCount).toBe(0);
  await app.pressButton('Download speech pack');
  expect(app.device.speech.modelDownloadCount).toBe(1);
});

test('a finished download enables voice', async () => {
  const app = await renderWithoutVoice('model_not_installed');
  app.device.speech.setAvailability({ isAvailable: true });
  await app.pressButton('Download speech pack');
  expect(screen.getByText(AVAILABLE_TEXT)).toBeOnTheScreen();
});

test('voice can be rechecked while the download request stays pending', async () => {
  const app = await renderWithoutVoice('model_not_installed');
  jest
    .spyOn(app.device.speech, 'requestModelDownload')
    .mockReturnValue(new Promise(() => undefined));
  await app.pressButton('Download speech pack');
  expect(screen.getByText('Download requested')).toBeOnTheScreen();
  app.device.speech.setAvailability({ isAvailable: true });
  await app.pressButton('Check again');
  expect(screen.getByText(AVAILABLE_TEXT)).toBeOnTheScreen();
});

test('a rejected download request can be retried', async () => {
  const app = await renderWithoutVoice('model_not_installed');
  jest.spyOn(app.device.speech, 'requestModelDownload').mockRejectedValueOnce(new Error('error_7'));
  await app.pressButton('Download speech pack');
  expect(screen.queryByText('Download requested')).toBeNull();
  await app.pressButton('Retry');
  expect(screen.getByText('Download requested')).toBeOnTheScreen();
});
