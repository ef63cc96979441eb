import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PagedList } from '../../../components/list';
import { Column, EmptyView, ScreenLayout, useAnnouncement } from '../../../components/ui';
import { loadJournalPage } from '../../../store/thunks/journalEntries';
import { usePagedQuery } from '../../../store/usePagedQuery';
import { spacing } from '../../../theme';
import type { JournalEntry } from '../../../types/records';
import type { JournalScreenProps } from '../../../types/routes';
import { ExportPrompt } from '../../backup';
import { DraftList } from '../components/DraftList';
import { EntryCard } from '../components/EntryCard';
import { JournalToolbar } from '../components/JournalToolbar';
import { SearchField } from '../components/SearchField';

const NO_RESULTS_TITLE = 'No reflections match that';

const getEntryKey = (entry: JournalEntry) => entry.id;
const renderEntry = ({ item }: { item: JournalEntry }) => <EntryCard entry={item} />;

export function JournalScreen({ navigation }: JournalScreenProps<'Journal'>) {
  const rootNavigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const query = usePagedQuery<JournalEntry>(
    useCallback((request) => loadJournalPage(searchText, request), [searchText]),
  );
  const isListEmpty = query.data?.length === 0;
  const isFiltered = searchText !== '' || query.isPreviousData;
  const canSearch = isFiltered || Boolean(query.data?.length);
  useAnnouncement(isFiltered && isListEmpty ? NO_RESULTS_TITLE : undefined);

  function clearSearch() {
    setSearchText('');
    setSearchFieldKey(searchFieldKey + 1);
  }

  function addEntry() {
    // A search could hide the entry that is about to be added.
    if (searchText !== '') clearSearch();
    rootNavigation.navigate('JournalEditor');
  }

  const emptyView = isFiltered ? (
    <EmptyView
      icon="search"
      title={NO_RESULTS_TITLE}
      message="Try fewer words, or part of a name."
      action={{ variant: 'secondary', label: 'Show all reflections', onPress: clearSearch }}
    />
  ) : (
    <EmptyView
      icon="create"
      title="No reflections yet — write about your last conversation."
      message="A line or two is enough. It stays on this phone."
    />
  );

  return (
    <ScreenLayout
      title="Journal"
      isScrollable={false}
      topBar={
        <JournalToolbar onAdd={addEntry} onOpenInsights={() => navigation.navigate('Insights')} />
      }
    >
      <PagedList
        query={query}
        getKey={getEntryKey}
        renderItem={renderEntry}
        emptyView={emptyView}
        header={
          <Column gap="smd" style={styles.listHeader}>
            {canSearch && <SearchField key={searchFieldKey} onSearch={setSearchText} />}
            {searchText === '' && (
              <>
                <ExportPrompt />
                <DraftList />
              </>
            )}
          </Column>
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: spacing.smd },
});
