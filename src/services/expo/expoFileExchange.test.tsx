import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { contentsByUri } from '../../../test/mockExpoFileSystem';
import { createExpoFileExchange } from './expoFileExchange';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/mockExpoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const files = createExpoFileExchange();

beforeEach(() => {
  contentsByUri.clear();
  jest.mocked(shareAsync).mockReset();
});

it('shares the JSON under the given file name', async () => {
  const sharedFiles: unknown[] = [];
  jest.mocked(shareAsync).mockImplementation(async (uri) => {
    sharedFiles.push([uri.split('/').at(-1), contentsByUri.get(uri)]);
  });
  await files.shareJsonFile('lanewise.json', '{}');
  expect(sharedFiles).toEqual([['lanewise.json', '{}']]);
});

it('deletes the shared file, on Android only after the receiver has had time to read it', async () => {
  await files.shareJsonFile('lanewise.json', '{}');
  expect(contentsByUri.size).toBe(Platform.OS === 'android' ? 1 : 0);
  jest.runOnlyPendingTimers();
  expect(contentsByUri.size).toBe(0);
});

it('deletes the file when sharing fails', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('No activity'));
  await expect(files.shareJsonFile('lanewise.json', '{}')).rejects.toThrow('No activity');
  expect(contentsByUri.size).toBe(0);
});

it('deletes an export that an earlier process left, and no other file', async () => {
  contentsByUri.set('file:///cache/font.ttf', '');
  jest.mocked(shareAsync).mockReturnValue(new Promise(() => {}));
  void files.shareJsonFile('lanewise.json', '{}');
  expect(contentsByUri.size).toBe(2);

  files.deleteTemporaryFiles();
  expect([...contentsByUri.keys()]).toEqual(['file:///cache/font.ttf']);
});

function pickFileWithBytes(bytes: string) {
  const uri = 'file:///cache/DocumentPicker/1.json';
  contentsByUri.set(uri, bytes);
  const assets = [{ uri, name: 'backup.json', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return files.pickFile();
}

it('rejects a picked file that is not UTF-8', async () => {
  const file = await pickFileWithBytes('"caf\xe9"');
  await expect(file?.readText()).rejects.toThrow();
});

it('reads a picked file and deletes its copy on cleanup', async () => {
  const file = await pickFileWithBytes('{"version":1}');
  expect(file).toMatchObject({ name: 'backup.json', sizeBytes: 13 });
  expect(await file?.readText()).toBe('{"version":1}');
  await file?.cleanup();
  expect(contentsByUri.size).toBe(0);
});

it('returns null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile()).toBeNull();
});
