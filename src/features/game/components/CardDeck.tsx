import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GameAnswer, GameRound } from '../../../rules/game';
import { STACK_OFFSET } from '../hooks/useCardMotion';
import { SwipeCard } from './SwipeCard';

interface CardDeckProps {
  round: GameRound;
  onAnswer(cardIndex: number, answer: GameAnswer): void;
}

/** From back to front: the next card, the current one, and the previous one on its way out. */
export function CardDeck({ round: { deck, answers }, onAnswer }: CardDeckProps) {
  const currentIndex = answers.length;
  // Mounting a card is the slow part of an answer, so the feedback paints first.
  const lastMountedIndex = useDeferredValue(currentIndex + 1, -1);
  return (
    <View style={styles.deck}>
      {[currentIndex + 1, currentIndex, currentIndex - 1].map((cardIndex) => {
        const question = deck[cardIndex];
        if (!question || cardIndex > lastMountedIndex) return null;
        return (
          <SwipeCard
            key={question.id}
            question={question}
            isNext={cardIndex > currentIndex}
            answer={answers[cardIndex]}
            onSwipe={(answer) => onAnswer(cardIndex, answer)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  deck: {
    flexGrow: 1,
    // In a column, Yoga would grow the card to `maxHeight` even on a shorter screen.
    flexDirection: 'row',
    width: '94%',
    maxWidth: 440,
    maxHeight: 500,
    alignSelf: 'center',
    marginVertical: 'auto',
    top: -STACK_OFFSET / 2,
  },
});
