import { ScreenLayout } from '../../../components/ui';
import { listTracks } from '../../../content/tracks';
import { useDevice } from '../../../device/deviceContext';
import { listTrackIdsForGoal } from '../../../rules/lessonOrder';
import { useStoreSelector } from '../../../store/hooks';
import { selectCompletedLessonIds, selectGoal } from '../../../store/selectors';
import type { LearnScreenProps } from '../../../types/routes';
import { TrackCard } from '../components/TrackCard';

export function LearnScreen({ navigation }: LearnScreenProps<'Learn'>) {
  const { entitlements } = useDevice();
  const completedLessonIds = useStoreSelector(selectCompletedLessonIds);
  const [firstTrackId] = listTrackIdsForGoal(useStoreSelector(selectGoal));
  const tracks = listTracks().filter(({ id }) => entitlements?.isTrackUnlocked(id) ?? true);

  return (
    <ScreenLayout title="Learn">
      {tracks.map((track) => (
        <TrackCard
          key={track.id}
          track={track}
          completedLessonIds={completedLessonIds}
          isSuggested={completedLessonIds.length === 0 && track.id === firstTrackId}
          onPress={() => navigation.navigate('Track', { trackId: track.id })}
        />
      ))}
    </ScreenLayout>
  );
}
