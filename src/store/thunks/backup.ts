import { getExportFileName, serializeBackup } from '../../rules/backup/format';
import {
  readLearnerData,
  replaceLearnerData,
  type ProgressListener,
} from '../../storage/learnerData';
import type { DataSummary } from '../../storage/reports/backupReports';
import type { LearnerData } from '../../types/records';
import type { Timestamp } from '../../types/time';
import type { Thunk } from '../createStore';
import { replaceLearner } from './learner';
import { syncReminder } from './reminder';

/** The number of new journal entries at which an export is offered. */
const EXPORT_PROMPT_ENTRY_COUNT = 10;

export interface RestoreOutcome {
  /** True when the file's reminder was switched off because notification permission is missing. */
  isReminderBlocked: boolean;
}

/** Passes every record to the share sheet as one file, and resolves to the file's `exportedAt`. */
export function shareExport(onProgress?: ProgressListener): Thunk<Timestamp> {
  return async (_dispatch, _getState, { repository, device }) => {
    const now = device.clock.getNow();
    const data = await repository.runQuery((tables) => readLearnerData(tables, onProgress));
    if (!data) throw new Error('shareExport requires a stored profile');
    const json = serializeBackup({ exportedAt: now.timestamp, data });
    await device.files.shareJsonFile(getExportFileName(now.localDate), json);
    return now.timestamp;
  };
}

/** Replaces every record with `data`, which must be valid. Rejects only if nothing changed. */
export function restoreData(
  data: LearnerData,
  onProgress?: ProgressListener,
): Thunk<RestoreOutcome> {
  return async (dispatch, getState, { device }) => {
    // A new phone has not been asked yet, and `syncReminder` disables a reminder without permission.
    if (data.profile.reminderEnabled) {
      await Promise.allSettled([device.reminders.requestPermission()]);
    }
    await dispatch(replaceLearner((tables) => replaceLearnerData(tables, data, onProgress)));
    await Promise.allSettled([dispatch(syncReminder())]);
    return { isReminderBlocked: getState().capabilities.isReminderBlocked };
  };
}

export function loadDataSummary(): Thunk<DataSummary> {
  return (_dispatch, _getState, { repository }) =>
    repository.runQuery((tables) => tables.backupReports.getSummary());
}

/** Resolves to whether enough entries were created after `timestamp`, or ever when it is null. */
export function checkExportIsDue(timestamp: Timestamp | null): Thunk<boolean> {
  return async (_dispatch, _getState, { repository }) => {
    const entryCount = await repository.runQuery((tables) =>
      tables.backupReports.countEntriesCreatedAfter(timestamp, EXPORT_PROMPT_ENTRY_COUNT),
    );
    return entryCount >= EXPORT_PROMPT_ENTRY_COUNT;
  };
}
