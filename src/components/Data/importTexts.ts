import { type ImportFailure, MAX_IMPORT_MEGABYTES } from '@/domain/importFile';
import type { ImportSummary } from '@/domain/importPlan';
import { formatCount } from '@/domain/text';

import type { SaveFailure } from './importState';

export const IMPORT_FAILURE_TEXTS: Record<ImportFailure, { title: string; message: string }> = {
  tooLarge: {
    title: 'This file is too large',
    message: `Lanewise imports files of up to ${MAX_IMPORT_MEGABYTES} MB.`,
  },
  unreadable: {
    title: 'This file couldn’t be read as text',
    message: 'If you edited it, save it again with the UTF-8 encoding.',
  },
  empty: {
    title: 'This file is empty',
    message: 'It may not have finished downloading. Download or export it again.',
  },
  damaged: {
    title: 'This file is incomplete or damaged',
    message: 'It was cut short, or an edit broke its JSON. Download or export it again.',
  },
  foreign: {
    title: 'This isn’t a Lanewise export',
    message: 'Choose a JSON file that was made with Export data.',
  },
  newerVersion: {
    title: 'Update Lanewise to import this file',
    message: 'A newer version of the app made it.',
  },
  invalid: {
    title: 'This file has a value that can’t be used',
    message: 'Correct the value below, or export again.',
  },
};

export const SAVE_FAILURE_MESSAGES: Record<SaveFailure, string> = {
  diskFull: 'Nothing was imported: your phone’s storage is full. Free up some space.',
  notSaved: 'The import didn’t finish, and nothing was changed. Please try again.',
};

/** "Imported 24 tasks" */
export function describeImportResult({ addedTaskCount, updatedTaskCount }: ImportSummary): string {
  const taskCount = addedTaskCount + updatedTaskCount;
  return taskCount > 0 ? `Imported ${formatCount(taskCount, 'task')}` : 'Import complete';
}
