import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useDevice } from '../../../device/deviceContext';
import type { Recording, RecordingResult, SpeechRecognizer } from '../../../device/speech/types';

/** On Android a request can pause the app even when it shows no prompt, so this checks first. */
async function obtainPermission(speech: SpeechRecognizer): Promise<boolean> {
  return (await speech.getPermission()) === 'granted' || speech.requestPermission();
}

/**
 * Runs one recording at a time and cancels it when the screen loses focus. `isRecording` stays true
 * until `onResult` settles, so the idle controls do not flash while a reply is being stored.
 */
export function useRecording(
  vocabularyHints: string[],
  onResult: (result: RecordingResult) => Promise<void>,
) {
  const { speech } = useDevice();
  const [isRecording, setIsRecording] = useState(false);
  const [transcript, setTranscript] = useState('');
  const [level, setLevel] = useState(0);
  /** `recording` is unset while the permission request is pending. */
  const activeRequest = useRef<{ recording?: Recording } | null>(null);

  const cancelRecording = useCallback(() => {
    activeRequest.current?.recording?.cancel();
    activeRequest.current = null;
    setIsRecording(false);
  }, []);

  useFocusEffect(useCallback(() => cancelRecording, [cancelRecording]));

  async function handleEnd(result: RecordingResult) {
    activeRequest.current = null;
    await onResult(result);
    setIsRecording(false);
  }

  async function startRecording() {
    if (activeRequest.current) return;
    const request = {};
    activeRequest.current = request;
    const isGranted = await obtainPermission(speech).catch(() => false);
    if (activeRequest.current !== request) return;
    if (!isGranted) {
      await handleEnd({ transcript: '', error: 'permission_denied' });
      return;
    }

    setTranscript('');
    setLevel(0);
    setIsRecording(true);
    activeRequest.current.recording = speech.startRecording({
      vocabularyHints,
      onTranscript: setTranscript,
      onLevel: setLevel,
      onEnd: handleEnd,
    });
  }

  const stopRecording = () => activeRequest.current?.recording?.stop();

  return { isRecording, transcript, level, startRecording, stopRecording, cancelRecording };
}
