import type { FileTransfer } from '../../src/device/files/types';

const exportUrls = new Set<string>();

function openFileChooser(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;

    function handleClose(): void {
      input.remove();
      resolve(input.files?.[0] ?? null);
    }

    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    document.body.append(input);
    input.click();
  });
}

/** Downloads in place of the share sheet, and picks with the browser's file chooser. */
export const browserFiles: FileTransfer = {
  async shareJsonFile(fileName, json) {
    const url = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    exportUrls.add(url);
    const link = document.createElement('a');
    link.href = url;
    link.download = fileName;
    link.click();
  },

  async pickFile() {
    const file = await openFileChooser();
    if (!file) return null;
    return {
      name: file.name,
      sizeInBytes: file.size,
      readText: () => file.text(),
      releaseCopy: () => Promise.resolve(),
    };
  },

  async deleteExportFiles() {
    exportUrls.forEach((url) => URL.revokeObjectURL(url));
    exportUrls.clear();
  },
};
