import type { PickedFile } from '../../../device/files/types';
import { MAX_FILE_SIZE_BYTES } from '../../../rules/backup/format';
import { parseBackup, type ParseResult } from '../../../rules/backup/parseBackup';
import { REFUSALS } from '../../../rules/backup/refusals';

/** Reads and validates `file`, then deletes the picker's copy of it. Never rejects. */
export async function readBackupFile(file: PickedFile): Promise<ParseResult> {
  try {
    if (file.sizeInBytes > MAX_FILE_SIZE_BYTES) {
      return { isValid: false, refusal: REFUSALS.tooLarge };
    }
    return parseBackup(await file.readText());
  } catch {
    return { isValid: false, refusal: REFUSALS.unreadable };
  } finally {
    await Promise.allSettled([file.releaseCopy()]);
  }
}
