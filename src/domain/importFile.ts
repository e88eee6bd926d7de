import type { z } from 'zod/v3';

import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  type ExportFile,
  exportFileSchema,
  exportHeaderSchema,
} from './exportFormat';

export const MAX_IMPORT_MEGABYTES = 100;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1_000_000;

export type ImportFailure =
  'tooLarge' | 'unreadable' | 'empty' | 'damaged' | 'foreign' | 'newerVersion' | 'invalid';

export class ImportFileError extends Error {
  constructor(
    readonly failure: ImportFailure,
    /** For `invalid`: the first wrong value's path and problem, as users see them. */
    readonly detail?: string,
  ) {
    super(`The file cannot be imported: failure=${failure}`);
    this.name = 'ImportFileError';
  }
}

function parseJson(text: string): unknown {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  if (json === '') throw new ImportFileError('empty');
  try {
    return JSON.parse(json);
  } catch {
    const resemblesExport = json.startsWith('{') || json.includes(`"${EXPORT_FORMAT}"`);
    throw new ImportFileError(resemblesExport ? 'damaged' : 'foreign');
  }
}

/** Words an issue whose schema has no message. The default would quote a value of any length. */
const getFallbackMessage: z.ZodErrorMap = (issue, { data, defaultError }) => {
  if (data === undefined) return { message: 'This value is missing.' };
  if (issue.code !== 'invalid_enum_value') return { message: `${defaultError}.` };
  return { message: `Use one of: ${issue.options.join(', ')}.` };
};

/** "tasks › entry 12 › title: Enter a title." */
function describeIssue({ path, message }: z.ZodIssue): string {
  const steps = path.map((key) => (typeof key === 'number' ? `entry ${key + 1}` : String(key)));
  return `${steps.join(' › ')}: ${message}`;
}

/** Returns the validated content of an export. Throws `ImportFileError` for any other `text`. */
export function parseExportFile(text: string): ExportFile {
  const value = parseJson(text);
  const header = exportHeaderSchema.safeParse(value);
  if (header.error?.issues.some(({ path }) => path[0] !== 'version')) {
    throw new ImportFileError('foreign');
  }
  if (header.success && header.data.version > EXPORT_VERSION) {
    throw new ImportFileError('newerVersion');
  }

  const { data, error } = exportFileSchema.safeParse(value, { errorMap: getFallbackMessage });
  if (!data)
    throw new ImportFileError('invalid', error.issues[0] && describeIssue(error.issues[0]));
  return data;
}
