import { Button, Notice, useSubmit } from '../../../../components/ui';
import { useDevice } from '../../../../device/deviceContext';
import type { VoiceFailure } from '../../hooks/useVoiceReply';

interface VoiceFailureNoticeProps {
  failure: VoiceFailure;
  /** True when words were captured before the failure. */
  hasDraft: boolean;
  onSwitchToTap(): void;
}

export function VoiceFailureNotice({ failure, hasDraft, onSwitchToTap }: VoiceFailureNoticeProps) {
  const device = useDevice();
  const openSettings = useSubmit(
    () => device.openSystemSettings(),
    "Couldn't open your phone's settings.",
  );
  const tapModeButton = (
    <Button variant="secondary" label="Switch to tap mode" onPress={onSwitchToTap} />
  );

  switch (failure) {
    case 'empty':
      return <Notice isAnnounced icon="ear" title="Didn't catch that — try again" />;
    case 'interrupted':
      return (
        <Notice
          isAnnounced
          icon="pause-circle"
          title="The recording was interrupted"
          message={
            hasDraft
              ? 'Your words are still here. Send them, or tap the microphone to say more.'
              : "Tap the microphone when you're ready to try again."
          }
        />
      );
    case 'language_unavailable':
      return (
        <>
          <Notice
            isAnnounced
            icon="language"
            title="English speech isn't ready"
            message="Turn on dictation, or download English for offline speech, in your phone's settings. Then try again."
          />
          {tapModeButton}
        </>
      );
    case 'permission_denied':
      return (
        <>
          <Notice
            isAnnounced
            icon="mic-off"
            title="Thaw can't use the microphone"
            message="To speak your replies, allow the microphone in your phone's settings. Your voice stays on this phone."
          />
          <Button label="Open settings" onPress={openSettings} />
          {tapModeButton}
        </>
      );
  }
}
