import { View } from 'react-native';

import { cornerRadius, createStyleHook, layoutStyles, spacing } from '../../theme';
import type { IconName } from '../../types/icons';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface InsetLinkProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress(): void;
}

/** A compact secondary link, recessed into a card. */
export function InsetLink({ icon, title, subtitle, onPress }: InsetLinkProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Icon name={icon} color="accent" />
      <View style={layoutStyles.fill}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="softText">
          {subtitle}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="softText" />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    padding: spacing.smd,
    borderRadius: cornerRadius.md,
    backgroundColor: palette.page,
  },
}));
