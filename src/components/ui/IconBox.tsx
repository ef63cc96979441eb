import { StyleSheet, View } from 'react-native';

import { cornerRadius, usePalette } from '../../theme';
import type { Tone } from '../../types/enums';
import type { IconName } from '../../types/icons';
import { Icon } from './Icon';

interface IconBoxProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

/** An icon on a tinted rounded square or circle. */
export function IconBox({ icon, tone = 'brand', size = 44, isRound = false }: IconBoxProps) {
  const palette = usePalette();
  const shape = {
    width: size,
    height: size,
    borderRadius: isRound ? cornerRadius.pill : cornerRadius.md,
    backgroundColor: palette[tone].tint,
  };
  return (
    <View style={[styles.box, shape]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
