import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconBox, Text, Touchable, useCardStyles } from '../../../components/ui';
import { spacing } from '../../../theme';
import type { Tone } from '../../../types/enums';
import type { IconName } from '../../../types/icons';

/** At the default text size, two tiles of this width share a row on a 320-point screen. */
const MIN_TILE_WIDTH = 136;

interface PracticeTileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress(): void;
}

/** A card for a wrapping row. With large text it takes the whole row. */
export function PracticeTile({ icon, tone, title, subtitle, onPress }: PracticeTileProps) {
  const cardStyles = useCardStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={`${title}. ${subtitle}`}
      onPress={onPress}
      style={[cardStyles.card, styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <IconBox icon={icon} tone={tone} />
      <View>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="softText">
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
});
