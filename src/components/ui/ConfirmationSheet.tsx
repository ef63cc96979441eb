import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Column } from './Flex';
import { Text } from './Text';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isConfirmDisabled?: boolean;
  /** Set while the confirmed action runs. The sheet then cannot be confirmed or closed. */
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a destructive action. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isConfirmDisabled = false,
  isBusy = false,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps) {
  function handleClose() {
    if (!isBusy) onCancel();
  }

  return (
    <BottomSheet title={title} onClose={handleClose}>
      <Text variant="message" color="softText">
        {message}
      </Text>
      <Column>
        <Button
          variant="destructive"
          label={confirmLabel}
          isDisabled={isConfirmDisabled || isBusy}
          onPress={onConfirm}
        />
        <Button variant="secondary" label={cancelLabel} isDisabled={isBusy} onPress={onCancel} />
      </Column>
    </BottomSheet>
  );
}
