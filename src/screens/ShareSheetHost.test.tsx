import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { setAppState } from '../../test/appState';
import { buildTestTag, buildTestTask } from '../../test/builders';
import { pressControl } from '../../test/controls';
import { createPlatformServices, renderApp } from '../../test/renderApp';

const URL = 'https://example.com/a';
const PAGE = { text: URL, title: 'Tax guide' };
const HEADING = 'Save to your board';

const findSheet = async () => within(await screen.findByLabelText(HEADING));
const findTitleInput = async () => (await findSheet()).getByLabelText('Title');

async function sendShare(app, share) {
  await act(async () => void app.services.shareReceiver.emitShare(share));
  await app.waitForIdle();
}

async function openShare(share, data?) {
  const app = await renderApp(data);
  await sendShare(app, share);
  return app;
}

function launchWithShare(share) {
  const services = createPlatformServices();
  services.shareReceiver.emitShare({ ...share, isFromLaunch: true });
  return renderApp({ services });
}

it('acceptance 11: a shared page prefills the sheet and is saved to To Do with source share', async () => {
  const app = await openShare(PAGE, { tasks: [buildTestTask({ title: 'Older' })] });

  expect(await findTitleInput()).toHaveDisplayValue('Tax guide');
  await pressControl(app, 'button', 'Edit notes');
  expect((await findSheet()).getByLabelText('Notes')).toHaveDisplayValue(URL);
  await pressControl(app, 'button', 'Save task');

  expect(app.getColumnTitles('todo')).toEqual(['Tax guide', 'Older']);
  expect((await app.getStoredTasks())[0]).toMatchObject({
    notes: URL,
    status: 'todo',
    source: 'share',
  });
  await waitFor(() => expect(screen.queryByText(HEADING)).toBeNull());
});

it('saves the chosen priority, due date and tags', async () => {
  const app = await openShare(PAGE, { tags: [buildTestTag('work')] });
  const sheet = await findSheet();

  await fireEvent.press(sheet.getByRole('radio', { name: 'High' }));
  await fireEvent.press(sheet.getByRole('button', { name: 'Tomorrow' }));
  await fireEvent.press(sheet.getByRole('checkbox', { name: 'work' }));
  await pressControl(app, 'button', 'Save task');

  expect(await app.getStoredTasks()).toMatchObject([
    { priority: 'high', dueAt: expect.any(String), tagIds: ['work'] },
  ]);
});

it('refuses an empty title', async () => {
  const app = await openShare(PAGE);
  await fireEvent.changeText(await findTitleInput(), ' ');

  await pressControl(app, 'button', 'Save task');

  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  expect(await app.getStoredTasks()).toEqual([]);
});

it('shows a failed save and keeps the draft', async () => {
  const app = await openShare(PAGE);
  const driver = await app.services.openDatabase();
  await driver.exec(
    "CREATE TRIGGER fail BEFORE INSERT ON tasks BEGIN SELECT RAISE(ABORT, 'I/O'); END",
  );

  await pressControl(app, 'button', 'Save task');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(await findTitleInput()).toHaveDisplayValue('Tax guide');
});

it('asks before it discards an edited share', async () => {
  const app = await openShare(PAGE);
  await fireEvent.changeText(await findTitleInput(), 'Edited');

  await pressControl(app, 'button', 'Close');
  await pressControl(app, 'button', 'Keep editing');

  expect(await findTitleInput()).toHaveDisplayValue('Edited');
});

it('leaves an open editor as it was', async () => {
  const app = await renderApp();
  await app.navigate('TaskEditor', { draft: {} });
  await fireEvent.changeText(await screen.findByLabelText('Title'), 'Half typed');

  await sendShare(app, PAGE);
  await findSheet();
  await fireEvent.press((await findSheet()).getByRole('button', { name: 'Save task' }));
  await app.waitForIdle();

  expect(await screen.findByDisplayValue('Half typed')).toBeOnTheScreen();
  expect(app.getColumnTitles('todo')).toEqual(['Tax guide']);
});

describe('the toast', () => {
  it('undoes the save', async () => {
    const app = await launchWithShare(PAGE);
    await pressControl(app, 'button', 'Save task');

    await pressControl(app, 'button', 'Undo');

    expect(await app.getStoredTasks()).toEqual([]);
  });

  it('opens the task while a filter hides its card', async () => {
    const app = await renderApp({
      tasks: [buildTestTask({ tagIds: ['work'] })],
      tags: [buildTestTag('work')],
    });
    await pressControl(app, 'checkbox', 'work');
    await sendShare(app, PAGE);
    await pressControl(app, 'button', 'Save task');

    await pressControl(app, 'button', 'View');

    const [{ id }] = await app.getStoredTasks();
    expect(app.navigation.getCurrentRoute()).toMatchObject({
      name: 'TaskDetail',
      params: { taskId: id },
    });
  });
});

