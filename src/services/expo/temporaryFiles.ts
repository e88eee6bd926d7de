import { Directory, File, Paths } from 'expo-file-system';
import { v4 as createUuid } from 'uuid';

function getTemporaryRoot(): Directory {
  return new Directory(Paths.cache, 'temporary');
}

/** Returns a path named `fileName` in a new directory of the cache. The file is not created. */
export function createTemporaryPath(fileName: string): File {
  const directory = new Directory(getTemporaryRoot(), createUuid());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

/** Never throws: a failed cleanup must not replace the result of the operation before it. */
export function deleteIfExists(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    console.warn(`Could not delete uri=${entry.uri}`, error);
  }
}

/** Deletes every cached export and recording, also those that an earlier process left behind. */
export function deleteTemporaryFiles(): void {
  deleteIfExists(getTemporaryRoot());
}
