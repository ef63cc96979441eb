import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

/** Lays children out vertically with a gap from the spacing scale. */
export function Column({ gap = 'sm', align, justify, style, ...props }: FlexProps) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, style]} />;
}

/** Lays children out horizontally. Set `canWrap` wherever large text could overflow the line. */
export function Row({
  align = 'center',
  canWrap = false,
  style,
  ...props
}: FlexProps & { canWrap?: boolean }) {
  return (
    <Column {...props} align={align} style={[styles.row, canWrap && styles.wrapping, style]} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
