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
import { useToast, type Toast } from './ToastProvider';

/** Keeps the header's buttons reachable. */
const HEADER_CLEARANCE = 60;

/** Sits at the top, where the keyboard cannot cover it. */
export function ErrorToast({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hideToast } = useToast();
  useAnnouncement(toast.message);

  function retryAction() {
    hideToast(toast);
    toast.onRetry?.();
  }

  return (
    <View role="alert" style={[styles.position, { top: insets.top + HEADER_CLEARANCE }]}>
      <Entrance from="above" style={[layoutStyles.centredColumn, styles.card]}>
        <Icon name="alert-circle" color="weak" size={22} />
        <Row canWrap gap="none" justify="flex-end" style={layoutStyles.fill}>
          <Text style={styles.message}>{toast.message}</Text>
          <Button variant="text" isCompact label="Retry" onPress={retryAction} />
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
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: palette.weak.foreground,
    borderRadius: cornerRadius.lg,
    backgroundColor: palette.card,
    boxShadow: `0 8px 24px ${palette.strongShadow}`,
  },
  message: { flexGrow: 1, flexBasis: 150, paddingLeft: spacing.sm, paddingVertical: spacing.sm },
}));
