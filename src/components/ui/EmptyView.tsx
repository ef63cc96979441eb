import type { ReactNode } from 'react';
import { View } from 'react-native';

import { cornerRadius, createStyleHook, spacing } from '../../theme';
import type { IconName } from '../../types/icons';
import { Button, type ButtonProps } from './Button';
import { IconBox } from './IconBox';
import { Text } from './Text';

interface EmptyViewProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** Fills a screen that has nothing to show, and says what to do next. */
export function EmptyView({ icon, title, message, action, children }: EmptyViewProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.halo}>
        <IconBox icon={icon} size={72} isRound />
      </View>
      <Text variant="titleSmall" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="softText" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  halo: {
    marginBottom: spacing.sm,
    padding: spacing.smd,
    borderWidth: 2,
    borderColor: palette.brand.tint,
    borderRadius: cornerRadius.pill,
  },
  action: { marginTop: spacing.smd, paddingHorizontal: spacing.lg },
}));
