import { useState } from 'react';

import { Button, Notice, Text, useSubmit, useToast } from '../../../components/ui';
import { useDevice } from '../../../device/deviceContext';
import type { SpeechUnavailableReason } from '../../../device/speech/types';
import { useStoreDispatch } from '../../../store/hooks';
import { checkSpeechAvailability } from '../../../store/thunks/speechAvailability';

const EXPLANATIONS: Record<SpeechUnavailableReason, string> = {
  os_too_old:
    "This version of Android may send speech over the internet, so Thaw doesn't use it. Voice practice needs Android 13 or later.",
  no_on_device_recognizer:
    "This phone isn't set up to understand speech offline, and Thaw never sends your voice anywhere. Turning on English dictation or voice typing in your phone's settings may enable it.",
  model_not_installed:
    'This phone needs its English speech pack to understand you offline. Your phone downloads it once, over the internet.',
  system_language_not_english:
    "Thaw can only be sure that your voice stays on this phone when the phone's language is English. You can change the language in your phone's settings.",
};

/** Says why voice practice is hidden, and offers what could enable it. */
export function VoiceUnavailableHelp({ reason }: { reason: SpeechUnavailableReason }) {
  const dispatch = useStoreDispatch();
  const { speech } = useDevice();
  const { showToast } = useToast();
  // The request can stay pending for the whole download, or resolve when it is merely queued.
  const [downloadStatus, setDownloadStatus] = useState<'idle' | 'pending' | 'requested'>('idle');
  const isModelMissing = reason === 'model_not_installed';

  const requestDownload = useSubmit(async () => {
    setDownloadStatus('pending');
    try {
      await speech.requestModelDownload();
    } catch (error) {
      setDownloadStatus('idle');
      throw error;
    }
    setDownloadStatus('requested');
    await dispatch(checkSpeechAvailability());
  }, "Your phone couldn't download the speech pack.");

  const recheckAvailability = useSubmit(async () => {
    const { isAvailable } = await dispatch(checkSpeechAvailability());
    showToast({
      message: isAvailable ? 'Voice practice is ready.' : "Voice practice isn't available yet.",
    });
  });

  return (
    <>
      <Text color="softText">{EXPLANATIONS[reason]}</Text>
      {isModelMissing && downloadStatus !== 'idle' && (
        <Notice
          isAnnounced
          icon="time"
          title="Download requested"
          message="It can take a while, and your phone may wait for Wi-Fi. You can carry on using Thaw."
        />
      )}
      {isModelMissing && downloadStatus !== 'pending' && (
        <Button isCompact label="Download speech pack" onPress={requestDownload} />
      )}
      {(isModelMissing || reason === 'no_on_device_recognizer') && (
        <Button variant="secondary" isCompact label="Check again" onPress={recheckAvailability} />
      )}
    </>
  );
}
