import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EmptyView, QueryFallback, ScreenLayout } from '../../../components/ui';
import { loadPrepLists } from '../../../store/thunks/prepLists';
import { useStoredQuery } from '../../../store/useStoredQuery';
import { spacing } from '../../../theme';
import type { RootScreenProps } from '../../../types/routes';
import { PrepListRow, type PrepListAction } from '../components/PrepListRow';
import { DeleteListSheet, RenameListSheet } from '../components/PrepListSheets';

const PAGE_SIZE = 20;

export function PrepListsScreen({ navigation }: RootScreenProps<'PrepLists'>) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [action, setAction] = useState<PrepListAction | null>(null);
  const query = useStoredQuery(useCallback(() => loadPrepLists(limit), [limit]));
  const prepLists = query.data;
  const hasLists = prepLists !== undefined && prepLists.length > 0;

  // `pop` returns to a generator that is already in the stack, with its stars.
  const openGenerator = () => navigation.navigate('Topics', undefined, { pop: true });
  const closeSheet = () => setAction(null);

  function loadNextPage() {
    if (prepLists?.length === limit) setLimit(limit + PAGE_SIZE);
  }

  return (
    <>
      <ScreenLayout
        title="Prep lists"
        exitButton="back"
        isScrollable={!hasLists}
        footer={hasLists && <Button icon="add" label="New prep list" onPress={openGenerator} />}
      >
        {prepLists === undefined && <QueryFallback query={query} />}
        {prepLists?.length === 0 && (
          <EmptyView
            icon="bookmarks"
            title="No prep lists yet"
            message="Star a few topics before an event, and they become a pocket card to take with you."
            action={{ label: 'Find topics', onPress: openGenerator }}
          />
        )}
        {hasLists && (
          <FlashList
            data={prepLists}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <PrepListRow prepList={item} onSelectAction={setAction} />}
            onEndReached={loadNextPage}
            // The default would keep a newly saved list hidden above the first visible row.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
          />
        )}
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

const styles = StyleSheet.create({
  list: { paddingTop: spacing.md },
});
