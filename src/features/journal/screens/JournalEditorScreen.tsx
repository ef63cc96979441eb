import { QueryFallback, ScreenLayout } from '../../../components/ui';
import { loadEditorRecords } from '../../../store/thunks/journalDrafts';
import { useInitialQuery } from '../../../store/useInitialQuery';
import type { RootRoutes, RootScreenProps } from '../../../types/routes';
import { JournalEditor } from '../components/JournalEditor';

export function JournalEditorScreen({ route }: RootScreenProps<'JournalEditor'>) {
  // Navigating to the focused route replaces its params without remounting it.
  return <EditorLoader key={route.params?.entryId} {...route.params} />;
}

function EditorLoader({ entryId, initialValues }: NonNullable<RootRoutes['JournalEditor']>) {
  const query = useInitialQuery(() => loadEditorRecords(entryId));

  if (!query.data) {
    return (
      <ScreenLayout title="Reflection" exitButton="close">
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  return <JournalEditor records={query.data} initialValues={initialValues} />;
}
