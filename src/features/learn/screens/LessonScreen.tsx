import { useSubmit, useToast } from '../../../components/ui';
import { getLesson } from '../../../content/lessons';
import { useStoreInstance } from '../../../store/hooks';
import { completeLesson } from '../../../store/thunks/lessons';
import type { RootScreenProps } from '../../../types/routes';
import { LessonPlayer } from '../components/LessonPlayer';

function getCompletionMessage(earnedXp: number, hasXpToday: boolean): string {
  if (earnedXp > 0) return `Lesson complete. +${earnedXp} XP`;
  const reason = 'Reviewed. A lesson earns XP only the first time.';
  return hasXpToday ? reason : `${reason} A quiz or the challenge would make today count.`;
}

export function LessonScreen({ navigation, route }: RootScreenProps<'Lesson'>) {
  const { dispatch, getState } = useStoreInstance();
  const { showToast } = useToast();
  const lesson = getLesson(route.params.lessonId);

  const markComplete = useSubmit(async () => {
    const earnedXp = await dispatch(completeLesson(lesson.id));
    showToast({ message: getCompletionMessage(earnedXp, getState().progress.todayXp > 0) });
    // The learner may have left while the write was pending.
    if (!navigation.isFocused()) return;
    if (route.params.shouldReturnToCaller) {
      navigation.goBack();
      return;
    }
    navigation.popTo('Tabs', {
      screen: 'LearnTab',
      params: { screen: 'Track', params: { trackId: lesson.trackId }, initial: false },
    });
  });

  // Navigating to the focused route replaces its params without remounting it.
  return <LessonPlayer key={lesson.id} lesson={lesson} onComplete={markComplete} />;
}
