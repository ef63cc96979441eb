import { useContext, useEffect, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cornerRadius, createStyleHook, layoutStyles, spacing } from '../../../theme';
import { Button } from '../Button';
import { Entrance } from '../Entrance';
import { Row } from '../Flex';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { ToastStateContext, useToast, type Toast } from './ToastProvider';

/** Keeps the header's buttons reachable while a toast is shown. */
const HEADER_CLEARANCE = 60;

/** Draws the current toast. A modal covers the root outlet, so each modal mounts its own. */
export function ToastOutlet() {
  const outletId = useId();
  const { registerOutlet } = useToast();
  const { toast, activeOutletId } = useContext(ToastStateContext);
  useEffect(() => registerOutlet(outletId), [registerOutlet, outletId]);
  return toast && activeOutletId === outletId ? <ToastCard toast={toast} /> : null;
}

function ToastCard({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hideToast } = useToast();
  const { message, isError, action } = toast;
  useAnnouncement(message);

  function runAction() {
    hideToast(toast);
    action?.onPress();
  }

  return (
    <View role="alert" style={[styles.position, { top: insets.top + HEADER_CLEARANCE }]}>
      <Entrance
        from="above"
        style={[layoutStyles.centredColumn, styles.card, isError && styles.errorCard]}
      >
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? 'weak' : 'good'}
          size={22}
        />
        <Row canWrap gap="none" justify="flex-end" style={layoutStyles.fill}>
          <Text style={styles.message}>{message}</Text>
          {action && <Button variant="text" isCompact label={action.label} onPress={runAction} />}
        </Row>
        <IconButton
          icon="close"
          label="Dismiss"
          color="softText"
          onPress={() => hideToast(toast)}
        />
      </Entrance>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  position: { position: 'absolute', left: spacing.md, right: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: cornerRadius.lg,
    backgroundColor: palette.card,
    boxShadow: `0 8px 24px ${palette.strongShadow}`,
  },
  errorCard: { borderColor: palette.weak.foreground },
  message: { flexGrow: 1, flexBasis: 150, paddingLeft: spacing.sm, paddingVertical: spacing.sm },
}));
