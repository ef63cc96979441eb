import { View } from 'react-native';

import { Icon, Text, Touchable } from '../../../components/ui';
import { cornerRadius, createStyleHook, layoutStyles, spacing } from '../../../theme';

const TITLE = 'Quick help';
const SUBTITLE = 'Words to use right now';

export function QuickHelpBanner({ onPress }: { onPress(): void }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${TITLE}. ${SUBTITLE}`} onPress={onPress} style={styles.banner}>
      <Icon name="help-buoy" size={28} color="okay" />
      <View style={layoutStyles.fill}>
        <Text variant="heading" color="okay">
          {TITLE}
        </Text>
        <Text variant="caption" color="okay">
          {SUBTITLE}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="okay" />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.smd,
    borderRadius: cornerRadius.lg,
    backgroundColor: palette.okay.tint,
  },
}));
