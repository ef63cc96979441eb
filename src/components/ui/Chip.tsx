import type { ComponentProps } from 'react';

import { cornerRadius, createStyleHook, layoutStyles, spacing } from '../../theme';
import type { IconName } from '../../types/icons';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Omit<ComponentProps<typeof Touchable>, 'style' | 'children'> {
  label: string;
  isSelected: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** A pill-shaped control that is filled while selected. */
export function Chip({ label, isSelected, icon, trailingIcon, ...props }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onBrand' : 'text';

  return (
    <Touchable aria-label={label} {...props} style={[styles.chip, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} style={layoutStyles.shrink}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: cornerRadius.pill,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.brand.foreground, backgroundColor: palette.brand.foreground },
}));
