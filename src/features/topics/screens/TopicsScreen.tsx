import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Deferred, ExitGuard, ScreenLayout, Text } from '../../../components/ui';
import type { Topic } from '../../../content/types';
import { formatCount } from '../../../lib/text';
import { spacing } from '../../../theme';
import type { RootScreenProps } from '../../../types/routes';
import { DrawControls } from '../components/DrawControls';
import { CreateListSheet } from '../components/PrepListSheets';
import { SaveStarsFooter } from '../components/SaveStarsFooter';
import { TopicCard } from '../components/TopicCard';
import { useTopicDraw } from '../hooks/useTopicDraw';
import { useTopicStars } from '../hooks/useTopicStars';

export function TopicsScreen({ navigation, route }: RootScreenProps<'Topics'>) {
  const initialEventType = route.params?.eventType ?? 'general';
  const { eventType, count, topics, setCount, redrawTopics } = useTopicDraw(initialEventType);
  const { stars, setTopicStarred } = useTopicStars(eventType);
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  const [savedListId, setSavedListId] = useState<string | null>(null);
  const starredTopics = stars.map(({ topic }) => topic);
  const earlierStarredTopics = starredTopics.filter((topic) => !topics.includes(topic));

  // Runs as an effect because ExitGuard must render as disabled before the screen is replaced.
  useEffect(() => {
    if (savedListId) navigation.replace('PocketCard', { prepListId: savedListId });
  }, [navigation, savedListId]);

  // Keyed by index, so that a reshuffle updates the mounted cards instead of replacing them.
  function renderTopic(topic: Topic, index: number) {
    return (
      <TopicCard
        key={index}
        topic={topic}
        isStarred={starredTopics.includes(topic)}
        onChangeStarred={setTopicStarred}
      />
    );
  }

  return (
    <>
      <ScreenLayout
        title="Topics"
        exitButton="back"
        action={{
          icon: 'bookmarks-outline',
          label: 'Open prep lists',
          onPress: () => navigation.navigate('PrepLists'),
        }}
        isFooterRaised
        footer={
          <SaveStarsFooter starCount={stars.length} onSave={() => setIsNameSheetOpen(true)} />
        }
      >
        <DrawControls
          eventType={eventType}
          count={count}
          onChangeCount={setCount}
          onRedraw={redrawTopics}
        />
        <Deferred>{topics.map(renderTopic)}</Deferred>
        {earlierStarredTopics.length > 0 && (
          <Text role="heading" variant="heading" style={styles.sectionHeading}>
            Starred earlier
          </Text>
        )}
        {earlierStarredTopics.map(renderTopic)}
      </ScreenLayout>
      {isNameSheetOpen && (
        <CreateListSheet
          stars={stars}
          onCreated={setSavedListId}
          onClose={() => setIsNameSheetOpen(false)}
        />
      )}
      <ExitGuard
        isEnabled={stars.length > 0 && savedListId === null}
        title="Leave without saving?"
        message={`You haven't saved your ${formatCount(stars.length, 'starred topic')} to a prep list yet.`}
        confirmLabel="Discard stars"
        cancelLabel="Stay here"
      />
    </>
  );
}

const styles = StyleSheet.create({
  sectionHeading: { marginTop: spacing.sm },
});
