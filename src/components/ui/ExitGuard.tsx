import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from './ConfirmationSheet';

interface ExitGuardProps {
  isEnabled: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  /** Called when the confirmation opens. */
  onPrompt?(): void;
}

/** Asks before the header, Android's back button or iOS's back swipe removes the screen. */
export function ExitGuard({ isEnabled, onPrompt, ...sheetProps }: ExitGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isEnabled, ({ data }) => {
    Keyboard.dismiss();
    onPrompt?.();
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      {...sheetProps}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
