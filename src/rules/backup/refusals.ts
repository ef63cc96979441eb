import { MAX_FILE_SIZE_MB } from './format';

/** Why a file cannot be restored, in the learner's words. */
export interface Refusal {
  title: string;
  message: string;
}

const FILE_NAME_HINT = 'Look for a file whose name starts with "thaw-export".';

export const REFUSALS = {
  tooLarge: {
    title: 'This file is too large',
    message: `Thaw can restore files of up to ${MAX_FILE_SIZE_MB} MB. ${FILE_NAME_HINT}`,
  },
  unreadable: {
    title: "Thaw couldn't read this file",
    message: 'Check that it is a Thaw export, and that it has finished downloading to this phone.',
  },
  empty: {
    title: 'This file is empty',
    message: 'It may not have finished downloading. Copy it to this phone again.',
  },
  malformed: {
    title: 'This file is incomplete or damaged',
    message: 'It may have been cut short or edited. Copy the original to this phone again.',
  },
  wrongEncoding: {
    title: "This file's text format has changed",
    message: 'Some letters would be lost. Use the original export, or save this one as UTF-8.',
  },
  foreign: { title: "This isn't a Thaw export", message: FILE_NAME_HINT },
  newer: {
    title: 'This file is from a newer Thaw',
    message: 'Update Thaw on this phone, then choose the file again.',
  },
} satisfies Record<string, Refusal>;
