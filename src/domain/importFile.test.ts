import { editExport, EXPORT_V1 } from '../../test/exportFixture';
import { type ImportFileError, parseExportFile } from './importFile';

function getRejection(text: string) {
  try {
    parseExportFile(text);
  } catch (error) {
    return error as ImportFileError;
  }
  throw new Error('parseExportFile accepted the text');
}

const reverseKeys = (_key: string, value: unknown) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
const escapeUnit = (unit: string) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

it.each([
  ['a byte-order mark', `\uFEFF${EXPORT_V1}`],
  ['CRLF', EXPORT_V1.replaceAll('\n', '\r\n')],
  ['tabs', JSON.stringify(JSON.parse(EXPORT_V1), null, '\t')],
  ['another key order', JSON.stringify(JSON.parse(EXPORT_V1), reverseKeys)],
  ['escaped accents and emoji', EXPORT_V1.replace(/[\u0080-\uffff]/g, escapeUnit)],
  ['timestamps with an offset', EXPORT_V1.replaceAll('T10:30:00.000Z', 'T12:30:00+02:00')],
  ['a space in its timestamps', EXPORT_V1.replaceAll('T10:30', ' 10:30')],
  ['unknown keys', editExport((file) => (file.tasks[0].color = file.comment = 'red'))],
])('gives the same result for a file with %s', (_name, text) => {
  expect(text).not.toBe(EXPORT_V1);
  expect(parseExportFile(text)).toEqual(parseExportFile(EXPORT_V1));
});

it.each([
  ['empty', ' \n'],
  ['damaged', EXPORT_V1.slice(0, -20)],
  ['damaged', `// Backup\n${EXPORT_V1}`],
  ['foreign', 'title,status\nPay rent,todo'],
  ['foreign', '{"version": 2, "tasks": []}'],
  ['foreign', '[]'],
  ['foreign', 'null'],
  ['newerVersion', '{"format": "lanewise", "version": 2}'],
])('rejects a file as %s (%#)', (failure, text) => {
  expect(getRejection(text).failure).toBe(failure);
});

it.each<[string, Parameters<typeof editExport>[0]]>([
  ['version', (file) => (file.version = '1')],
  ['tasks', (file) => delete file.tasks],
  ['tasks › entry 2 › title', (file) => (file.tasks[1].title = 'x'.repeat(201))],
  ['tasks › entry 1 › status', (file) => (file.tasks[0].status = 'archived')],
  ['tasks › entry 1 › dueAt', (file) => (file.tasks[0].dueAt = '2027-02-30T09:00:00Z')],
  ['tasks › entry 1 › dueAt', (file) => (file.tasks[0].repeatFrequency = 'daily')],
  ['tasks › entry 1 › completedAt', (file) => (file.tasks[0].status = 'done')],
  ['tasks › entry 1 › sortIndex', (file) => (file.tasks[0].sortIndex = 0.5)],
  ['tasks › entry 5 › id', (file) => file.tasks.push(file.tasks[0])],
  [
    'tasks › entry 3 › subtasks › entry 3 › id',
    ({ tasks }) => tasks[2].subtasks.push(tasks[2].subtasks[0]),
  ],
  ['tags › entry 1 › color', (file) => (file.tags[0].color = 'red')],
])('names the invalid value at %s (%#)', (path, edit) => {
  const { failure, detail } = getRejection(editExport(edit));

  expect(failure).toBe('invalid');
  expect(detail?.split(': ')[0]).toBe(path);
});

it('lists the accepted values instead of quoting an unknown one', () => {
  const text = editExport((file) => (file.tasks[0].priority = 'x'.repeat(100_000)));

  expect(getRejection(text).detail).toBe(
    'tasks › entry 1 › priority: Use one of: high, medium, low.',
  );
});

it('anchors a repeat rule without an anchor at the due date', () => {
  const { tasks } = parseExportFile(
    editExport((file) => (file.tasks[2].repeatFrequency = 'daily')),
  );

  expect(tasks[2].repeatAnchorAt).toBe('2099-01-13T16:00:00.000Z');
});
