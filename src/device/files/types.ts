export interface PickedFile {
  name: string;
  sizeInBytes: number;
  readText(): Promise<string>;
  /** Deletes the temporary copy, if the system made one. Never touches the original. */
  releaseCopy(): Promise<void>;
}

/** Moves export files through the system's share sheet and file picker. */
export interface FileTransfer {
  /** Resolves when the share sheet closes, whether or not the learner saved the file. */
  shareJsonFile(fileName: string, json: string): Promise<void>;
  /** Resolves to null when the learner cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes every temporary file that `shareJsonFile` wrote. */
  deleteExportFiles(): Promise<void>;
}
