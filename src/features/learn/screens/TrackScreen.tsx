import {
  Column,
  Deferred,
  IconBox,
  Row,
  ScreenLayout,
  StepBar,
  Text,
} from '../../../components/ui';
import { listTrackLessons } from '../../../content/lessons';
import { getTrack } from '../../../content/tracks';
import { getLessonStatus } from '../../../rules/lessonOrder';
import { useStoreSelector } from '../../../store/hooks';
import { selectCompletedLessonIds } from '../../../store/selectors';
import { layoutStyles } from '../../../theme';
import type { LearnScreenProps } from '../../../types/routes';
import { LessonRow } from '../components/LessonRow';

export function TrackScreen({ route }: LearnScreenProps<'Track'>) {
  const track = getTrack(route.params.trackId);
  const lessons = listTrackLessons(track.id);
  const completedLessonIds = useStoreSelector(selectCompletedLessonIds);
  const doneCount = lessons.filter(({ id }) => completedLessonIds.includes(id)).length;

  return (
    <ScreenLayout title={track.title} exitButton="back">
      <Row gap="smd">
        <IconBox icon={track.icon} tone={track.tone} size={56} />
        <Column gap="none" style={layoutStyles.fill}>
          <Text variant="messageStrong">{track.description}</Text>
          <Text variant="caption" color="softText">
            {doneCount} of {lessons.length} lessons done
          </Text>
        </Column>
      </Row>
      <StepBar label="Lessons done" stepCount={lessons.length} filledCount={doneCount} />
      <Deferred>
        {lessons.map((lesson) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            status={getLessonStatus(lesson, completedLessonIds)}
          />
        ))}
      </Deferred>
    </ScreenLayout>
  );
}
