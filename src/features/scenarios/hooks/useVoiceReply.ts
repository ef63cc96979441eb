import { useState } from 'react';

import { useSubmit } from '../../../components/ui';
import type { RecordingError, RecordingResult } from '../../../device/speech/types';
import { splitWords } from '../../../lib/words';
import { useMicrophonePermission } from './useMicrophonePermission';
import { useRecording } from './useRecording';

export type VoiceFailure = RecordingError | 'empty';

interface VoiceReplyOptions {
  vocabularyHints: string[];
  draftText: string;
  onDraftChange(text: string): void;
  onSubmit(text: string): Promise<void>;
}

/**
 * Records a reply and submits it when the recording ends. Captured words become the draft first, so
 * they survive a recogniser error or a failed write, and the next recording is appended to them.
 */
export function useVoiceReply({
  vocabularyHints,
  draftText,
  onDraftChange,
  onSubmit,
}: VoiceReplyOptions) {
  const { isDenied, reportRefusal } = useMicrophonePermission();
  const [failure, setFailure] = useState<VoiceFailure | null>(null);
  const submitText = useSubmit(onSubmit);
  const appendToDraft = (transcript: string) => `${draftText} ${transcript}`.trim();

  async function handleResult({ transcript, error }: RecordingResult) {
    const hasWords = splitWords(transcript).length > 0;
    if (hasWords) onDraftChange(appendToDraft(transcript));

    if (error === 'permission_denied') reportRefusal();
    else if (error) setFailure(error);
    else if (hasWords) await submitText(appendToDraft(transcript));
    else setFailure('empty');
  }

  const { transcript, startRecording, ...recording } = useRecording(vocabularyHints, handleResult);

  return {
    ...recording,
    failure: isDenied ? 'permission_denied' : failure,
    replyText: recording.isRecording ? appendToDraft(transcript) : draftText,
    startRecording() {
      setFailure(null);
      void startRecording();
    },
    sendDraft: () => submitText(draftText),
    discardDraft() {
      setFailure(null);
      onDraftChange('');
    },
  };
}
