import { expoSpeech } from '../expoSpeech';
import { ExpoSpeechRecognitionModule as nativeModule } from './mockSpeechModule';

jest.mock('expo-speech-recognition', () => jest.requireActual('./mockSpeechModule'));

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('getPermission maps %j to %s', async (response, expected) => {
  nativeModule.getMicrophonePermissionsAsync.mockResolvedValue(response);
  expect(await expoSpeech.getPermission()).toBe(expected);
});

test.each([true, false])(
  'requestPermission asks for the microphone only (granted: %s)',
  async (granted) => {
    nativeModule.requestMicrophonePermissionsAsync.mockResolvedValue({ granted });
    expect(await expoSpeech.requestPermission()).toBe(granted);
    expect(nativeModule.requestPermissionsAsync).not.toHaveBeenCalled();
  },
);
