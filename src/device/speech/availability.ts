import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform, Settings } from 'react-native';

import type { SpeechUnavailableReason } from './types';

export type OnDeviceSupport =
  { isAvailable: true; locale: string } | { isAvailable: false; reason: SpeechUnavailableReason };

interface LocaleLists {
  locales: string[];
  installedLocales: string[];
}

/** Android 13. Below it, the library uses a recogniser that may send audio to a server. */
const MIN_ANDROID_API_LEVEL = 33;
const LOCALE_QUERY_TIMEOUT_MS = 2_500;
const DEFAULT_LOCALE = 'en-US';

const NO_RECOGNIZER: OnDeviceSupport = { isAvailable: false, reason: 'no_on_device_recognizer' };

function isEnglishLocale(locale: string): boolean {
  return /^en(?:[-_]|$)/.test(locale);
}

function getSystemLocale(): string {
  // On iOS, `Intl` follows the app's own localisation, which is always English.
  const languages: unknown = Platform.OS === 'ios' ? Settings.get('AppleLanguages') : null;
  if (Array.isArray(languages) && typeof languages[0] === 'string') return languages[0];
  return new Intl.DateTimeFormat().resolvedOptions().locale;
}

function chooseEnglishLocale(locales: string[]): string | undefined {
  return [getSystemLocale(), DEFAULT_LOCALE, ...locales].find(
    (locale) => isEnglishLocale(locale) && locales.includes(locale),
  );
}

function queryLocalesOnce(): Promise<LocaleLists> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`getSupportedLocales timed out after ${LOCALE_QUERY_TIMEOUT_MS} ms`));
    }, LOCALE_QUERY_TIMEOUT_MS);
    // With no service package named, Android queries its on-device recogniser.
    ExpoSpeechRecognitionModule.getSupportedLocales({})
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Android's recognition service can reject or never answer, so the query is retried once. */
function queryLocales(): Promise<LocaleLists> {
  return queryLocalesOnce().catch(queryLocalesOnce);
}

async function checkAndroidSupport(): Promise<OnDeviceSupport> {
  if (Number(Platform.Version) < MIN_ANDROID_API_LEVEL) {
    return { isAvailable: false, reason: 'os_too_old' };
  }
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return NO_RECOGNIZER;
  const locale = chooseEnglishLocale((await queryLocales()).installedLocales);
  if (!locale) return { isAvailable: false, reason: 'model_not_installed' };
  return { isAvailable: true, locale };
}

/**
 * iOS reports on-device support for the system locale only. An English locale that has no
 * recogniser of its own, such as en-DE, uses `DEFAULT_LOCALE`; the library's patch refuses to
 * start if that locale has no on-device model.
 */
async function checkIosSupport(): Promise<OnDeviceSupport> {
  if (!isEnglishLocale(getSystemLocale())) {
    return { isAvailable: false, reason: 'system_language_not_english' };
  }
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return NO_RECOGNIZER;
  const locale = chooseEnglishLocale((await queryLocales()).locales);
  return locale ? { isAvailable: true, locale } : NO_RECOGNIZER;
}

/** Finds an English locale that the device recognises by itself. Never rejects. */
export async function checkOnDeviceSupport(): Promise<OnDeviceSupport> {
  try {
    return await (Platform.OS === 'android' ? checkAndroidSupport() : checkIosSupport());
  } catch {
    return NO_RECOGNIZER;
  }
}

/** Android may only open a dialog or queue the download. iOS has no equivalent. */
export async function requestModelDownload(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const locale = chooseEnglishLocale((await queryLocales()).locales) ?? DEFAULT_LOCALE;
  await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale });
}
