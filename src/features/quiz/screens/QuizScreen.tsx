import { useState } from 'react';

import { QueryFallback, ScreenLayout, useSubmit } from '../../../components/ui';
import type { QuizResponse } from '../../../rules/quiz';
import { useStoreDispatch } from '../../../store/hooks';
import { drawQuiz, finishQuiz } from '../../../store/thunks/quiz';
import { useInitialQuery } from '../../../store/useInitialQuery';
import type { RootScreenProps } from '../../../types/routes';
import { QuizPlayer } from '../components/QuizPlayer';
import { QuizResultView } from '../components/QuizResultView';

export function QuizScreen({ navigation }: RootScreenProps<'Quiz'>) {
  const dispatch = useStoreDispatch();
  const query = useInitialQuery(drawQuiz);
  const quiz = query.data;
  const [result, setResult] = useState<{ responses: QuizResponse[]; earnedXp: number }>();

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
