import { useState } from 'react';

import { Card, EmptyView, ListItem, ScreenLayout, useAnnouncement } from '../components/ui';
import { EraseSheet } from '../features/backup';
import { NewerDatabaseError } from '../storage/migrations';
import { isCorruptionError } from '../storage/sqliteRepository';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry(): void;
  onOpenRestore(): void;
  onErase(): Promise<void>;
}

function explainError(error: unknown): { title: string; message: string } {
  if (error instanceof NewerDatabaseError) {
    return {
      title: 'Your data is from a newer Thaw',
      message: 'Update Thaw to open it. Nothing has been changed or deleted.',
    };
  }
  if (isCorruptionError(error)) {
    return {
      title: 'Some of your data is damaged',
      message:
        "Thaw can't read part of it, and has deleted nothing. If trying again doesn't help, you can restore an export.",
    };
  }
  return {
    title: "Thaw couldn't open your data",
    message:
      "Nothing has been deleted. If your phone's storage is full, free some space and try again.",
  };
}

export function StartupErrorScreen({
  error,
  onRetry,
  onOpenRestore,
  onErase,
}: StartupErrorScreenProps) {
  const [isEraseSheetOpen, setIsEraseSheetOpen] = useState(false);
  const { title, message } = explainError(error);
  useAnnouncement(`${title}. ${message}`);

  return (
    <ScreenLayout title="Thaw">
      <EmptyView
        icon="alert-circle"
        title={title}
        message={message}
        action={{ label: 'Try again', onPress: onRetry }}
      />
      <Card overline="If that doesn't work">
        <ListItem
          icon="folder-open"
          tone="accent"
          title="Restore from a file"
          subtitle="Replace this data with an export"
          onPress={onOpenRestore}
        />
        <ListItem
          icon="trash"
          tone="weak"
          title="Start again"
          subtitle="Erase this data for good"
          onPress={() => setIsEraseSheetOpen(true)}
        />
      </Card>
      {isEraseSheetOpen && (
        <EraseSheet onErase={onErase} onCancel={() => setIsEraseSheetOpen(false)} />
      )}
    </ScreenLayout>
  );
}
