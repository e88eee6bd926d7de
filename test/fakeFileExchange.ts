import type { FileExchange } from '@/services/fileExchange';

interface FakeFile {
  name: string;
  text: string;
  /** Defaults to the UTF-8 length of `text`. */
  sizeBytes?: number;
}

export interface FakeFileExchange extends FileExchange {
  /** Every file offered in the share sheet, oldest first. */
  readonly sharedFiles: FakeFile[];
  /** Sets the file that the user picks. Null, the default, cancels the picker. */
  setFileToPick(file: FakeFile | null): void;
  /** Makes both dialogs reject with `error`, until it is set to null. */
  setError(error: Error | null): void;
  /** The number of picked files that have not been cleaned up. */
  getTemporaryFileCount(): number;
}

export function createFakeFileExchange(): FakeFileExchange {
  const sharedFiles: FakeFile[] = [];
  const temporaryFiles = new Set<FakeFile>();
  let fileToPick: FakeFile | null = null;
  let dialogError: Error | null = null;

  return {
    async shareJsonFile(name, text) {
      if (dialogError) throw dialogError;
      sharedFiles.push({ name, text });
    },
    async pickFile() {
      if (dialogError) throw dialogError;
      if (!fileToPick) return null;
      const copy = { ...fileToPick };
      temporaryFiles.add(copy);
      return {
        name: copy.name,
        sizeBytes: copy.sizeBytes ?? new TextEncoder().encode(copy.text).length,
        readText: async () => copy.text,
        cleanup: async () => void temporaryFiles.delete(copy),
      };
    },
    deleteTemporaryFiles: () => temporaryFiles.clear(),

    sharedFiles,
    setFileToPick: (file) => void (fileToPick = file),
    setError: (error) => void (dialogError = error),
    getTemporaryFileCount: () => temporaryFiles.size,
  };
}
