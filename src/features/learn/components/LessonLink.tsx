import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { BottomSheet, Button, ListItem, Notice, Text } from '../../../components/ui';
import { getLesson } from '../../../content/lessons';
import { getTrack } from '../../../content/tracks';
import { findNextLessonInTrack, getLessonStatus } from '../../../rules/lessonOrder';
import { useStoreSelector } from '../../../store/hooks';
import { selectCompletedLessonIds } from '../../../store/selectors';

/** Opens a lesson from another feature. For a locked lesson it shows the technique and the way in. */
export function LessonLink({ lessonId, subtitle }: { lessonId: string; subtitle: string }) {
  const navigation = useNavigation();
  const completedLessonIds = useStoreSelector(selectCompletedLessonIds);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const lesson = getLesson(lessonId);
  const isLocked = getLessonStatus(lesson, completedLessonIds) === 'locked';
  const nextLesson = findNextLessonInTrack(lesson.trackId, completedLessonIds);

  function openLesson(targetLessonId: string) {
    setIsPreviewOpen(false);
    navigation.navigate('Lesson', { lessonId: targetLessonId, shouldReturnToCaller: true });
  }

  return (
    <>
      <ListItem
        icon="book"
        title={lesson.title}
        subtitle={subtitle}
        onPress={() => (isLocked ? setIsPreviewOpen(true) : openLesson(lessonId))}
      />
      {isPreviewOpen && nextLesson && (
        <BottomSheet title={lesson.title} onClose={() => setIsPreviewOpen(false)}>
          <Notice icon="bulb" title="The idea" message={lesson.tryToday} />
          <Text color="softText">
            This is lesson {lesson.order} of {getTrack(lesson.trackId).title}. Lessons open in
            order, and your next one there is “{nextLesson.title}”.
          </Text>
          <Button
            label={`Start lesson ${nextLesson.order}`}
            onPress={() => openLesson(nextLesson.id)}
          />
        </BottomSheet>
      )}
    </>
  );
}