describe('a link that is on the board', () => {
  const data = () => ({
    tasks: [buildTestTask({ title: 'Read it', notes: `${URL}?utm_source=x` })],
  });

  it('opens the existing task', async () => {
    const app = await openShare(PAGE, data());
    expect(await screen.findByText('This link is already on your board')).toBeOnTheScreen();

    await pressControl(app, 'button', 'Open task');

    expect(app.navigation.getCurrentRoute().params).toEqual({ taskId: 'Read it' });
    expect(app.getColumnTitles('todo')).toEqual(['Read it']);
  });

  it('can be saved anyway', async () => {
    const app = await openShare(PAGE, data());

    await pressControl(app, 'button', 'Save anyway');

    expect(app.getColumnTitles('todo')).toEqual(['Tax guide', 'Read it']);
  });
});

describe('a list', () => {
  const LIST = { text: 'Groceries\n- [x] milk\n- eggs\n- bread' };

  it('is saved as subtasks', async () => {
    const app = await openShare(LIST);

    await pressControl(app, 'radio', 'Subtasks');
    await pressControl(app, 'button', 'Save task');

    const subtasks = [
      { title: 'milk', done: true },
      { title: 'eggs', done: false },
      { title: 'bread' },
    ];
    expect(await app.getStoredTasks()).toMatchObject([{ title: 'Groceries', notes: '', subtasks }]);
  });

  it('is saved as separate tasks', async () => {
    const app = await openShare(LIST);

    await pressControl(app, 'radio', 'Separate tasks');
    await pressControl(app, 'button', 'Save 3 tasks');

    expect([app.getColumnTitles('todo'), app.getColumnTitles('done')]).toEqual([
      ['eggs', 'bread'],
      ['milk'],
    ]);
  });
});

describe('content that cannot be saved in full', () => {
  it('says how much of a megabyte share is left out before saving', async () => {
    const app = await openShare({ text: `Log\n${'a'.repeat(2_010_000)}` });
    expect(
      await screen.findByText(/the last 2,000,000 characters will be left out/),
    ).toBeOnTheScreen();

    await pressControl(app, 'button', 'Save shortened task');

    expect((await app.getStoredTasks())[0].notes).toHaveLength(10_000);
  });

  it.each([
    [{ text: ' \n' }, /didn’t send any text or link/],
    [{ hasFiles: true }, /not photos or files/],
    [{ text: 'Caption', hasFiles: true }, /not the attached files/],
  ])('explains the share %j', async (share, message) => {
    await openShare(share);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe('delivery', () => {
  it('shows one sheet for a share before the database is open, intact after the background', async () => {
    await launchWithShare(PAGE);
    await fireEvent.changeText(await findTitleInput(), 'Edited');

    await setAppState('background');
    await setAppState('active');

    expect(screen.getAllByText(HEADING)).toHaveLength(1);
    expect(await findTitleInput()).toHaveDisplayValue('Edited');
  });

  it('queues a second share behind the open one', async () => {
    const app = await openShare(PAGE);
    await sendShare(app, { text: 'Call Sam' });
    expect(await screen.findByText(/1 more waiting/)).toBeOnTheScreen();

    await pressControl(app, 'button', 'Save task');

    expect(await screen.findByDisplayValue('Call Sam')).toBeOnTheScreen();
  });

  it('restores the edited sheet after process death', async () => {
    const app = await openShare(PAGE);
    await fireEvent.changeText(await findTitleInput(), 'Edited');
    await app.waitForIdle();

    await app.restart();

    expect(await findTitleInput()).toHaveDisplayValue('Edited');
  });

  it('creates no silent second task from a replay, and still saves the link on purpose', async () => {
    const firstLaunch = await launchWithShare(PAGE);
    await pressControl(firstLaunch, 'button', 'Save task');

    const app = await firstLaunch.restart();
    await sendShare(app, { ...PAGE, isFromLaunch: true });
    expect(await screen.findByText('You already saved this')).toBeOnTheScreen();
    expect(app.getColumnTitles('todo')).toEqual(['Tax guide']);

    await pressControl(app, 'button', 'Save anyway');
    expect(app.getColumnTitles('todo')).toEqual(['Tax guide', 'Tax guide']);
  });
});
