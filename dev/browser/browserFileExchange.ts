import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange } from '@/services/fileExchange';

/** Exports as a download and imports through the browser's file dialog. */
export function createBrowserFileExchange(): FileExchange {
  return {
    async shareJsonFile(fileName, json) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },
    async pickFile() {
      const { assets } = await getDocumentAsync({ base64: false });
      const file = assets?.[0]?.file;
      if (!file) return null;
      return {
        name: file.name,
        sizeBytes: file.size,
        readText: async () =>
          new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer()),
        cleanup: async () => {},
      };
    },
    deleteTemporaryFiles() {},
  };
}
