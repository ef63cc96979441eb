import { StyleSheet, View } from 'react-native';

import { IconBox } from '../../../components/ui';
import type { Badge } from '../../../content/types';
import { cornerRadius, usePalette } from '../../../theme';

interface BadgeMedalProps {
  badge: Pick<Badge, 'icon' | 'tone'>;
  isLocked?: boolean;
  size?: number;
}

export function BadgeMedal({ badge, isLocked = false, size = 42 }: BadgeMedalProps) {
  const tone = isLocked ? 'neutral' : badge.tone;
  const { foreground, tint } = usePalette()[tone];
  return (
    <View
      style={[
        styles.ring,
        { borderColor: foreground, boxShadow: `0 0 0 3px ${tint}` },
        isLocked && styles.locked,
      ]}
    >
      <IconBox icon={badge.icon} tone={tone} size={size} isRound />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { margin: 3, borderWidth: 2, borderRadius: cornerRadius.pill },
  locked: { opacity: 0.6 },
});
