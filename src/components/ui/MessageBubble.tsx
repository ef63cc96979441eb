import type { ReactNode } from 'react';
import { View } from 'react-native';

import { cornerRadius, createStyleHook, spacing } from '../../theme';
import { Text } from './Text';

interface MessageBubbleProps {
  /** The partner's name, read out before the text. Omit it for the learner's own line. */
  partnerName?: string;
  text: string;
  /** A styled rendering of `text`. */
  children?: ReactNode;
  /** Set inside a card, where a card-coloured bubble would be invisible. */
  isOnCard?: boolean;
}

export function MessageBubble({
  partnerName,
  text,
  children,
  isOnCard = false,
}: MessageBubbleProps) {
  const styles = useStyles();
  const speakerStyle = partnerName
    ? [styles.partner, isOnCard && styles.partnerOnCard]
    : styles.own;
  return (
    <View
      accessible
      role="group"
      aria-label={`${partnerName ?? 'You'}: ${text}`}
      style={[styles.bubble, speakerStyle]}
    >
      <Text variant="message">{children ?? text}</Text>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: cornerRadius.xl,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: palette.ownBubble,
  },
  partner: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: palette.card,
    boxShadow: `0 1px 3px ${palette.shadow}`,
  },
  partnerOnCard: { backgroundColor: palette.neutral.tint, boxShadow: 'none' },
}));
