import { lightFormat } from 'date-fns/lightFormat';
import { v4 as createId } from 'uuid';

import { findUserData, writeImportPlan } from '@/db/repositories/dataTransfer';
import { type ExportFile, serializeExport } from '@/domain/exportFormat';
import { ImportFileError, MAX_IMPORT_BYTES, parseExportFile } from '@/domain/importFile';
import { type ImportSummary, planImport } from '@/domain/importPlan';
import type { PickedFile } from '@/services/fileExchange';

import { assistantActions } from '../slices/assistantSlice';
import { settingsActions } from '../slices/settingsSlice';
import type { AppThunk } from '../store';
import { commitAndReload } from './board';
import { runQuery } from './query';
import { reconcileReminders } from './reminders';

export interface ImportPreview {
  file: ExportFile;
  summary: ImportSummary;
}

/** Offers the user's data as one JSON file in the share sheet, and resolves to its size in bytes. */
export const exportData =
  (): AppThunk<Promise<number>> =>
  async (dispatch, _getState, { services }) => {
    const now = new Date();
    const json = serializeExport(await dispatch(runQuery(findUserData)), now);
    await services.files.shareJsonFile(`lanewise-${lightFormat(now, 'yyyy-MM-dd')}.json`, json);
    return new TextEncoder().encode(json).length;
  };

async function readPickedFile(pickedFile: PickedFile): Promise<string> {
  try {
    if (pickedFile.sizeBytes > MAX_IMPORT_BYTES) throw new ImportFileError('tooLarge');
    return await pickedFile.readText();
  } catch (error) {
    throw error instanceof ImportFileError ? error : new ImportFileError('unreadable');
  } finally {
    await pickedFile.cleanup();
  }
}

/** Validates `pickedFile` and counts what it would change. Rejects with `ImportFileError`. */
export const previewImport =
  (pickedFile: PickedFile): AppThunk<Promise<ImportPreview>> =>
  async (dispatch) => {
    const file = parseExportFile(await readPickedFile(pickedFile));
    const { summary } = planImport(file, await dispatch(runQuery(findUserData)), createId);
    return { file, summary };
  };

/** Merges `file` in one transaction. It plans again, because the board may have changed. */
export const importData =
  (file: ExportFile, onProgress?: (fraction: number) => void): AppThunk<Promise<ImportSummary>> =>
  async (dispatch) => {
    const { settings, assistantHistory, summary } = await dispatch(
      commitAndReload(async (session) => {
        const plan = planImport(file, await findUserData(session), createId);
        await writeImportPlan(session, plan, onProgress);
        return plan;
      }),
    );

    if (assistantHistory) dispatch(assistantActions.setHistory(assistantHistory));
    if (settings) {
      dispatch(settingsActions.setSettings(settings));
      void dispatch(reconcileReminders());
    }
    return summary;
  };
