import { ConfirmationSheet, useSubmit } from '../../../components/ui';

interface DiscardDraftSheetProps {
  /** If it rejects, the sheet stays open and offers a retry. */
  onDiscard(): Promise<void>;
  onCancel(): void;
}

export function DiscardDraftSheet({ onDiscard, onCancel }: DiscardDraftSheetProps) {
  const discardDraft = useSubmit(onDiscard, "Couldn't discard this draft.");
  return (
    <ConfirmationSheet
      title="Discard this draft?"
      message="Anything in it that you haven't saved will be lost. Saved reflections stay as they are."
      confirmLabel="Discard"
      cancelLabel="Keep draft"
      onConfirm={discardDraft}
      onCancel={onCancel}
    />
  );
}
