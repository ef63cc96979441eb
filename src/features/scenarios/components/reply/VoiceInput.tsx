import { StyleSheet } from 'react-native';

import { Button, Row, Text } from '../../../../components/ui';
import { spacing } from '../../../../theme';
import { useVoiceReply } from '../../hooks/useVoiceReply';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { CapturedText } from './CapturedText';
import { RecordButton } from './RecordButton';
import { RecordingStatus } from './RecordingStatus';
import type { FreeInputProps } from './types';
import { VoiceFailureNotice } from './VoiceFailureNotice';

interface VoiceInputProps extends FreeInputProps {
  vocabularyHints: string[];
}

/** Holds the live transcript and level, so that their updates do not re-render the chat. */
export function VoiceInput({
  hintButton,
  onInputMethodChange,
  onStart,
  ...options
}: VoiceInputProps) {
  const voice = useVoiceReply(options);
  const { failure, isRecording, replyText } = voice;
  const hasDraft = !isRecording && replyText !== '';
  const sideButton = { variant: 'secondary', style: styles.sideButton } as const;

  function startRecording() {
    onStart();
    voice.startRecording();
  }

  function getLeadingButton() {
    if (isRecording) return { label: 'Cancel', onPress: voice.cancelRecording };
    if (hasDraft) return { label: 'Discard', onPress: voice.discardDraft };
    return { label: 'Type', icon: 'keypad', onPress: () => onInputMethodChange('text') } as const;
  }

  return (
    <>
      {failure && (
        <VoiceFailureNotice
          failure={failure}
          hasDraft={hasDraft}
          onSwitchToTap={() => onInputMethodChange('tap')}
        />
      )}
      {(isRecording || hasDraft) && <CapturedText text={replyText} />}
      {isRecording && <RecordingStatus level={voice.level} />}
      {!failure && !isRecording && !hasDraft && (
        <Text variant="caption" color="softText" align="center">
          Your voice stays on this phone
        </Text>
      )}
      {failure === 'permission_denied' ? (
        <Button
          isCompact
          variant="text"
          label="Type instead"
          onPress={() => onInputMethodChange('text')}
        />
      ) : (
        <DoubleTapGuard resetKey={isRecording}>
          <Row canWrap justify="space-between">
            <Button {...sideButton} {...getLeadingButton()} />
            <RecordButton
              isRecording={isRecording}
              onPress={isRecording ? voice.stopRecording : startRecording}
            />
            {hasDraft ? (
              <Button {...sideButton} label="Send" onPress={voice.sendDraft} />
            ) : (
              // A hint's announcement would be recorded as part of the reply.
              <Button
                {...sideButton}
                {...hintButton}
                icon="bulb-outline"
                isDisabled={isRecording}
              />
            )}
          </Row>
        </DoubleTapGuard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sideButton: { minWidth: '32%', paddingHorizontal: spacing.sm },
});
