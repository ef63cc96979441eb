import type { FieldErrors } from '../lib/form';
import { trimToNull } from '../lib/text';
import type { JournalEntry, JournalFormValues } from '../types/records';
import type { LocalDate } from '../types/time';
import { MAX_TEXT_LENGTH, validateTextLength } from './textLimits';

export type JournalErrors = FieldErrors<JournalFormValues>;

export function createBlankFormValues(today: LocalDate): JournalFormValues {
  return {
    date: today,
    setting: 'general',
    who: '',
    wentWell: '',
    improve: '',
    comfort: null,
    techniqueLessonIds: [],
  };
}

/** Picks the editable fields of an entry or a draft, always in the same key order. */
export function getFormValues(source: JournalEntry | JournalFormValues): JournalFormValues {
  const { date, setting, who, wentWell, improve, comfort, techniqueLessonIds } = source;
  return { date, setting, who: who ?? '', wentWell, improve, comfort, techniqueLessonIds };
}

/** The errors that are shown during typing, before any attempt to save. */
export function validateJournalTextLengths(values: JournalFormValues): JournalErrors {
  return {
    who: validateTextLength(values.who, MAX_TEXT_LENGTH),
    wentWell: validateTextLength(values.wentWell, MAX_TEXT_LENGTH),
    improve: validateTextLength(values.improve, MAX_TEXT_LENGTH),
  };
}

/** After westward travel a saved entry can be dated later than `today`. It may keep that date. */
export function getMaximumEntryDate(today: LocalDate, savedEntry: JournalEntry | null): LocalDate {
  return savedEntry && savedEntry.date > today ? savedEntry.date : today;
}

export function validateJournalForm(
  values: JournalFormValues,
  maximumDate: LocalDate,
): JournalErrors {
  const lengthErrors = validateJournalTextLengths(values);
  const hasText = values.wentWell.trim() !== '' || values.improve.trim() !== '';
  return {
    comfort: values.comfort === null ? 'Choose the face that is closest.' : undefined,
    wentWell: hasText ? lengthErrors.wentWell : 'Write a few words here or in “What to improve”.',
    improve: lengthErrors.improve,
    date: values.date > maximumDate ? 'Choose today or an earlier day.' : undefined,
    who: lengthErrors.who,
  };
}

/** `values` must have passed `validateJournalForm`. Text is trimmed and otherwise unchanged. */
export function createJournalEntry(
  values: JournalFormValues,
  metadata: Pick<JournalEntry, 'id' | 'createdAt' | 'updatedAt'>,
): JournalEntry {
  if (values.comfort === null) throw new TypeError('values.comfort must not be null');
  return {
    ...values,
    ...metadata,
    who: trimToNull(values.who),
    wentWell: values.wentWell.trim(),
    improve: values.improve.trim(),
    comfort: values.comfort,
  };
}

/** An edit needs a draft while it differs from `savedEntry`, and a new entry once it has text. */
export function shouldKeepDraft(
  values: JournalFormValues,
  savedEntry: JournalEntry | null,
): boolean {
  if (savedEntry) {
    return JSON.stringify(getFormValues(values)) !== JSON.stringify(getFormValues(savedEntry));
  }
  return [values.who, values.wentWell, values.improve].some((text) => text.trim() !== '');
}
