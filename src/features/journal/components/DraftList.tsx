import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, Notice, useToast } from '../../../components/ui';
import { useStoreDispatch } from '../../../store/hooks';
import { discardJournalDraft, loadJournalDrafts } from '../../../store/thunks/journalDrafts';
import { useStoredQuery } from '../../../store/useStoredQuery';
import { DRAFT_DISCARDED_MESSAGE } from '../lib/toastMessages';
import { DiscardDraftSheet } from './DiscardDraftSheet';
import { DraftCard } from './DraftCard';

/** Offers each unfinished entry or edit again. Renders nothing when there are none. */
export function DraftList() {
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const { showToast } = useToast();
  const { data: drafts, hasFailed, reloadData } = useStoredQuery(loadJournalDrafts);
  const [entryIdToDiscard, setEntryIdToDiscard] = useState<string | null>(null);

  async function discardDraft(entryId: string) {
    await dispatch(discardJournalDraft(entryId));
    setEntryIdToDiscard(null);
    showToast({ message: DRAFT_DISCARDED_MESSAGE });
  }

  if (hasFailed) {
    return (
      <Notice tone="okay" icon="alert-circle" title="Couldn't check for drafts">
        <Button variant="text" isCompact label="Check again" onPress={reloadData} />
      </Notice>
    );
  }
  return (
    <>
      {drafts?.map((draft) => (
        <DraftCard
          key={draft.entryId}
          draft={draft}
          onOpen={() => navigation.navigate('JournalEditor', { entryId: draft.entryId })}
          onDiscard={() => setEntryIdToDiscard(draft.entryId)}
        />
      ))}
      {entryIdToDiscard !== null && (
        <DiscardDraftSheet
          onDiscard={() => discardDraft(entryIdToDiscard)}
          onCancel={() => setEntryIdToDiscard(null)}
        />
      )}
    </>
  );
}
