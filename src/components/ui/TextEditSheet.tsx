import { useState } from 'react';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Column } from './Flex';
import { LabelledInput, type LabelledInputProps } from './LabelledInput';
import { Notice } from './Notice';
import { useSubmit } from './useSubmit';

interface TextEditSheetProps extends Pick<
  LabelledInputProps,
  'label' | 'placeholder' | 'multiline' | 'autoCapitalize'
> {
  title: string;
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

  const saveText = useSubmit(async () => {
    setHasSubmitted(true);
    if (error) return;
    await onSave(text.trim());
    onClose();
  });

  return (
    <BottomSheet title={title} onClose={isChanged ? () => setIsConfirmingClose(true) : onClose}>
      <LabelledInput
        {...inputProps}
        autoFocus
        value={text}
        onChangeText={setText}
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
