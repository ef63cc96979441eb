import { useState } from 'react';

import { createForm, type Form } from '../../../lib/form';
import {
  createBlankFormValues,
  getFormValues,
  getMaximumEntryDate,
  validateJournalForm,
  validateJournalTextLengths,
} from '../../../rules/journalForm';
import { useStoreInstance } from '../../../store/hooks';
import { selectToday } from '../../../store/selectors';
import type { EditorRecords } from '../../../store/thunks/journalDrafts';
import type { JournalFormValues } from '../../../types/records';

export type JournalForm = Form<JournalFormValues>;

/** Starts from the draft, else the saved entry, else `initialValues` over a blank form. */
export function useJournalForm(
  { draft, savedEntry }: EditorRecords,
  initialValues: Partial<JournalFormValues> | undefined,
): JournalForm {
  const store = useStoreInstance();

  const [form] = useState(() => {
    const getToday = () => selectToday(store.getState());
    const newValues = { ...createBlankFormValues(getToday()), ...initialValues };
    return createForm(getFormValues(draft ?? savedEntry ?? newValues), (values, wasSubmitted) =>
      wasSubmitted
        ? validateJournalForm(values, getMaximumEntryDate(getToday(), savedEntry))
        : validateJournalTextLengths(values),
    );
  });

  return form;
}
