import { findUserData } from '@/db/repositories/dataTransfer';
import { exportData, importData, previewImport } from '@/store/thunks/dataTransfer';
import { runQuery } from '@/store/thunks/query';

import type { TestStore } from './createTestStore';

export async function exportText({ dispatch, services }: TestStore): Promise<string> {
  await dispatch(exportData());
  return services.files.sharedFiles.at(-1)!.text;
}

/** Picks, previews and imports `text`, and waits for the reminders. */
export async function importText(
  { dispatch, services, waitForIdle }: TestStore,
  text: string,
  onProgress?: (fraction: number) => void,
) {
  services.files.setFileToPick({ name: 'lanewise.json', text });
  const { file } = await dispatch(previewImport((await services.files.pickFile())!));
  const summary = await dispatch(importData(file, onProgress));
  await waitForIdle();
  return summary;
}

export function getUserData({ dispatch }: TestStore) {
  return dispatch(runQuery(findUserData));
}
