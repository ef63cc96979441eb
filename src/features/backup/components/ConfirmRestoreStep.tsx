import { useState } from 'react';

import {
  Button,
  ConfirmationSheet,
  Notice,
  ScreenLayout,
  useAnnouncement,
  useSubmit,
  useToast,
} from '../../../components/ui';
import type { Backup } from '../../../rules/backup/format';
import type { ProgressListener } from '../../../storage/learnerData';
import type { DataSummary } from '../../../storage/reports/backupReports';
import type { RestoreOutcome } from '../../../store/thunks/backup';
import type { LearnerData } from '../../../types/records';
import { BackupCard } from './BackupCard';
import { RestoringStep } from './RestoringStep';

/** Where a file is restored to. */
export interface RestoreTarget {
  /** False on a fresh install, where a restore replaces nothing. */
  hasStoredData: boolean;
  /** Absent when the stored data cannot be read. */
  storedSummary?: DataSummary;
  /** Called with validated data, after the learner has confirmed. */
  onRestore(data: LearnerData, onProgress: ProgressListener): Promise<RestoreOutcome>;
}

interface ConfirmRestoreStepProps extends RestoreTarget {
  backup: Backup;
  onChooseFile(): void;
}

export function ConfirmRestoreStep({
  backup,
  hasStoredData,
  storedSummary,
  onRestore,
  onChooseFile,
}: ConfirmRestoreStepProps) {
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [progress, setProgress] = useState<number | null>(null);
  useAnnouncement('This file is ready to restore.');

  const restoreBackup = useSubmit(async () => {
    setIsConfirming(false);
    setProgress(0);
    try {
      const { isReminderBlocked } = await onRestore(backup.data, setProgress);
      showToast({
        message: isReminderBlocked
          ? 'Your data is restored. The reminder is off, because notifications are off for Thaw.'
          : 'Your data is restored.',
      });
    } finally {
      setProgress(null);
    }
  }, "Couldn't restore that file. Your phone's storage may be full.");

  if (progress !== null) return <RestoringStep progress={progress} />;

  const restoreButton = (
    <Button
      label="Restore this file"
      onPress={hasStoredData ? () => setIsConfirming(true) : restoreBackup}
    />
  );
  return (
    <ScreenLayout title="Restore" exitButton="back" footer={restoreButton}>
      <BackupCard backup={backup} storedSummary={hasStoredData ? storedSummary : undefined} />
      {hasStoredData && (
        <Notice
          tone="okay"
          icon="swap-horizontal"
          title="This replaces your data"
          message="The journal, progress and settings on this phone will be removed. They are not merged with the file."
        />
      )}
      <Button variant="text" isCompact label="Choose another file" onPress={onChooseFile} />
      {isConfirming && (
        <ConfirmationSheet
          title="Replace your data?"
          message="Anything in Thaw that isn't in the file will be lost. This can't be undone."
          confirmLabel="Replace my data"
          isConfirmDelayed
          onConfirm={restoreBackup}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ScreenLayout>
  );
}
