import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Tag, Text } from '../../../components/ui';
import type { GameQuestion } from '../../../content/types';
import type { GameAnswer } from '../../../rules/game';
import { cornerRadius, createStyleHook, spacing } from '../../../theme';
import { useCardMotion } from '../hooks/useCardMotion';
import { useCardSwipe } from '../hooks/useCardSwipe';

/** Keeps long words on one line. The result is still larger than reading text at 200%. */
const MAX_QUESTION_SCALE = 1.4;

interface SwipeCardProps {
  question: GameQuestion;
  /** True while the card waits behind the current one. */
  isNext: boolean;
  /** The learner's answer, once given. */
  answer: GameAnswer | undefined;
  onSwipe(answer: GameAnswer): void;
}

export function SwipeCard({ question, isNext, answer, onSwipe }: SwipeCardProps) {
  const styles = useStyles();
  const isCurrent = !isNext && !answer;
  const { gesture, dragX } = useCardSwipe(isCurrent, onSwipe);
  const motionStyles = useCardMotion({ dragX, isNext, answer });
  const feedbackStyle = answer && (answer === question.answer ? styles.correct : styles.incorrect);
  return (
    <View aria-hidden={!isCurrent} style={[styles.slot, !isCurrent && styles.inactiveSlot]}>
      <GestureDetector gesture={gesture}>
        <Animated.View
          accessible
          role="figure"
          aria-label={question.text}
          style={[styles.card, feedbackStyle, motionStyles.card]}
        >
          <Animated.View style={[StyleSheet.absoluteFill, styles.outline, motionStyles.outline]} />
          <View>
            <Animated.View aria-hidden style={[styles.stamp, motionStyles.closedStamp]}>
              <Tag icon="arrow-back" tone="accent" label="CLOSED" />
            </Animated.View>
            <Animated.View aria-hidden style={[styles.stamp, motionStyles.openStamp]}>
              <Tag icon="arrow-forward" tone="accent" label="OPEN" />
            </Animated.View>
            <Text variant="titleLarge" align="center" maxFontSizeMultiplier={MAX_QUESTION_SCALE}>
              {question.text}
            </Text>
          </View>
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
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: cornerRadius.xl,
    backgroundColor: palette.card,
    boxShadow: `0 0 0 1px ${palette.line}, 0 6px 16px ${palette.shadow}`,
    transformOrigin: 'bottom',
  },
  correct: { backgroundColor: palette.good.tint },
  incorrect: { backgroundColor: palette.weak.tint },
  outline: {
    borderWidth: 2,
    borderColor: palette.accent.foreground,
    borderRadius: cornerRadius.xl,
  },
  stamp: { position: 'absolute', bottom: '100%', alignSelf: 'center', paddingBottom: spacing.smd },
}));
