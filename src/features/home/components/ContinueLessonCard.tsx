import { useNavigation } from '@react-navigation/native';

import { Card, ListItem } from '../../../components/ui';
import { listTrackLessons } from '../../../content/lessons';
import { getTrack } from '../../../content/tracks';
import { findNextLesson, pickReviewLesson } from '../../../rules/lessonOrder';
import { useStoreSelector } from '../../../store/hooks';
import { selectCompletedLessonIds, selectGoal, selectToday } from '../../../store/selectors';

/** The next lesson or, once the course is complete, a different lesson to review each day. */
export function ContinueLessonCard() {
  const navigation = useNavigation();
  const goal = useStoreSelector(selectGoal);
  const today = useStoreSelector(selectToday);
  const completedLessonIds = useStoreSelector(selectCompletedLessonIds);
  const nextLesson = findNextLesson(goal, completedLessonIds);
  const { id, title, trackId, order } = nextLesson ?? pickReviewLesson(today);

  return (
    <Card overline={nextLesson ? 'Continue lesson' : 'Review a lesson'}>
      <ListItem
        icon="book"
        title={title}
        subtitle={`${getTrack(trackId).title} · ${order} of ${listTrackLessons(trackId).length}`}
        onPress={() => navigation.navigate('Lesson', { lessonId: id })}
      />
    </Card>
  );
}
