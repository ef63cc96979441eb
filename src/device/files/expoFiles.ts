import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileTransfer, PickedFile } from './types';

/** Android rejects overlapping share calls, so a second call joins the one in progress. */
let pendingShare: Promise<void> | null = null;

/** Inside the cache directory, which neither platform backs up. */
function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Leaves the file in place: on Android, the recipient may read it after the sheet has closed. */
async function writeAndShareFile(fileName: string, json: string): Promise<void> {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  await file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeInBytes: file.size,
    readText: () => file.text(),
    async releaseCopy() {
      // The iOS picker returns a temporary copy. The Android picker returns the original.
      if (Platform.OS === 'ios' && file.exists) file.delete();
    },
  };
}

export const expoFiles: FileTransfer = {
  shareJsonFile(fileName, json) {
    pendingShare ??= writeAndShareFile(fileName, json).finally(() => {
      pendingShare = null;
    });
    return pendingShare;
  },

  async pickFile() {
    // Mail and storage apps often change a JSON file's type, so every type is allowed.
    const selection = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    return selection.canceled ? null : toPickedFile(selection.result);
  },

  async deleteExportFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
