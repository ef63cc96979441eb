import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmationSheet } from '../../../components/ui';
import { formatCount } from '../../../lib/text';

/** While `starCount` is above 0, asks before any navigation action removes the screen. */
export function UnsavedStarsGuard({ starCount }: { starCount: number }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(starCount > 0, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      title="Leave without saving?"
      message={`You haven't saved your ${formatCount(starCount, 'starred topic')} to a prep list yet.`}
      confirmLabel="Discard stars"
      cancelLabel="Stay here"
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
