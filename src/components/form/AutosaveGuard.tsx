import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Autosave } from '../../lib/autosave';
import { useObservedValue } from '../../lib/observable';
import { ConfirmationSheet, useToast } from '../ui';

const FAILURE_REASON = "Your phone's storage may be full.";
const REFUSAL_REASON = 'Some of your text is too long to keep.';

/** Reports a failed autosave. Before the screen closes it saves, and asks if that is impossible. */
export function AutosaveGuard({ autosave }: { autosave: Autosave }) {
  const navigation = useNavigation();
  const { showToast, hideToast } = useToast();
  const hasUnsavedChanges = useObservedValue(autosave, (state) => state.hasUnsavedChanges);
  const hasFailed = useObservedValue(autosave, (state) => state.hasFailed);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function leaveScreen(action: NavigationAction) {
    setBlockedAction(null);
    // After a double tap, the second action would close the screen below.
    if (navigation.isFocused()) navigation.dispatch(action);
  }

  usePreventRemove(hasUnsavedChanges, async ({ data: { action } }) => {
    if (await autosave.flushChanges()) leaveScreen(action);
    else setBlockedAction(action);
  });

  // One toast for a series of failures, so that it does not interrupt each keystroke.
  useEffect(() => {
    if (!hasFailed || blockedAction) return;
    const toast = {
      message: `Couldn't keep your latest changes. ${FAILURE_REASON}`,
      async onRetry() {
        await autosave.flushChanges();
        if (autosave.getState().hasFailed) showToast(toast);
      },
    };
    showToast(toast);
    return () => hideToast(toast);
  }, [autosave, blockedAction, hasFailed, hideToast, showToast]);

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      title="Leave without saving?"
      message={`${hasFailed ? FAILURE_REASON : REFUSAL_REASON} If you leave now, your latest changes will be lost.`}
      confirmLabel="Leave anyway"
      cancelLabel="Stay here"
      onConfirm={() => leaveScreen(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
