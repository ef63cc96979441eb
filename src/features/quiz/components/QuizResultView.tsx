import { ListItem, ScreenLayout } from '../../../components/ui';
import { isCorrectResponse, type QuizResponse } from '../../../rules/quiz';
import { QUIZ_XP_PER_ANSWER } from '../../../rules/xp';
import { NoXpNote, ResultActions, ResultCard } from '../../rewards';
import { CorrectLessonsCard } from './CorrectLessonsCard';
import { MissedQuestionCard } from './MissedQuestionCard';

interface QuizResultViewProps {
  responses: readonly QuizResponse[];
  earnedXp: number;
  onRepeat(): void;
}

function getHeadline(correctCount: number, missedCount: number): string {
  if (missedCount === 0) return 'Every one right';
  if (correctCount === 0) return 'These take practice';
  return correctCount > missedCount ? 'You knew most of these' : 'A start to build on';
}

export function QuizResultView({ responses, earnedXp, onRepeat }: QuizResultViewProps) {
  const missedResponses = responses.filter((response) => !isCorrectResponse(response));
  const correctCount = responses.length - missedResponses.length;
  return (
    <ScreenLayout
      title="How it went"
      exitButton="close"
      footer={<ResultActions repeatLabel="Another quiz" onRepeat={onRepeat} />}
    >
      <ResultCard
        score={correctCount}
        maxScore={responses.length}
        headline={getHeadline(correctCount, missedResponses.length)}
        earnedXp={earnedXp}
      />
      {earnedXp === 0 && (
        <NoXpNote reason={`A quiz earns ${QUIZ_XP_PER_ANSWER} XP for each right answer.`} />
      )}
      {missedResponses.map((response) => (
        <MissedQuestionCard key={response.question.id} {...response} />
      ))}
      <CorrectLessonsCard responses={responses} />
      <ListItem
        isCard
        icon="refresh"
        tone="accent"
        title="Questions come back"
        subtitle="Missed ones return soon. The ones you know return after a longer gap each time."
      />
    </ScreenLayout>
  );
}
