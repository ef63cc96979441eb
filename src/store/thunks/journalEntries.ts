import { hasErrors } from '../../lib/form';
import {
  createJournalEntry,
  getMaximumEntryDate,
  validateJournalForm,
  type JournalErrors,
} from '../../rules/journalForm';
import { calculateJournalXp } from '../../rules/xp';
import type { PageRequest } from '../../types/paging';
import type { JournalEntry, JournalFormValues } from '../../types/records';
import { commitAction } from '../commitAction';
import type { Thunk } from '../createStore';

export type EntrySaveResult =
  | { status: 'created'; earnedXp: number }
  | { status: 'updated' }
  | { status: 'invalid'; errors: JournalErrors };

export function loadJournalPage(
  searchText: string,
  request: PageRequest<JournalEntry>,
): Thunk<JournalEntry[]> {
  return (_dispatch, _getState, { repository }) =>
    repository.runQuery((tables) => tables.journalEntries.listPage(searchText, request));
}

/** Creates or updates the entry and deletes its draft. The XP cap goes by the day of writing. */
export function saveJournalEntry(
  entryId: string,
  values: JournalFormValues,
): Thunk<EntrySaveResult> {
  return commitAction<EntrySaveResult>(async ({ tables, now, awardXp }) => {
    const savedEntry = await tables.journalEntries.findById(entryId);
    const errors = validateJournalForm(values, getMaximumEntryDate(now.localDate, savedEntry));
    if (hasErrors(errors)) return { status: 'invalid', errors };

    const createdAt = savedEntry?.createdAt ?? now.timestamp;
    await tables.journalEntries.saveEntry(
      createJournalEntry(values, { id: entryId, createdAt, updatedAt: now.timestamp }),
    );
    await tables.journalDrafts.deleteByEntryId(entryId);
    if (savedEntry) return { status: 'updated' };

    const journalXpToday = await tables.xpEvents.sumAmountForDate('journal', now.localDate);
    const earnedXp = await awardXp('journal', entryId, calculateJournalXp(journalXpToday));
    return { status: 'created', earnedXp };
  });
}

/** Deletes the entry and its draft. Resolves to the XP removed: 0 unless it was earned today. */
export function deleteJournalEntry(entryId: string): Thunk<number> {
  return commitAction(async ({ tables, now }) => {
    await tables.journalEntries.deleteById(entryId);
    await tables.journalDrafts.deleteByEntryId(entryId);

    const xpEvent = await tables.xpEvents.findByReference('journal', entryId);
    if (xpEvent?.localDate !== now.localDate) return 0;
    await tables.xpEvents.deleteById(xpEvent.id);
    return xpEvent.amount;
  });
}
