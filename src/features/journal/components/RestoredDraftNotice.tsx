import { useState } from 'react';

import { Button, Notice } from '../../../components/ui';
import { DiscardDraftSheet } from './DiscardDraftSheet';

interface RestoredDraftNoticeProps {
  isEdit: boolean;
  onDiscard(): Promise<void>;
}

export function RestoredDraftNotice({ isEdit, onDiscard }: RestoredDraftNoticeProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Notice
      tone="brand"
      icon="document-text"
      title={isEdit ? 'Showing your unsaved changes' : 'Your draft, as you left it'}
    >
      <Button
        variant="text"
        isCompact
        label="Discard draft"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DiscardDraftSheet onDiscard={onDiscard} onCancel={() => setIsConfirming(false)} />
      )}
    </Notice>
  );
}
