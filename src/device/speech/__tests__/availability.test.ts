import { Settings } from 'react-native';

import { mockIntlDefaults, mockPlatform } from '../../__tests__/mockPlatform';
import { checkOnDeviceSupport } from '../availability';
import { expoSpeech } from '../expoSpeech';
import { ExpoSpeechRecognitionModule as nativeModule, resetSpeechModule } from './mockSpeechModule';

jest.mock('expo-speech-recognition', () => jest.requireActual('./mockSpeechModule'));
jest.mock('react-native/Libraries/Settings/Settings', () => ({ default: { get: jest.fn() } }));

const UNSETTLED_PROMISE = new Promise(() => {});

beforeEach(resetSpeechModule);

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('on Android', () => {
  beforeEach(() => mockPlatform('android', 33));

  test('voice is available with an installed English model', async () => {
    expect(await expoSpeech.getAvailability()).toEqual({ isAvailable: true });
  });

  test('voice is unavailable on Android 12, although the library reports support', async () => {
    mockPlatform('android', 32);
    expect(await expoSpeech.getAvailability()).toEqual({
      isAvailable: false,
      reason: 'os_too_old',
    });
  });

  test('voice is unavailable without an on-device recogniser', async () => {
    nativeModule.supportsOnDeviceRecognition.mockReturnValue(false);
    expect(await expoSpeech.getAvailability()).toMatchObject({ reason: 'no_on_device_recognizer' });
  });

  test('voice is unavailable when English is supported but not installed', async () => {
    nativeModule.getSupportedLocales.mockResolvedValue({
      locales: ['de-DE', 'en-US'],
      installedLocales: ['de-DE'],
    });
    expect(await expoSpeech.getAvailability()).toMatchObject({ reason: 'model_not_installed' });
    expect(nativeModule.androidTriggerOfflineModelDownload).not.toHaveBeenCalled();
  });

  test('any installed English model is used when the system language is not English', async () => {
    mockIntlDefaults({ locale: 'hi-IN' });
    nativeModule.getSupportedLocales.mockResolvedValue({
      locales: [],
      installedLocales: ['hi-IN', 'en-IN'],
    });
    expect(await checkOnDeviceSupport()).toEqual({ isAvailable: true, locale: 'en-IN' });
  });

  test('the locale query names no recognition service', async () => {
    await expoSpeech.getAvailability();
    expect(nativeModule.getSupportedLocales).toHaveBeenCalledWith({});
  });

  test('a rejected locale query is retried', async () => {
    nativeModule.getSupportedLocales.mockRejectedValueOnce(new Error('error_14'));
    expect(await expoSpeech.getAvailability()).toEqual({ isAvailable: true });
  });

  test('a hanging locale query is retried', async () => {
    jest.useFakeTimers();
    nativeModule.getSupportedLocales.mockReturnValueOnce(UNSETTLED_PROMISE);
    const availability = expoSpeech.getAvailability();
    await jest.runAllTimersAsync();
    expect(await availability).toEqual({ isAvailable: true });
  });

  test('voice is unavailable when every locale query hangs', async () => {
    jest.useFakeTimers();
    nativeModule.getSupportedLocales.mockReturnValue(UNSETTLED_PROMISE);
    const availability = expoSpeech.getAvailability();
    await jest.runAllTimersAsync();
    expect(await availability).toMatchObject({ reason: 'no_on_device_recognizer' });
  });

  test("requestModelDownload requests the system's variety of English", async () => {
    mockIntlDefaults({ locale: 'en-GB' });
    await expoSpeech.requestModelDownload();
    expect(nativeModule.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({
      locale: 'en-GB',
    });
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    mockPlatform('ios');
    jest.mocked(Settings.get).mockReturnValue(['en-GB']);
  });

  test('the system locale is used', async () => {
    expect(await checkOnDeviceSupport()).toEqual({ isAvailable: true, locale: 'en-GB' });
  });

  test('an English locale with no recogniser falls back to en-US', async () => {
    jest.mocked(Settings.get).mockReturnValue(['en-DE']);
    expect(await checkOnDeviceSupport()).toEqual({ isAvailable: true, locale: 'en-US' });
  });

  test('voice is unavailable when only the app language is English', async () => {
    mockIntlDefaults({ locale: 'en-DE' });
    jest.mocked(Settings.get).mockReturnValue(['de-DE', 'en-DE']);
    expect(await expoSpeech.getAvailability()).toMatchObject({
      reason: 'system_language_not_english',
    });
  });

  test('voice is unavailable without on-device support, whatever installedLocales lists', async () => {
    nativeModule.supportsOnDeviceRecognition.mockReturnValue(false);
    expect(await expoSpeech.getAvailability()).toMatchObject({ reason: 'no_on_device_recognizer' });
  });
});
