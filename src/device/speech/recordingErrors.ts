import type { ExpoSpeechRecognitionErrorEvent } from 'expo-speech-recognition';

import type { RecordingError } from './types';

/** Android's ERROR_INSUFFICIENT_PERMISSIONS, which the library reports as 'service-not-allowed'. */
const ANDROID_PERMISSION_ERROR_CODE = 9;

/** Returns null for silence, which is reported as an empty transcript. */
export function classifyError(event: ExpoSpeechRecognitionErrorEvent): RecordingError | null {
  if (event.code === ANDROID_PERMISSION_ERROR_CODE) return 'permission_denied';
  switch (event.error) {
    case 'no-speech':
    case 'speech-timeout':
    case 'aborted':
      return null;
    case 'not-allowed':
      return 'permission_denied';
    case 'service-not-allowed':
    case 'language-not-supported':
      return 'language_unavailable';
    default:
      // Includes 'network', which here means a lost connection to the system's speech process.
      return 'interrupted';
  }
}
