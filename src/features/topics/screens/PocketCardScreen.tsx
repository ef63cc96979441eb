import { useCallback, useState } from 'react';

import { EmptyView, QueryFallback, ScreenLayout } from '../../../components/ui';
import { loadPrepList } from '../../../store/thunks/prepLists';
import { useStoredQuery } from '../../../store/useStoredQuery';
import type { RootScreenProps } from '../../../types/routes';
import { PocketCardActions } from '../components/PocketCardActions';
import { PocketCardSections } from '../components/PocketCardSections';
import { RenameListSheet } from '../components/PrepListSheets';

export function PocketCardScreen({ navigation, route }: RootScreenProps<'PocketCard'>) {
  const { prepListId } = route.params;
  const query = useStoredQuery(useCallback(() => loadPrepList(prepListId), [prepListId]));
  const [isRenaming, setIsRenaming] = useState(false);
  const prepList = query.data;

  if (!prepList) {
    return (
      <ScreenLayout title="Pocket card" exitButton="back">
        {prepList === undefined ? (
          <QueryFallback query={query} />
        ) : (
          <EmptyView
            icon="bookmarks"
            title="This list has been deleted"
            action={{ label: 'See your prep lists', onPress: () => navigation.popTo('PrepLists') }}
          />
        )}
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      title={prepList.name}
      exitButton="back"
      action={{ icon: 'pencil-outline', label: 'Rename list', onPress: () => setIsRenaming(true) }}
      isFooterRaised
      footer={<PocketCardActions setting={prepList.eventType} />}
    >
      <PocketCardSections prepList={prepList} />
      {isRenaming && <RenameListSheet prepList={prepList} onClose={() => setIsRenaming(false)} />}
    </ScreenLayout>
  );
}
