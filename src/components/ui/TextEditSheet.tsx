import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { durationMs } from '../../theme';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Column } from './Flex';
import { LabelledInput, type LabelledInputProps, type TextInputHandle } from './LabelledInput';
import { Notice } from './Notice';
import { Text } from './Text';
import { useSubmit } from './useSubmit';

interface TextEditSheetProps extends Pick<
  LabelledInputProps,
  'label' | 'placeholder' | 'multiline' | 'autoCapitalize'
> {
  title: string;
  /** Guidance shown above the field. */
  description?: string;
  initialText?: string;
  /** Returns the message to show beside the field, or undefined when `text` is valid. */
  validateText(text: string): string | undefined;
  /** Receives trimmed, valid text. If it rejects, the sheet stays open and offers a retry. */
  onSave(text: string): Promise<unknown>;
  /** Called after a save, or when the learner leaves without one. */
  onClose(): void;
}

/** Edits one piece of text. Closing it with unsaved changes asks first. */
export function TextEditSheet({
  title,
  description,
  initialText = '',
  validateText,
  onSave,
  onClose,
  ...inputProps
}: TextEditSheetProps) {
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const isChanged = text.trim() !== initialText.trim();
  const error = validateText(text);
  const inputRef = useRef<TextInputHandle>(null);

  // `autoFocus` opens no keyboard on Android, where a modal's window gains focus after it mounts.
  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), durationMs.slow);
    return () => clearTimeout(timer);
  }, []);

  const saveText = useSubmit(async () => {
    setHasSubmitted(true);
    if (error) return;
    await onSave(text.trim());
    onClose();
  });

  function askBeforeClosing() {
    // On a small phone the keyboard would push the question and its buttons out of view.
    Keyboard.dismiss();
    setIsConfirmingClose(true);
  }

  return (
    <BottomSheet title={title} onClose={isChanged ? askBeforeClosing : onClose}>
      {description !== undefined && <Text color="softText">{description}</Text>}
      <LabelledInput
        {...inputProps}
        ref={inputRef}
        value={text}
        onChangeText={setText}
        returnKeyType={inputProps.multiline ? 'default' : 'done'}
        onSubmitEditing={inputProps.multiline ? undefined : () => saveText()}
        error={hasSubmitted || text.trim() !== '' ? error : undefined}
      />
      {isConfirmingClose && (
        <Notice isAnnounced tone="okay" icon="help-circle" title="Save your changes?" />
      )}
      <Column>
        <Button label="Save" onPress={saveText} />
        {isConfirmingClose && (
          <Button variant="destructive" label="Discard changes" onPress={onClose} />
        )}
      </Column>
    </BottomSheet>
  );
}
