import { Icon, Text, Touchable } from '../../../components/ui';
import { cornerRadius, createStyleHook, spacing } from '../../../theme';
import type { IconName } from '../../../types/icons';

interface InputMethodButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** An outlined button on the hero background. */
export function InputMethodButton({ icon, label, onPress }: InputMethodButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={16} color="warmth" />
      <Text variant="label" align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: palette.hero.softText,
    borderRadius: cornerRadius.md,
  },
  label: { flexShrink: 1, color: palette.hero.text },
}));
