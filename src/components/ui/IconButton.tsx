import { StyleSheet } from 'react-native';

import { cornerRadius, usePalette } from '../../theme';
import type { IconName } from '../../types/icons';
import { Icon } from './Icon';
import type { ForegroundColor } from './Text';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  color?: ForegroundColor;
  isTinted?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isTinted = false,
  isDisabled = false,
}: IconButtonProps) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isTinted && { backgroundColor: palette.brand.tint },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: cornerRadius.md },
  disabled: { opacity: 0.45 },
});
