import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_IMPORT_BYTES } from '@/domain/importFile';

import { pressControl } from '../../../test/controls';
import { EXPORT_V1 } from '../../../test/exportFixture';
import { renderApp, type RenderedApp } from '../../../test/renderApp';

let app: RenderedApp;

async function pickText(text: string, buttonName = 'Import') {
  app.services.files.setFileToPick({ name: 'backup.json', text });
  await pressControl(app, 'button', buttonName);
}

beforeEach(async () => {
  app = await renderApp();
  await app.navigate('Tabs', { screen: 'Settings' });
});

it('offers the export in the share sheet', async () => {
  await pressControl(app, 'button', 'Export data');

  expect(app.services.files.sharedFiles).toMatchObject([
    { name: expect.stringMatching(/^lanewise-\d{4}-\d\d-\d\d\.json$/) },
  ]);
});

it('says when an export is too large to import', async () => {
  jest
    .spyOn(TextEncoder.prototype, 'encode')
    .mockReturnValueOnce(new Uint8Array(MAX_IMPORT_BYTES + 1));

  await pressControl(app, 'button', 'Export data');

  expect(await screen.findByText(/over the 100 MB that Import can restore/)).toBeOnTheScreen();
});

it.each([
  ['Export data', /^Couldn’t export/],
  ['Import', /^Couldn’t open that file/],
])('says so when the system dialog of %s fails', async (buttonName, message) => {
  app.services.files.setError(new Error('Unavailable'));

  await pressControl(app, 'button', buttonName);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('previews a file, and imports it only after confirmation', async () => {
  await pickText(EXPORT_V1);
  expect(await screen.findByText('New tasks')).toBeOnTheScreen();
  expect(await app.getStoredTasks()).toEqual([]);

  await pressControl(app, 'button', 'Import 4 tasks');

  expect(await screen.findByText('Imported 4 tasks')).toBeOnTheScreen();
  expect(await app.getStoredTasks()).toHaveLength(4);
});

it('names the cause of a rejection, and accepts another file', async () => {
  await pickText(EXPORT_V1.slice(0, 500));
  expect(await screen.findByText('This file is incomplete or damaged')).toBeOnTheScreen();

  await pickText(EXPORT_V1, 'Choose another file');

  expect(await screen.findByText('New tasks')).toBeOnTheScreen();
});

it('keeps the preview after a failed save, for another attempt', async () => {
  const driver = await app.services.openDatabase();
  await driver.exec(`CREATE TRIGGER fail BEFORE INSERT ON tasks
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
  await pickText(EXPORT_V1);
  await pressControl(app, 'button', 'Import 4 tasks');
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  await driver.exec('DROP TRIGGER fail');

  await pressControl(app, 'button', 'Try again');

  expect(await screen.findByText('Imported 4 tasks')).toBeOnTheScreen();
});

it('has crash reports off until the user turns them on', async () => {
  const getSwitch = () => screen.getByRole('switch', { name: 'Send crash reports' });
  expect(getSwitch()).not.toBeChecked();

  await fireEvent.press(getSwitch());
  await app.waitForIdle();

  expect(getSwitch()).toBeChecked();
});
