import { useState } from 'react';

import { PagedList } from '../../../components/list';
import { Button, EmptyView, ScreenLayout } from '../../../components/ui';
import { loadPrepLists } from '../../../store/thunks/prepLists';
import { usePagedQuery } from '../../../store/usePagedQuery';
import type { RootScreenProps } from '../../../types/routes';
import { PrepListRow, type PrepListAction } from '../components/PrepListRow';
import { DeleteListSheet, RenameListSheet } from '../components/PrepListSheets';

export function PrepListsScreen({ navigation }: RootScreenProps<'PrepLists'>) {
  const [action, setAction] = useState<PrepListAction | null>(null);
  const query = usePagedQuery(loadPrepLists);
  const hasLists = Boolean(query.data?.length);

  // `pop` returns to a generator that is already in the stack, with its stars.
  const openGenerator = () => navigation.navigate('Topics', undefined, { pop: true });
  const closeSheet = () => setAction(null);

  return (
    <>
      <ScreenLayout
        title="Prep lists"
        exitButton="back"
        isScrollable={false}
        footer={hasLists && <Button icon="add" label="New prep list" onPress={openGenerator} />}
      >
        <PagedList
          query={query}
          getKey={({ id }) => id}
          renderItem={({ item }) => <PrepListRow prepList={item} onSelectAction={setAction} />}
          emptyView={
            <EmptyView
              icon="bookmarks"
              title="No prep lists yet"
              message="Star a few topics before an event, and they become a pocket card to take with you."
              action={{ label: 'Find topics', onPress: openGenerator }}
            />
          }
        />
      </ScreenLayout>
      {action?.kind === 'rename' && (
        <RenameListSheet prepList={action.prepList} onClose={closeSheet} />
      )}
      {action?.kind === 'delete' && (
        <DeleteListSheet prepList={action.prepList} onClose={closeSheet} />
      )}
    </>
  );
}
