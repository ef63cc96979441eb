import { useState } from 'react';

import { QueryFallback, ScreenLayout, useSubmit } from '../../../components/ui';
import type { QuizResponse } from '../../../rules/quiz';
import { useStoreDispatch } from '../../../store/hooks';
import { drawQuiz, finishQuiz, type Quiz } from '../../../store/thunks/quiz';
import { useStoredQuery } from '../../../store/useStoredQuery';
import type { RootScreenProps } from '../../../types/routes';
import { QuizPlayer } from '../components/QuizPlayer';
import { QuizResultView } from '../components/QuizResultView';

export function QuizScreen({ navigation }: RootScreenProps<'Quiz'>) {
  const dispatch = useStoreDispatch();
  const query = useStoredQuery(drawQuiz);
  const [quiz, setQuiz] = useState<Quiz>();
  const [result, setResult] = useState<{ responses: QuizResponse[]; earnedXp: number }>();

  // The query draws again when the date or stored data changes; the screen keeps its first draw.
  if (!quiz && query.data) setQuiz(query.data);

  const saveResult = useSubmit(async (resultId: string, responses: QuizResponse[]) => {
    const earnedXp = await dispatch(finishQuiz(resultId, responses));
    setResult({ responses, earnedXp });
  });

  if (result) return <QuizResultView {...result} onRepeat={() => navigation.replace('Quiz')} />;
  if (quiz) {
    return (
      <QuizPlayer
        items={quiz.items}
        onFinish={(responses) => saveResult(quiz.resultId, responses)}
      />
    );
  }
  return (
    <ScreenLayout title="Quiz" exitButton="close">
      <QueryFallback query={query} />
    </ScreenLayout>
  );
}
