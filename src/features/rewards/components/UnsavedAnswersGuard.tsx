import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmationSheet } from '../../../components/ui';

interface UnsavedAnswersGuardProps {
  title: string;
  /** Called when the confirmation opens. */
  onPrompt?(): void;
}

/** While mounted, asks before the close button, Android's back button or a back swipe leaves. */
export function UnsavedAnswersGuard({ title, onPrompt }: UnsavedAnswersGuardProps) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(true, ({ data }) => {
    onPrompt?.();
    setPendingAction(data.action);
  });

  if (!pendingAction) return null;
  return (
    <ConfirmationSheet
      title={title}
      message="If you leave now, your answers won't be saved or earn XP."
      confirmLabel="Leave"
      cancelLabel="Stay"
      onConfirm={() => {
        setPendingAction(null);
        navigation.dispatch(pendingAction);
      }}
      onCancel={() => setPendingAction(null)}
    />
  );
}
