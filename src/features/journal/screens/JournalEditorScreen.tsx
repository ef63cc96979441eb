import { QueryFallback, ScreenLayout } from '../../../components/ui';
import type { RootScreenProps } from '../../../types/routes';
import { JournalEditor } from '../components/JournalEditor';
import { useEditorRecords } from '../hooks/useEditorRecords';

export function JournalEditorScreen({ route }: RootScreenProps<'JournalEditor'>) {
  const query = useEditorRecords(route.params?.entryId);

  if (!query.data) {
    return (
      <ScreenLayout title="Reflection" exitButton="close">
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  return <JournalEditor records={query.data} initialValues={route.params?.initialValues} />;
}
