import { View, type ViewProps } from 'react-native';

import { cornerRadius, createStyleHook, spacing } from '../../theme';
import { Overline } from './Overline';

interface CardProps extends ViewProps {
  overline?: string;
}

/** A raised surface that spaces its children vertically. */
export function Card({ overline, style, children, ...props }: CardProps) {
  const styles = useCardStyles();
  return (
    <View {...props} style={[styles.card, style]}>
      {overline !== undefined && <Overline>{overline}</Overline>}
      {children}
    </View>
  );
}

export const useCardStyles = createStyleHook((palette) => ({
  card: {
    gap: spacing.smd,
    padding: spacing.md,
    borderRadius: cornerRadius.lg,
    backgroundColor: palette.card,
    boxShadow: `0 1px 4px ${palette.shadow}`,
  },
}));
