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
  /** When defined, the button is a checkbox in this state. */
  isChecked?: boolean;
  /** Define it when the button shows and hides other content. */
  isExpanded?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isTinted = false,
  isDisabled = false,
  isChecked,
  isExpanded,
}: IconButtonProps) {
  const palette = usePalette();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      aria-expanded={isExpanded}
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
