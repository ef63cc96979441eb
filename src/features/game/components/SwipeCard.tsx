import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Tag, Text } from '../../../components/ui';
import type { GameAnswer } from '../../../rules/game';
import { cornerRadius, createStyleHook, spacing } from '../../../theme';
import { useCardMotion } from '../hooks/useCardMotion';
import { useCardSwipe } from '../hooks/useCardSwipe';

/** Keeps long words on one line. The result is still larger than reading text at 200%. */
const MAX_QUESTION_SCALE = 1.4;

interface SwipeCardProps {
  text: string;
  /** True while the card waits behind the current one. */
  isNext: boolean;
  /** The learner's answer, once given. */
  answer: GameAnswer | undefined;
  onSwipe(answer: GameAnswer): void;
}

export function SwipeCard({ text, isNext, answer, onSwipe }: SwipeCardProps) {
  const styles = useStyles();
  const isCurrent = !isNext && !answer;
  const { gesture, dragX } = useCardSwipe(isCurrent, onSwipe);
  const motionStyles = useCardMotion({ dragX, isNext, answer });
  return (
    <View aria-hidden={!isCurrent} style={[styles.slot, !isCurrent && styles.inactiveSlot]}>
      <GestureDetector gesture={gesture}>
        <Animated.View
          accessible
          role="figure"
          aria-label={text}
          style={[styles.card, motionStyles.card]}
        >
          <Animated.View style={[StyleSheet.absoluteFill, styles.outline, motionStyles.outline]} />
          <View aria-hidden>
            <Animated.View style={[styles.stamp, motionStyles.closedStamp]}>
              <Tag icon="arrow-back" tone="accent" label="CLOSED" />
            </Animated.View>
            <Animated.View style={[StyleSheet.absoluteFill, styles.stamp, motionStyles.openStamp]}>
              <Tag icon="arrow-forward" tone="accent" label="OPEN" />
            </Animated.View>
          </View>
          <Text variant="titleLarge" align="center" maxFontSizeMultiplier={MAX_QUESTION_SCALE}>
            {text}
          </Text>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  slot: { flex: 1, flexDirection: 'row' },
  // Only the current card is in the layout flow, so it alone sets the deck's minimum height.
  inactiveSlot: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  card: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.smd,
    padding: spacing.md,
    paddingBottom: spacing.xxl,
    overflow: 'hidden',
    borderRadius: cornerRadius.xl,
    backgroundColor: palette.card,
    boxShadow: `0 0 0 1px ${palette.line}, 0 6px 16px ${palette.shadow}`,
    transformOrigin: 'bottom',
  },
  outline: {
    borderWidth: 2,
    borderColor: palette.accent.foreground,
    borderRadius: cornerRadius.xl,
  },
  stamp: { alignItems: 'center' },
}));
