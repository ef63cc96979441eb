import {
  Button,
  Card,
  EmptyView,
  ScreenLayout,
  Tag,
  useAnnouncement,
} from '../../../components/ui';
import { GAME_LESSON_ID } from '../../../content/gameQuestions';
import { countCorrectAnswers, listMissedQuestions } from '../../../rules/game';
import { useStoreSelector } from '../../../store/hooks';
import { selectGameRound } from '../../../store/slices/gameSessionSlice';
import { LessonLink } from '../../learn';
import { ResultActions, ResultCard, UnsavedAnswersGuard } from '../../rewards';
import { useGameReward } from '../hooks/useGameReward';
import { GameXpNote } from './GameXpNote';
import { MissedCardList } from './MissedCardList';

function getHeadline(correctCount: number, missedCount: number): string {
  if (missedCount === 0) return 'Every one right';
  return correctCount > missedCount ? 'You spotted most of them' : 'These take practice';
}

export function GameResultView({ onRepeat }: { onRepeat(): void }) {
  const round = useStoreSelector(selectGameRound);
  const { reward, hasSaveFailed, saveResult } = useGameReward(round);
  const hasAnswers = round.answers.length > 0;
  const correctCount = countCorrectAnswers(round);
  const missedQuestions = listMissedQuestions(round);
  useAnnouncement(hasAnswers ? undefined : "Time's up");

  const footer = hasSaveFailed ? (
    <Button label="Save result" onPress={saveResult} />
  ) : (
    <ResultActions repeatLabel="Play again" onRepeat={onRepeat} isDisabled={!reward} />
  );

  return (
    <ScreenLayout title="How it went" exitButton="close" footer={footer}>
      {hasAnswers ? (
        <ResultCard
          score={correctCount}
          maxScore={round.answers.length}
          headline={getHeadline(correctCount, missedQuestions.length)}
          earnedXp={reward?.earnedXp}
        >
          {!reward && <Tag tone="neutral" label={hasSaveFailed ? 'Not saved yet' : 'Saving'} />}
          {reward?.isNewBest && <Tag icon="trophy" label="New best" />}
        </ResultCard>
      ) : (
        <EmptyView
          icon="timer-outline"
          title="Time's up"
          message="No cards were sorted, so this game doesn't count. Play again when you are ready."
        />
      )}
      {reward && <GameXpNote correctCount={correctCount} earnedXp={reward.earnedXp} />}
      {missedQuestions.length > 0 && <MissedCardList questions={missedQuestions} />}
      <Card>
        <LessonLink lessonId={GAME_LESSON_ID} subtitle="The lesson behind this game" />
      </Card>
      {hasSaveFailed && <UnsavedAnswersGuard title="Leave without saving?" />}
    </ScreenLayout>
  );
}
