import type { ExportFile } from '@/domain/exportFormat';
import type { ImportFailure } from '@/domain/importFile';
import type { ImportSummary } from '@/domain/importPlan';

export type SaveFailure = 'diskFull' | 'notSaved';

export type ImportState = { fileName: string } & (
  | { status: 'reading' }
  | { status: 'rejected'; failure: ImportFailure; detail?: string }
  | {
      status: 'ready';
      file: ExportFile;
      summary: ImportSummary;
      /** From 0 to 1 while the import runs. */
      progress?: number;
      /** Why the last attempt stored nothing. */
      saveFailure?: SaveFailure;
    }
);
