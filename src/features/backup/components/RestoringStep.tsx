import { usePreventRemove } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card, EmptyView, ScreenLayout, useToast } from '../../../components/ui';
import { spacing } from '../../../theme';
import { TaskProgress } from './TaskProgress';

/** Blocks Android's back button and the iOS back swipe for as long as it is mounted. */
export function RestoringStep({ progress }: { progress: number }) {
  const { showToast } = useToast();
  usePreventRemove(true, () => showToast({ message: 'Thaw is still restoring your data.' }));
  return (
    <ScreenLayout title="Restore">
      <EmptyView icon="download" title="Bringing your data back" message="Please keep Thaw open.">
        <Card style={styles.card}>
          <TaskProgress label={progress < 1 ? 'Restoring' : 'Finishing'} fraction={progress} />
        </Card>
      </EmptyView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', marginTop: spacing.md },
});
