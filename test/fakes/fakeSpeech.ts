import {
  MAX_RECORDING_MS,
  type MicrophonePermission,
  type RecordingError,
  type RecordingOptions,
  type RecordingResult,
  type SpeechAvailability,
  type SpeechRecognizer,
} from '../../src/device/speech/types';

export interface FakeRecording {
  vocabularyHints: string[];
  status: 'recording' | 'ended' | 'cancelled';
}

/** Available and permitted by default. A recording with nothing queued ends with no transcript. */
export interface FakeSpeech extends SpeechRecognizer {
  /** Every recording started, oldest first. */
  recordings: FakeRecording[];
  modelDownloadCount: number;
  setAvailability(availability: SpeechAvailability): void;
  setPermission(permission: MicrophonePermission): void;
  /** Makes the permission 'undetermined' and refuses the prompt that follows. */
  denyNextPrompt(): void;
  /** The next recording emits `transcript` word by word, and ends with it when stopped. */
  queueTranscript(transcript: string): void;
  /** The next recording emits `transcript`, then ends by itself with `error`. */
  queueError(error: RecordingError, transcript?: string): void;
}

function playRecording(result: RecordingResult, options: RecordingOptions) {
  const recording: FakeRecording = {
    vocabularyHints: options.vocabularyHints,
    status: 'recording',
  };
  const timer = setTimeout(stop, MAX_RECORDING_MS);

  function stop(): void {
    if (recording.status !== 'recording') return;
    recording.status = 'ended';
    clearTimeout(timer);
    options.onEnd(result);
  }

  function cancel(): void {
    if (recording.status !== 'recording') return;
    recording.status = 'cancelled';
    clearTimeout(timer);
  }

  // Like the real adapter, this calls no callback before `startRecording` has returned.
  void Promise.resolve().then(() => {
    if (recording.status !== 'recording') return;
    const words = result.transcript.split(' ').filter(Boolean);
    words.forEach((_word, index) => {
      options.onLevel(0.5);
      options.onTranscript(words.slice(0, index + 1).join(' '));
    });
    if (result.error) stop();
  });

  return { recording, stop, cancel };
}

export function createFakeSpeech(): FakeSpeech {
  const queuedResults: RecordingResult[] = [];
  let availability: SpeechAvailability = { isAvailable: true };
  let permission: MicrophonePermission = 'granted';
  let promptResponse: MicrophonePermission = 'granted';

  function takeNextResult(): RecordingResult {
    if (!availability.isAvailable) return { transcript: '', error: 'language_unavailable' };
    if (permission !== 'granted') return { transcript: '', error: 'permission_denied' };
    return queuedResults.shift() ?? { transcript: '', error: null };
  }

  const speech: FakeSpeech = {
    recordings: [],
    modelDownloadCount: 0,
    setAvailability(nextAvailability) {
      availability = nextAvailability;
    },
    setPermission(nextPermission) {
      permission = nextPermission;
      promptResponse = 'granted';
    },
    denyNextPrompt() {
      permission = 'undetermined';
      promptResponse = 'denied';
    },
    queueTranscript(transcript) {
      queuedResults.push({ transcript, error: null });
    },
    queueError(error, transcript = '') {
      queuedResults.push({ transcript, error });
    },

    getAvailability: async () => availability,
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = promptResponse;
      return permission === 'granted';
    },
    async requestModelDownload() {
      speech.modelDownloadCount += 1;
    },
    startRecording(options) {
      const { recording, stop, cancel } = playRecording(takeNextResult(), options);
      speech.recordings.push(recording);
      return { stop, cancel };
    },
  };
  return speech;
}
