import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { cornerRadius, MIN_TARGET_SIZE, spacing, usePalette, type Palette } from '../../theme';
import type { IconName } from '../../types/icons';
import { Icon } from './Icon';
import { Text, type ForegroundColor } from './Text';
import { Touchable } from './Touchable';

interface VariantColors {
  foreground: ForegroundColor;
  getBackground?(palette: Palette): string;
}

const VARIANTS = {
  primary: { foreground: 'onBrand', getBackground: (palette) => palette.brand.foreground },
  secondary: { foreground: 'brand', getBackground: (palette) => palette.brand.tint },
  destructive: { foreground: 'weak', getBackground: (palette) => palette.weak.tint },
  hero: { foreground: 'onHeroButton', getBackground: (palette) => palette.hero.button },
  text: { foreground: 'brand' },
} satisfies Record<string, VariantColors>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const palette = usePalette();
  const { foreground, getBackground }: VariantColors = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: getBackground?.(palette) },
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <Text variant="heading" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: cornerRadius.md,
  },
  compact: { minHeight: MIN_TARGET_SIZE },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
