import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, fontFamily, MIN_TARGET_SIZE, spacing } from '../../theme';
import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';

const EXIT_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Go back' },
  close: { icon: 'close', label: 'Close' },
} as const;

/** Like the system's navigation bars, the title grows less than body text, to leave room for it. */
const MAX_TITLE_SCALE = 1.3;

export interface ScreenHeaderProps {
  title: string;
  /** The button that leaves the screen. Omitted on the first screen of a tab. */
  exitButton?: keyof typeof EXIT_BUTTONS;
  /** Replaces the default of going back one screen. */
  onExit?(): void;
  action?: IconButtonProps;
}

export function ScreenHeader({ title, exitButton, onExit, action }: ScreenHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <View style={styles.side}>
        {exitButton && (
          <IconButton {...EXIT_BUTTONS[exitButton]} onPress={onExit ?? navigation.goBack} />
        )}
      </View>
      <Text
        role="heading"
        variant="titleSmall"
        color="brand"
        align="center"
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        testID="screen-title"
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.side}>{action && <IconButton {...action} />}</View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
    backgroundColor: palette.card,
  },
  side: { width: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  title: { flex: 1, fontFamily: fontFamily.bold },
}));
