import { useSubmit, useToast } from '../../../components/ui';
import { getLesson } from '../../../content/lessons';
import { useStoreDispatch } from '../../../store/hooks';
import { completeLesson } from '../../../store/thunks/lessons';
import type { RootScreenProps } from '../../../types/routes';
import { LessonPlayer } from '../components/LessonPlayer';

export function LessonScreen({ navigation, route }: RootScreenProps<'Lesson'>) {
  const dispatch = useStoreDispatch();
  const { showToast } = useToast();
  const lesson = getLesson(route.params.lessonId);

  const markComplete = useSubmit(async () => {
    const earnedXp = await dispatch(completeLesson(lesson.id));
    showToast({
      message:
        earnedXp > 0
          ? `Lesson complete. +${earnedXp} XP`
          : 'Reviewed. A lesson earns XP only the first time.',
    });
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
