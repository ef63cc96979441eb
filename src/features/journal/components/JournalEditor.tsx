import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AutosaveGuard, FormScrollView } from '../../../components/form';
import { Button, ConfirmationSheet, ScreenLayout } from '../../../components/ui';
import type { EditorRecords } from '../../../store/thunks/journalDrafts';
import type { JournalFormValues } from '../../../types/records';
import { useEditorActions } from '../hooks/useEditorActions';
import { useJournalForm } from '../hooks/useJournalForm';
import { DraftCard } from './DraftCard';
import { JournalFields } from './JournalFields';
import { RestoredDraftNotice } from './RestoredDraftNotice';

interface JournalEditorProps {
  records: EditorRecords;
  initialValues: Partial<JournalFormValues> | undefined;
}

export function JournalEditor({ records, initialValues }: JournalEditorProps) {
  const { savedEntry, draft, otherDraft } = records;
  const navigation = useNavigation();
  const form = useJournalForm(records, initialValues);
  const { autosave, saveEntry, deleteEntry, discardDraft } = useEditorActions(records, form);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const deleteAction = {
    icon: 'trash-outline',
    label: 'Delete reflection',
    onPress: () => setIsConfirmingDelete(true),
  } as const;

  function openDraft(entryId: string) {
    navigation.dispatch(StackActions.replace('JournalEditor', { entryId }));
  }

  return (
    <ScreenLayout
      title={savedEntry ? 'Edit reflection' : 'New reflection'}
      exitButton="close"
      action={savedEntry ? deleteAction : undefined}
      isScrollable={false}
      isFooterRaised
      footer={<Button label="Save" onPress={saveEntry} />}
    >
      <FormScrollView>
        {draft && <RestoredDraftNotice isEdit={savedEntry !== null} onDiscard={discardDraft} />}
        {otherDraft && (
          <DraftCard draft={otherDraft} onOpen={() => openDraft(otherDraft.entryId)} />
        )}
        <JournalFields form={form} savedEntry={savedEntry} />
      </FormScrollView>
      <AutosaveGuard autosave={autosave} />
      {isConfirmingDelete && (
        <ConfirmationSheet
          title="Delete this reflection?"
          message="This can't be undone. If you wrote it today, any XP it earned goes with it."
          confirmLabel="Delete"
          onConfirm={deleteEntry}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </ScreenLayout>
  );
}
