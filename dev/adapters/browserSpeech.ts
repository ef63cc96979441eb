import {
  MAX_RECORDING_MS,
  type Recording,
  type RecordingError,
  type RecordingOptions,
  type SpeechRecognizer,
} from '../../src/device/speech/types';
import { openSpeechPanel } from './speechPanel';

const WORD_INTERVAL_MS = 140;
const FAILURE_DELAY_MS = 300;
const INTERRUPTED_TRANSCRIPT = 'That sounds interesting. How did you';
const SPEAKING_LEVELS = [0.55, 0.9, 0.4, 0.75, 0.6, 1, 0.35];

function getSpeechParameter(): string | null {
  return new URLSearchParams(window.location.search).get('speech');
}

function startFailingRecording(
  error: RecordingError,
  { onEnd }: RecordingOptions,
  transcript = '',
): Recording {
  const timer = setTimeout(() => onEnd({ transcript, error }), FAILURE_DELAY_MS);
  return {
    stop() {
      // The pending failure ends the recording.
    },
    cancel: () => clearTimeout(timer),
  };
}

function startTypedRecording({ onTranscript, onLevel, onEnd }: RecordingOptions): Recording {
  const words: string[] = [];
  let playedWordCount = 0;
  let isActive = true;

  const panel = openSpeechPanel(queueEnteredWords);
  const playbackTimer = setInterval(playNextWord, WORD_INTERVAL_MS);
  const limitTimer = setTimeout(stop, MAX_RECORDING_MS);

  function queueEnteredWords(): void {
    words.push(...panel.takeText().split(/\s+/).filter(Boolean));
  }

  function playNextWord(): void {
    if (playedWordCount === words.length) {
      onLevel(0);
      return;
    }
    playedWordCount += 1;
    onLevel(SPEAKING_LEVELS[playedWordCount % SPEAKING_LEVELS.length] ?? 0);
    onTranscript(words.slice(0, playedWordCount).join(' '));
  }

  function cancel(): void {
    isActive = false;
    clearInterval(playbackTimer);
    clearTimeout(limitTimer);
    panel.close();
  }

  function stop(): void {
    if (!isActive) return;
    queueEnteredWords();
    cancel();
    onEnd({ transcript: words.join(' '), error: null });
  }

  return { stop, cancel };
}

/**
 * Plays typed text as speech. The browser's own recogniser may send audio to a server, so it is
 * never used. `?speech=` simulates a failure: denied, unavailable, language-error or interrupted.
 */
export const browserSpeech: SpeechRecognizer = {
  async getAvailability() {
    return getSpeechParameter() === 'unavailable'
      ? { isAvailable: false, reason: 'no_on_device_recognizer' }
      : { isAvailable: true };
  },
  getPermission: async () => (getSpeechParameter() === 'denied' ? 'denied' : 'granted'),
  requestPermission: async () => getSpeechParameter() !== 'denied',
  requestModelDownload: () => Promise.resolve(),
  startRecording(options) {
    switch (getSpeechParameter()) {
      case 'denied':
        return startFailingRecording('permission_denied', options);
      case 'unavailable':
      case 'language-error':
        return startFailingRecording('language_unavailable', options);
      case 'interrupted':
        return startFailingRecording('interrupted', options, INTERRUPTED_TRANSCRIPT);
      default:
        return startTypedRecording(options);
    }
  },
};
