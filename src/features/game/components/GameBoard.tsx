import { StyleSheet } from 'react-native';

import { Button, EmptyView, Row, ScreenLayout, Tag, useAnnouncement } from '../../../components/ui';
import { countCorrectAnswers, type GameAnswer } from '../../../rules/game';
import { useHaptics, useStoreSelector } from '../../../store/hooks';
import { selectGameRound } from '../../../store/slices/gameSessionSlice';
import { layoutStyles, spacing } from '../../../theme';
import { UnsavedAnswersGuard } from '../../rewards';
import { AnswerButtons } from './AnswerButtons';
import { AnswerFeedback } from './AnswerFeedback';
import { CardDeck } from './CardDeck';
import { GameTimer } from './GameTimer';

interface GameBoardProps {
  isPaused: boolean;
  onAnswer(cardIndex: number, answer: GameAnswer): void;
  onPause(): void;
  onResume(): void;
}

export function GameBoard({ isPaused, onAnswer, onPause, onResume }: GameBoardProps) {
  const playHaptic = useHaptics();
  const round = useStoreSelector(selectGameRound);
  const correctCount = countCorrectAnswers(round);
  useAnnouncement(isPaused ? 'Paused' : undefined);

  function answerCard(cardIndex: number, answer: GameAnswer) {
    playHaptic(answer === round.deck[cardIndex]?.answer ? 'correct' : 'incorrect');
    onAnswer(cardIndex, answer);
  }

  const topBar = (
    <Row gap="smd" style={[layoutStyles.centredColumn, styles.topBar]}>
      <GameTimer />
      <Tag
        icon="checkmark"
        tone="good"
        label={String(correctCount)}
        accessibleName={`${correctCount} right so far`}
      />
    </Row>
  );

  const footer = isPaused ? (
    <Button icon="play" label="Resume" onPress={onResume} />
  ) : (
    <>
      <AnswerFeedback round={round} />
      <AnswerButtons onAnswer={(answer) => answerCard(round.answers.length, answer)} />
    </>
  );

  return (
    <>
      <ScreenLayout
        title="Open or Closed"
        exitButton="close"
        action={isPaused ? undefined : { icon: 'pause', label: 'Pause', onPress: onPause }}
        topBar={topBar}
        footer={footer}
      >
        {isPaused ? (
          <EmptyView icon="pause" title="Paused" message="The timer waits until you are ready." />
        ) : (
          <CardDeck round={round} onAnswer={answerCard} />
        )}
      </ScreenLayout>
      {round.answers.length > 0 && (
        <UnsavedAnswersGuard title="Leave this game?" onPrompt={onPause} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  topBar: { padding: spacing.md, paddingBottom: spacing.sm },
});
