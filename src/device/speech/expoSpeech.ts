import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { checkOnDeviceSupport, requestModelDownload, type OnDeviceSupport } from './availability';
import { RecordingSession } from './recordingSession';
import type { SpeechRecognizer } from './types';

/** Reused when a recording starts, because the check can take longer than the first word. */
let lastSupport: OnDeviceSupport | null = null;
let lastSession: RecordingSession | null = null;

/** Native events carry no session id, so each session starts after the previous one's `end`. */
let sessionQueue = Promise.resolve();

async function runSession(session: RecordingSession): Promise<void> {
  const support = lastSupport?.isAvailable ? lastSupport : await checkOnDeviceSupport();
  if (support.isAvailable) await session.run(support.locale);
  else session.finish('language_unavailable');
}

export const expoSpeech: SpeechRecognizer = {
  async getAvailability() {
    lastSupport = await checkOnDeviceSupport();
    return lastSupport.isAvailable ? { isAvailable: true } : lastSupport;
  },

  async getPermission() {
    const permission = await ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync();
    if (permission.granted) return 'granted';
    return permission.canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    // The library's `requestPermissionsAsync` would also authorise recognition on Apple's servers.
    const permission = await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
    return permission.granted;
  },

  requestModelDownload,

  startRecording(options) {
    lastSession?.finish('interrupted');
    const session = new RecordingSession(options);
    const runThisSession = () => runSession(session);
    lastSession = session;
    sessionQueue = sessionQueue.then(runThisSession, runThisSession);
    return { stop: () => session.stop(), cancel: () => session.cancel() };
  },
};
