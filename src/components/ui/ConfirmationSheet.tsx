import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Column } from './Flex';
import { Text } from './Text';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a destructive action. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmationSheetProps) {
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <Text variant="message" color="softText">
        {message}
      </Text>
      <Column>
        <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
        <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
      </Column>
    </BottomSheet>
  );
}
