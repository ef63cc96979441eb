import { useHasDelayElapsed } from '../../lib/useHasDelayElapsed';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Column } from './Flex';
import { Text } from './Text';

/** Longer than the gap between the taps of a double tap. */
const CONFIRM_DELAY_MS = 600;

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Briefly disables confirming after each new `title`, so that a double tap cannot confirm. */
  isConfirmDelayed?: boolean;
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
  isConfirmDelayed = false,
  isBusy = false,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps) {
  const hasDelayElapsed = useHasDelayElapsed(CONFIRM_DELAY_MS, title);
  const isConfirmDisabled = isBusy || (isConfirmDelayed && !hasDelayElapsed);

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
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button variant="secondary" label={cancelLabel} isDisabled={isBusy} onPress={onCancel} />
      </Column>
    </BottomSheet>
  );
}
