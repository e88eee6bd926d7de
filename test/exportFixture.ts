import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function readFixture(fileName: string): string {
  return readFileSync(join(__dirname, 'fixtures', fileName), 'utf8');
}

/** The frozen version 1 export: 4 tasks, 2 tags, 1 category and 1 assistant request. */
export const EXPORT_V1 = readFixture('export-v1.json');

/** Returns `EXPORT_V1` after `edit` has changed its parsed content. */
export function editExport(edit: (file: ReturnType<typeof JSON.parse>) => unknown): string {
  const file = JSON.parse(EXPORT_V1);
  edit(file);
  return JSON.stringify(file);
}
