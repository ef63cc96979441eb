import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorEvent,
  type ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';
import { AppState, Platform } from 'react-native';

import { restoreAudioSession } from './audioSession';
import { classifyError } from './recordingErrors';
import { TranscriptBuffer } from './transcriptBuffer';
import { MAX_RECORDING_MS, type RecordingError, type RecordingOptions } from './types';

/** How long to wait for `end` after `stop()` or an error. The library sometimes never sends it. */
export const END_TIMEOUT_MS = 3_000;
/** How long to wait for `end` after `abort()`. */
export const ABORT_TIMEOUT_MS = 1_000;

const VOLUME_INTERVAL_MS = 100;
const MIN_VOLUME = -2;
const MAX_VOLUME = 10;

type SessionState = 'pending' | 'listening' | 'stopping' | 'aborting' | 'released';

function convertVolumeToLevel(volume: number): number {
  return Math.min(1, Math.max(0, (volume - MIN_VOLUME) / (MAX_VOLUME - MIN_VOLUME)));
}

/** Before iOS 18, the text starts again after a pause and no final marks the boundary. */
function omitsFinalAtPause(): boolean {
  return Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 18;
}

/** One use of the native recogniser, from `start()` to its `end` event. */
export class RecordingSession {
  private state: SessionState = 'pending';
  private error: RecordingError | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private subscriptions: { remove(): void }[] = [];
  private readonly transcript = new TranscriptBuffer({ detectsRestarts: omitsFinalAtPause() });
  private onRelease: (() => void) | undefined;

  constructor(private readonly options: RecordingOptions) {}

  /** Starts the recogniser, unless the session has already ended. Resolves once it is idle again. */
  async run(locale: string): Promise<void> {
    if (this.state !== 'pending') return;
    await new Promise<void>((resolve) => {
      this.onRelease = resolve;
      if (AppState.currentState === 'background') this.finish('interrupted');
      else this.startRecognizer(locale);
    });
  }

  stop(): void {
    if (this.state === 'pending') {
      this.finish(null);
    } else if (this.state === 'listening') {
      this.waitForEnd();
      ExpoSpeechRecognitionModule.stop();
    }
  }

  cancel(): void {
    if (this.state === 'pending') {
      this.release();
    } else if (this.isActive()) {
      this.state = 'aborting';
      this.replaceTimer(() => this.release(), ABORT_TIMEOUT_MS);
      ExpoSpeechRecognitionModule.abort();
    }
  }

  /** Reports the words captured so far, without waiting for the recogniser. */
  finish(error: RecordingError | null): void {
    if (!this.isActive()) return;
    this.cancel();
    this.options.onEnd({ transcript: this.transcript.getText(), error });
  }

  /** True until the result is reported or the recording is cancelled. */
  private isActive(): boolean {
    return this.state !== 'aborting' && this.state !== 'released';
  }

  private startRecognizer(locale: string): void {
    this.state = 'listening';
    this.addListeners();
    this.replaceTimer(() => this.stop(), MAX_RECORDING_MS);
    try {
      ExpoSpeechRecognitionModule.start({
        lang: locale,
        requiresOnDeviceRecognition: true,
        // Without `continuous`, the first pause ends the recording.
        continuous: true,
        interimResults: true,
        addsPunctuation: true,
        maxAlternatives: 1,
        contextualStrings: this.options.vocabularyHints,
        volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
      });
    } catch {
      this.finish('interrupted');
    }
  }

  private addListeners(): void {
    this.subscriptions = [
      ExpoSpeechRecognitionModule.addListener('result', (event) => this.handleResult(event)),
      // Android sends `nomatch` in place of a segment's final and keeps listening.
      ExpoSpeechRecognitionModule.addListener('nomatch', () => this.transcript.commitPartial()),
      ExpoSpeechRecognitionModule.addListener('error', (event) => this.handleError(event)),
      ExpoSpeechRecognitionModule.addListener('end', () => this.handleEnd()),
      ExpoSpeechRecognitionModule.addListener('volumechange', ({ value }) => {
        if (this.state === 'listening') this.options.onLevel(convertVolumeToLevel(value));
      }),
      AppState.addEventListener('change', (appState) => {
        if (appState === 'background') this.finish('interrupted');
      }),
    ];
  }

  private handleResult({ results, isFinal }: ExpoSpeechRecognitionResultEvent): void {
    if (!this.isActive()) return;
    const text = results[0]?.transcript ?? '';
    if (isFinal) this.transcript.addFinal(text);
    else this.transcript.addPartial(text, Date.now());
    this.options.onTranscript(this.transcript.getText());
  }

  private handleError(event: ExpoSpeechRecognitionErrorEvent): void {
    const error = classifyError(event);
    // After `stop()`, Android often sends a 'client' error in place of the final.
    if (this.state === 'stopping' && error === 'interrupted') return;
    this.error ??= error;
    if (this.state === 'listening') this.waitForEnd();
  }

  private handleEnd(): void {
    const wasActive = this.isActive();
    // iOS mutes haptics until the audio session is restored, so release precedes `onEnd`.
    this.release();
    if (wasActive) this.options.onEnd({ transcript: this.transcript.getText(), error: this.error });
  }

  private waitForEnd(): void {
    this.state = 'stopping';
    this.replaceTimer(() => this.finish(this.error), END_TIMEOUT_MS);
  }

  private replaceTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private release(): void {
    if (this.state !== 'pending') restoreAudioSession();
    this.state = 'released';
    clearTimeout(this.timer);
    this.subscriptions.forEach((subscription) => subscription.remove());
    this.onRelease?.();
  }
}
