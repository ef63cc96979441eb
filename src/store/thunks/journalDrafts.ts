import type { JournalDraft, JournalEntry, JournalFormValues } from '../../types/records';
import type { Thunk } from '../createStore';
import { dataChanged } from '../slices/revisionSlice';

/** Older drafts stay stored, and are listed once newer ones are saved or discarded. */
const MAX_LISTED_DRAFT_COUNT = 10;

/** The stored records that the editor starts from. */
export interface EditorRecords {
  /** For a new entry, the id that it will have once saved. */
  entryId: string;
  savedEntry: JournalEntry | null;
  draft: JournalDraft | null;
  /** Another unfinished entry, which the learner may prefer to starting a new one. */
  otherDraft: JournalDraft | null;
}

/** Without `entryId` it prepares a new entry, whose fresh id cannot overwrite any draft. */
export function loadEditorRecords(entryId: string | undefined): Thunk<EditorRecords> {
  return (_dispatch, _getState, { repository, device }) =>
    repository.runQuery(async ({ journalEntries, journalDrafts }) => {
      if (entryId === undefined) {
        const otherDraft = await journalDrafts.findLatestWithoutEntry();
        return { entryId: device.createId(), savedEntry: null, draft: null, otherDraft };
      }
      const [savedEntry, draft] = await Promise.all([
        journalEntries.findById(entryId),
        journalDrafts.findByEntryId(entryId),
      ]);
      return { entryId, savedEntry, draft, otherDraft: null };
    });
}

export function loadJournalDrafts(): Thunk<JournalDraft[]> {
  return (_dispatch, _getState, { repository }) =>
    repository.runQuery((tables) => tables.journalDrafts.listLatest(MAX_LISTED_DRAFT_COUNT));
}

export function saveJournalDraft(entryId: string, values: JournalFormValues): Thunk {
  return async (dispatch, _getState, { repository, device }) => {
    const draft = { ...values, entryId, updatedAt: device.clock.getNow().timestamp };
    await repository.runTransaction((tables) => tables.journalDrafts.saveDraft(draft));
    dispatch(dataChanged());
  };
}

export function discardJournalDraft(entryId: string): Thunk {
  return async (dispatch, _getState, { repository }) => {
    await repository.runTransaction((tables) => tables.journalDrafts.deleteByEntryId(entryId));
    dispatch(dataChanged());
  };
}
