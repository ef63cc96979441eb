export const MAX_RECORDING_MS = 30_000;

export type SpeechUnavailableReason =
  /** Android before 13 has no recogniser that is guaranteed to stay on the device. */
  | 'os_too_old'
  | 'no_on_device_recognizer'
  /** Android: the English model is missing; `requestModelDownload` can install it. */
  | 'model_not_installed'
  /** iOS: on-device support can only be verified for the phone's default language. */
  | 'system_language_not_english';

export type SpeechAvailability =
  { isAvailable: true } | { isAvailable: false; reason: SpeechUnavailableReason };

/** 'undetermined' means that the system prompt can still be shown. */
export type MicrophonePermission = 'granted' | 'undetermined' | 'denied';

export type RecordingError = 'permission_denied' | 'language_unavailable' | 'interrupted';

export interface RecordingResult {
  /** Every word captured, also when `error` is set. Empty when nothing was heard. */
  transcript: string;
  error: RecordingError | null;
}

export interface RecordingOptions {
  /** Words that the recogniser should favour. */
  vocabularyHints: string[];
  /** Receives the whole transcript so far. */
  onTranscript(transcript: string): void;
  /** Receives the input level, from 0 to 1. */
  onLevel(level: number): void;
  /** Called exactly once, unless the recording is cancelled. */
  onEnd(result: RecordingResult): void;
}

export interface Recording {
  /** Finishes the recording and leads to `onEnd`. Automatic after `MAX_RECORDING_MS`. */
  stop(): void;
  /** Discards the recording. No callback is called afterwards. */
  cancel(): void;
}

/** On-device speech recognition. An implementation must never send audio off the device. */
export interface SpeechRecognizer {
  /** Independent of permission. Never rejects. */
  getAvailability(): Promise<SpeechAvailability>;
  getPermission(): Promise<MicrophonePermission>;
  /** Resolves to true when microphone access is granted. */
  requestPermission(): Promise<boolean>;
  /** Asks the operating system to install its English model. Call only on a learner's request. */
  requestModelDownload(): Promise<void>;
  startRecording(options: RecordingOptions): Recording;
}
