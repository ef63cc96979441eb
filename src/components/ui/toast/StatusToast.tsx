import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cornerRadius, createStyleHook, spacing } from '../../../theme';
import { Entrance } from '../Entrance';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

/** Clears the tab bar and a screen's footer button. */
const FOOTER_CLEARANCE = 92;

/** A brief confirmation that lets touches through. */
export function StatusToast({ message }: { message: string }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(message, { isQueued: true });
  return (
    <View role="status" style={[styles.position, { bottom: insets.bottom + FOOTER_CLEARANCE }]}>
      <Entrance style={styles.pill}>
        <Text align="center" style={styles.message}>
          {message}
        </Text>
      </Entrance>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  position: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: cornerRadius.xl,
    backgroundColor: palette.text,
    boxShadow: `0 4px 16px ${palette.strongShadow}`,
  },
  message: { color: palette.page },
}));
