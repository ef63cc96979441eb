import type { FileTransfer } from '../../src/device/files/types';

type FileOperation = 'share' | 'pick' | 'read' | 'delete';

export interface ScriptedFile {
  text: string;
  name?: string;
  /** Defaults to the UTF-8 length of `text`. */
  sizeInBytes?: number;
}

export interface FakeFiles extends FileTransfer {
  /** Every file passed to the share sheet, oldest first. */
  sharedFiles: { fileName: string; json: string }[];
  /** Names of the shared files that `deleteExportFiles` has not yet deleted. */
  temporaryFileNames: string[];
  readCount: number;
  releaseCount: number;
  /** Applies to one `pickFile` call. Without it, the picker is cancelled. */
  setNextPickedFile(file: ScriptedFile | null): void;
  failNextOperation(operation: FileOperation): void;
}

export function createFakeFiles(): FakeFiles {
  const failingOperations = new Set<FileOperation>();
  let nextPickedFile: ScriptedFile | null = null;

  function throwIfFailing(operation: FileOperation): void {
    if (failingOperations.delete(operation)) throw new Error(`Simulated ${operation} failure`);
  }

  const files: FakeFiles = {
    sharedFiles: [],
    temporaryFileNames: [],
    readCount: 0,
    releaseCount: 0,
    setNextPickedFile(file) {
      nextPickedFile = file;
    },
    failNextOperation(operation) {
      failingOperations.add(operation);
    },

    async shareJsonFile(fileName, json) {
      throwIfFailing('share');
      files.sharedFiles.push({ fileName, json });
      files.temporaryFileNames.push(fileName);
    },
    async pickFile() {
      throwIfFailing('pick');
      if (!nextPickedFile) return null;
      const { text, name = 'thaw-export.json', sizeInBytes } = nextPickedFile;
      nextPickedFile = null;
      return {
        name,
        sizeInBytes: sizeInBytes ?? Buffer.byteLength(text),
        async readText() {
          throwIfFailing('read');
          files.readCount += 1;
          return text;
        },
        async releaseCopy() {
          files.releaseCount += 1;
        },
      };
    },
    async deleteExportFiles() {
      throwIfFailing('delete');
      files.temporaryFileNames = [];
    },
  };
  return files;
}
