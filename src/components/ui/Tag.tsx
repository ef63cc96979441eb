import { StyleSheet, View } from 'react-native';

import { cornerRadius, layoutStyles, spacing, usePalette } from '../../theme';
import type { Tone } from '../../types/enums';
import type { IconName } from '../../types/icons';
import { Icon } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces `label` for screen readers when the icon carries part of the meaning. */
  accessibleName?: string;
}

/** A small, non-interactive status label. */
export function Tag({ label, icon, tone = 'brand', accessibleName }: TagProps) {
  const palette = usePalette();
  return (
    <View
      accessible
      role={accessibleName ? 'img' : undefined}
      aria-label={accessibleName}
      style={[styles.tag, { backgroundColor: palette[tone].tint }]}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="label" color={tone} style={layoutStyles.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: cornerRadius.xl,
  },
});
