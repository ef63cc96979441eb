import { useState } from 'react';

import { ConfirmationSheet, TextEditSheet, useSubmit, useToast } from '../../../components/ui';
import { useDevice } from '../../../device/deviceContext';
import { validatePrepListName, type TopicStar } from '../../../rules/prepLists';
import { useStoreDispatch } from '../../../store/hooks';
import { createPrepList, deletePrepList, updatePrepList } from '../../../store/thunks/prepLists';
import type { PrepList } from '../../../types/records';

const NAME_FIELD = {
  label: 'List name',
  placeholder: 'Event name',
  validateText: validatePrepListName,
};

interface CreateListSheetProps {
  stars: readonly TopicStar[];
  onCreated(prepListId: string): void;
  onClose(): void;
}

export function CreateListSheet({ stars, onCreated, onClose }: CreateListSheetProps) {
  const dispatch = useStoreDispatch();
  const { showToast } = useToast();
  const { createId } = useDevice();
  const [prepListId] = useState(createId);

  async function saveList(name: string) {
    await dispatch(createPrepList(prepListId, name, stars));
    showToast({ message: 'Saved to your prep lists' });
    onCreated(prepListId);
  }

  return (
    <TextEditSheet {...NAME_FIELD} title="New prep list" onSave={saveList} onClose={onClose} />
  );
}

interface StoredListSheetProps {
  prepList: PrepList;
  onClose(): void;
}

export function RenameListSheet({ prepList, onClose }: StoredListSheetProps) {
  const dispatch = useStoreDispatch();
  return (
    <TextEditSheet
      {...NAME_FIELD}
      title="Rename list"
      initialText={prepList.name}
      onSave={(name) => dispatch(updatePrepList(prepList.id, { name }))}
      onClose={onClose}
    />
  );
}

export function DeleteListSheet({ prepList, onClose }: StoredListSheetProps) {
  const dispatch = useStoreDispatch();
  const { showToast } = useToast();

  const deleteList = useSubmit(async () => {
    await dispatch(deletePrepList(prepList.id));
    showToast({ message: 'List deleted' });
    onClose();
  }, "Couldn't delete the list. Nothing has been changed.");

  return (
    <ConfirmationSheet
      title="Delete this list?"
      message={`“${prepList.name}” and its notes will be deleted. You can't undo this.`}
      confirmLabel="Delete list"
      onConfirm={deleteList}
      onCancel={onClose}
    />
  );
}
