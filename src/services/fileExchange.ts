export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8, and rejects if it is in another encoding. */
  readText(): Promise<string>;
  /** Deletes the app's temporary copy. The user's own file is not affected. */
  cleanup(): Promise<void>;
}

/** Files that leave or enter the app through system dialogs. */
export interface FileExchange {
  /**
   * Offers `json` as `fileName` in the system share sheet, then removes the temporary file. Resolves
   * when the sheet closes; the OS does not report whether the user saved the file.
   */
  shareJsonFile(fileName: string, json: string): Promise<void>;
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the exports that are still kept for a receiving app. Never throws. */
  deleteTemporaryFiles(): void;
}
