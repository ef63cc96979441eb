import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useSubmit, useToast } from '../../../components/ui';
import { useAutosave } from '../../../lib/useAutosave';
import { shouldKeepDraft } from '../../../rules/journalForm';
import { useStoreInstance } from '../../../store/hooks';
import { selectHasXpToday } from '../../../store/selectors';
import {
  discardJournalDraft,
  saveJournalDraft,
  type EditorRecords,
} from '../../../store/thunks/journalDrafts';
import { deleteJournalEntry, saveJournalEntry } from '../../../store/thunks/journalEntries';
import {
  DRAFT_DISCARDED_MESSAGE,
  DRAFT_KEPT_MESSAGE,
  getCreatedMessage,
  getDeletedMessage,
  getUpdatedMessage,
} from '../lib/toastMessages';
import type { JournalForm } from './useJournalForm';

/** Every write that the editor makes: the draft's autosave, and the three that close it. */
export function useEditorActions({ entryId, savedEntry }: EditorRecords, form: JournalForm) {
  const navigation = useNavigation();
  const { dispatch, getState } = useStoreInstance();
  const { showToast } = useToast();
  const isInputInDraft = useRef(false);

  const autosave = useAutosave(form, async (values) => {
    const isKept = shouldKeepDraft(values, savedEntry);
    isInputInDraft.current = false;
    await dispatch(isKept ? saveJournalDraft(entryId, values) : discardJournalDraft(entryId));
    isInputInDraft.current = isKept;
    return true;
  });

  useEffect(
    () => () => {
      if (isInputInDraft.current) showToast({ message: DRAFT_KEPT_MESSAGE });
    },
    [showToast],
  );

  function closeEditor(message: string) {
    isInputInDraft.current = false;
    showToast({ message });
    // The learner may have left while the write was pending.
    if (navigation.isFocused()) navigation.goBack();
  }

  const saveEntry = useSubmit(() =>
    autosave.runFinalWrite(async () => {
      const result = await dispatch(saveJournalEntry(entryId, form.getValues()));
      if (result.status === 'invalid') {
        form.showErrors(result.errors);
        return false;
      }
      closeEditor(
        result.status === 'created'
          ? getCreatedMessage(result.earnedXp)
          : getUpdatedMessage(selectHasXpToday(getState())),
      );
      return true;
    }),
  );

  const deleteEntry = useSubmit(
    () =>
      autosave.runFinalWrite(async () => {
        closeEditor(getDeletedMessage(await dispatch(deleteJournalEntry(entryId))));
        return true;
      }),
    "Couldn't delete this reflection.",
  );

  const discardDraft = () =>
    autosave.runFinalWrite(async () => {
      await dispatch(discardJournalDraft(entryId));
      closeEditor(DRAFT_DISCARDED_MESSAGE);
      return true;
    });

  return { autosave, saveEntry, deleteEntry, discardDraft };
}
