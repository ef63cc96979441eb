import { Icon, Touchable } from '../../../../components/ui';
import { cornerRadius, createStyleHook, spacing } from '../../../../theme';

/** Floats over the chat while the partner's latest line is below the visible area. */
export function ScrollToEndButton({ onPress }: { onPress(): void }) {
  const styles = useStyles();
  return (
    <Touchable aria-label="Show the latest line" onPress={onPress} style={styles.button}>
      <Icon name="arrow-down" color="onBrand" />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.pill,
    backgroundColor: palette.brand.foreground,
    boxShadow: `0 2px 8px ${palette.strongShadow}`,
  },
}));
