import { StyleSheet } from 'react-native';

import { Column, Entrance, Tag, Text, useAnnouncement } from '../../../components/ui';
import type { GameRound } from '../../../rules/game';
import { spacing } from '../../../theme';

function describeLastAnswer({ deck, answers }: GameRound) {
  const question = deck[answers.length - 1];
  if (!question) return null;
  return question.answer === answers.at(-1)
    ? ({
        icon: 'checkmark-circle',
        tone: 'good',
        label: `Yes, the last one was ${question.answer}`,
      } as const)
    : ({
        icon: 'close-circle',
        tone: 'weak',
        label: `Not quite, the last one was ${question.answer}`,
      } as const);
}

/** Says whether the last answer was right. A screen reader also hears the next question. */
export function AnswerFeedback({ round }: { round: GameRound }) {
  const feedback = describeLastAnswer(round);
  const currentText = round.deck[round.answers.length]?.text;
  useAnnouncement(feedback ? `${feedback.label}. Next: ${currentText}` : currentText);
  return (
    <Column role="status" align="center">
      {feedback ? (
        // The key replays the entrance when two answers in a row get the same feedback.
        <Entrance key={round.answers.length} speed="fast" style={styles.feedback}>
          <Tag {...feedback} />
        </Entrance>
      ) : (
        <Text variant="caption" color="softText" align="center" style={styles.hint}>
          Swipe, or use the buttons
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  feedback: { maxWidth: '100%' },
  // Matches the tag's height, so the deck does not move on the first answer.
  hint: { paddingVertical: spacing.xs },
});
