import { useNavigation } from '@react-navigation/native';

import { EmptyView } from '../../../components/ui';
import { MIN_INSIGHT_ENTRY_COUNT } from '../../../rules/insights';

export function TooFewEntries({ entryCount }: { entryCount: number }) {
  const navigation = useNavigation();
  const message =
    entryCount === 0
      ? 'A line or two about any conversation is enough.'
      : `You have written ${entryCount}, so ${MIN_INSIGHT_ENTRY_COUNT - entryCount} more to go.`;
  return (
    <EmptyView
      icon="analytics"
      title={`Add ${MIN_INSIGHT_ENTRY_COUNT} reflections to see insights`}
      message={message}
      action={{
        icon: 'add',
        label: 'Add a reflection',
        onPress: () => navigation.navigate('JournalEditor'),
      }}
    />
  );
}
