import { View } from 'react-native';

import { ListItem, Row, StepBar, Tag, Text } from '../../../components/ui';
import { listTrackLessons } from '../../../content/lessons';
import type { Track } from '../../../content/types';

interface TrackCardProps {
  track: Track;
  completedLessonIds: readonly string[];
  isSuggested: boolean;
  onPress(): void;
}

export function TrackCard({ track, completedLessonIds, isSuggested, onPress }: TrackCardProps) {
  const lessons = listTrackLessons(track.id);
  const doneCount = lessons.filter(({ id }) => completedLessonIds.includes(id)).length;
  const isComplete = doneCount === lessons.length;
  const countLabel = `${doneCount}/${lessons.length}`;

  return (
    <ListItem
      isCard
      icon={track.icon}
      tone={track.tone}
      title={track.title}
      subtitle={track.tagline}
      trailing={
        isComplete ? (
          <Tag icon="checkmark" tone="good" label={countLabel} />
        ) : (
          <Text variant="label" color="softText">
            {countLabel}
          </Text>
        )
      }
      onPress={onPress}
    >
      {doneCount > 0 && !isComplete && (
        <View aria-hidden>
          <StepBar label="Lessons done" stepCount={lessons.length} filledCount={doneCount} />
        </View>
      )}
      {isSuggested && (
        <Row>
          <Tag icon="flag" tone="accent" label="Start here for your goal" />
        </Row>
      )}
    </ListItem>
  );
}
