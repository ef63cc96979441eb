import { useState } from 'react';

import { ConfirmationSheet, useAnnouncement, useSubmit } from '../../../components/ui';

const STEPS = {
  first: {
    title: 'Erase all data?',
    message:
      'This removes your journal, progress, badges, prep lists and settings from this phone. Exports that you keep elsewhere are not affected.',
    confirmLabel: 'Yes, continue',
  },
  final: {
    title: 'Are you sure?',
    message: "This can't be undone. Without an export, there is no way to get your data back.",
    confirmLabel: 'Erase everything',
  },
};

interface EraseSheetProps {
  /** If it rejects, the sheet stays open and offers a retry. */
  onErase(): Promise<void>;
  onCancel(): void;
}

/** Asks twice before all data is erased. */
export function EraseSheet({ onErase, onCancel }: EraseSheetProps) {
  const [step, setStep] = useState<keyof typeof STEPS>('first');
  const [isErasing, setIsErasing] = useState(false);
  const { title, message, confirmLabel } = STEPS[step];
  useAnnouncement(step === 'final' ? `${title} ${message}` : undefined);

  const eraseData = useSubmit(async () => {
    setIsErasing(true);
    try {
      await onErase();
    } finally {
      setIsErasing(false);
    }
  }, "Couldn't erase your data. It is still on this phone.");

  return (
    <ConfirmationSheet
      title={title}
      message={message}
      confirmLabel={isErasing ? 'Erasing…' : confirmLabel}
      cancelLabel="Keep my data"
      isConfirmDelayed
      isBusy={isErasing}
      onConfirm={step === 'first' ? () => setStep('final') : eraseData}
      onCancel={onCancel}
    />
  );
}
