import type { LearnerData } from '../../types/records';
import type { LocalDate, Timestamp } from '../../types/time';

export const APP_MARKER = 'thaw';
export const FORMAT_VERSION = 1;

export const MAX_FILE_SIZE_MB = 100;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1_000_000;

/** U+FFFD. An export escapes it, so a literal one means that the file was not valid UTF-8. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

/** The contents of an export file. */
export interface Backup {
  exportedAt: Timestamp;
  data: LearnerData;
}

export function getExportFileName(date: LocalDate): string {
  return `thaw-export-${date}.json`;
}

/** `exportedAt` supersedes `profile.lastExportAt`, so unchanged records give identical `data`. */
export function serializeBackup({ exportedAt, data }: Backup): string {
  const { lastExportAt, ...profile } = data.profile;
  const file = {
    app: APP_MARKER,
    formatVersion: FORMAT_VERSION,
    exportedAt,
    data: { ...data, profile },
  };
  return JSON.stringify(file, null, 2).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}
