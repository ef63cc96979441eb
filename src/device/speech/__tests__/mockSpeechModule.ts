import type { ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';
import { EventEmitter } from 'node:events';

export const nativeEvents = new EventEmitter();

/** Replaces the native module of expo-speech-recognition. It emits only what a test tells it to. */
export const ExpoSpeechRecognitionModule = {
  abort: jest.fn(),
  addListener: jest.fn(),
  androidTriggerOfflineModelDownload: jest.fn(),
  getMicrophonePermissionsAsync: jest.fn(),
  getSupportedLocales: jest.fn(),
  requestMicrophonePermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setAudioSessionActiveIOS: jest.fn(),
  setCategoryIOS: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
  supportsOnDeviceRecognition: jest.fn(),
};

/** Restores the default: a device with British and American English models. */
export function resetSpeechModule(): void {
  const locales = ['de-DE', 'en-GB', 'en-US'];
  Object.values(ExpoSpeechRecognitionModule).forEach((mock) => mock.mockReset());
  ExpoSpeechRecognitionModule.supportsOnDeviceRecognition.mockReturnValue(true);
  ExpoSpeechRecognitionModule.getSupportedLocales.mockResolvedValue({
    locales,
    installedLocales: locales,
  });
  ExpoSpeechRecognitionModule.addListener.mockImplementation((eventName, listener) => {
    nativeEvents.on(eventName, listener);
    return { remove: () => nativeEvents.off(eventName, listener) };
  });
}

function emitResult(transcript: string, isFinal: boolean): void {
  nativeEvents.emit('result', { isFinal, results: [{ transcript, confidence: 0, segments: [] }] });
}

export function emitPartial(transcript: string): void {
  emitResult(transcript, false);
}

export function emitFinal(transcript: string): void {
  emitResult(transcript, true);
}

export function emitError(error: ExpoSpeechRecognitionErrorCode, code?: number): void {
  nativeEvents.emit('error', { error, message: '', code });
}

export function emitEnd(): void {
  nativeEvents.emit('audioend', { uri: null, timestamp: Date.now() });
  nativeEvents.emit('end', null);
}
