import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from '../../../../components/ui';

/** Asks before the close button, Android's back button or iOS's back swipe discards a reply. */
export function UnsentReplyGuard({ hasUnsentReply }: { hasUnsentReply: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsentReply, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      title="Leave without sending?"
      message="The reply you've started won't be kept."
      confirmLabel="Leave"
      cancelLabel="Keep my reply"
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
