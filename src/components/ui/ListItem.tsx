import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { layoutStyles } from '../../theme';
import type { Tone } from '../../types/enums';
import type { IconName } from '../../types/icons';
import { useCardStyles } from './Card';
import { Row } from './Flex';
import { Icon } from './Icon';
import { IconBox } from './IconBox';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Window width divided by text scale. Below it, the icon would force breaks inside words. */
const MIN_WIDTH_FOR_ICON = 220;

export interface ListItemProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Shown below the row at full width. */
  children?: ReactNode;
  /** Draws the item as a card of its own instead of a row inside one. */
  isCard?: boolean;
  /** Without it the item is static text. */
  onPress?(): void;
}

export function ListItem({
  icon,
  tone,
  title,
  subtitle,
  trailing,
  children,
  isCard = false,
  onPress,
}: ListItemProps) {
  const cardStyles = useCardStyles();
  const { width, fontScale } = useWindowDimensions();
  const style = isCard && cardStyles.card;
  const content = (
    <>
      <Row gap="smd">
        {width / fontScale >= MIN_WIDTH_FOR_ICON && <IconBox icon={icon} tone={tone} />}
        <View style={layoutStyles.fill}>
          <Text variant="heading">{title}</Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="softText">
              {subtitle}
            </Text>
          )}
        </View>
        {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="softText" />)}
      </Row>
      {children}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}
