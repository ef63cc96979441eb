import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../../components/ui';
import { useHasDelayElapsed } from '../../../lib/useHasDelayElapsed';

export const DOUBLE_TAP_INTERVAL_MS = 400;

interface DoubleTapGuardProps {
  /** A change restarts the interval. */
  resetKey?: unknown;
  children: ReactNode;
}

/**
 * Ignores touches for a moment after mount. It wraps controls that appear under the learner's
 * finger, which the second tap of a double tap would otherwise press.
 */
export function DoubleTapGuard({ resetKey, children }: DoubleTapGuardProps) {
  const isEnabled = useHasDelayElapsed(DOUBLE_TAP_INTERVAL_MS, resetKey);

  // A flattened view would reparent its children on each change, and they would lose focus.
  return (
    <Column collapsable={false} style={!isEnabled && styles.disabled}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  disabled: { pointerEvents: 'none' },
});
