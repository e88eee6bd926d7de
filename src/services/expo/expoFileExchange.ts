import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileExchange } from '../fileExchange';
import { createTemporaryPath, deleteIfExists, deleteTemporaryFiles } from './temporaryFiles';

/** Mail and cloud-drive apps often store a JSON file under one of the generic types. */
const PICKABLE_MIME_TYPES = ['application/json', 'text/plain', 'application/octet-stream'];
/** Android's share sheet can return before the receiving app has read the file. */
const ANDROID_DELETE_DELAY_MS = 5 * 60_000;

export function createExpoFileExchange(): FileExchange {
  return {
    async shareJsonFile(fileName, json) {
      const file = createTemporaryPath(fileName);
      const deleteFile = (): void => deleteIfExists(file.parentDirectory);
      try {
        file.create();
        await file.write(json);
        await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
      } catch (error) {
        deleteFile();
        throw error;
      }
      if (Platform.OS === 'android') setTimeout(deleteFile, ANDROID_DELETE_DELAY_MS);
      else deleteFile();
    },

    async pickFile() {
      const { assets } = await getDocumentAsync({
        type: PICKABLE_MIME_TYPES,
        copyToCacheDirectory: true,
      });
      const asset = assets?.[0];
      if (!asset) return null;
      const copy = new File(asset.uri);
      return {
        name: asset.name,
        sizeBytes: copy.size,
        // On Android, `File.text` replaces invalid bytes silently.
        readText: async () => new TextDecoder('utf-8', { fatal: true }).decode(await copy.bytes()),
        cleanup: async () => deleteIfExists(copy),
      };
    },

    deleteTemporaryFiles,
  };
}
