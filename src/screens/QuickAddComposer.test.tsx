import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';

import { buildTestTag } from '../../test/builders';
import { pressControl } from '../../test/controls';
import { renderApp } from '../../test/renderApp';

const getInput = () => screen.getByLabelText('New task');

async function openComposer(text) {
  const app = await renderApp({ tags: [buildTestTag('work')] });
  await pressControl(app, 'button', 'Quick add');
  await fireEvent.changeText(await screen.findByLabelText('New task'), text);
  return app;
}

it('highlights the recognized words', async () => {
  await openComposer('Book venue fri 3pm #work !high');

  const highlights = screen.getAllByTestId('highlight', { includeHiddenElements: true });
  expect(highlights.map((node) => node.props.children)).toEqual(['fri 3pm', '#work', '!high']);
});

it('hides the highlighted copy with a colour that Android does not read as unset', async () => {
  await openComposer('Book venue tomorrow');

  const highlight = screen.getByTestId('highlight', { includeHiddenElements: true });
  const color = processColor(StyleSheet.flatten(highlight.props.style).color) as number;
  expect(color >>> 24).toBe(0);
  expect(color).not.toBe(0);
});

it('adds the task and stays open for the next', async () => {
  const app = await openComposer('Book venue tomorrow 3pm #Work #venue !high');

  await pressControl(app, 'button', 'Add task');

  const [task] = await app.getStoredTasks();
  expect(task).toMatchObject({
    title: 'Book venue',
    priority: 'high',
    tagIds: ['work', expect.any(String)],
  });
  expect(new Date(task.dueAt).getHours()).toBe(15);
  expect(await screen.findByText('Added to To Do: Book venue')).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('');
});

it('returns the words of a dismissed chip to the title', async () => {
  const app = await openComposer('Read the news tomorrow');

  await pressControl(app, 'button', /^Remove Tomorrow/);
  await pressControl(app, 'button', 'Add task');

  expect(await app.getStoredTasks()).toMatchObject([
    { title: 'Read the news tomorrow', dueAt: null },
  ]);
});

it('completes a tag and a priority from their chips', async () => {
  const app = await openComposer('Plan #wo');

  await pressControl(app, 'button', 'work');
  await pressControl(app, 'button', 'Add a priority');
  await pressControl(app, 'button', 'Low');

  expect(getInput()).toHaveDisplayValue('Plan #work !low ');
});

it('adds to the chosen column from the return key', async () => {
  const app = await openComposer('Wait for the keys');
  await pressControl(app, 'button', 'Column: To Do');
  await fireEvent.press(
    within(screen.getByLabelText('Status')).getByRole('radio', { name: 'Blocked' }),
  );

  await fireEvent(getInput(), 'submitEditing');
  await app.waitForIdle();

  expect(app.getColumnTitles('blocked')).toEqual(['Wait for the keys']);
});

it.each([
  ['tomorrow !high', 'Enter a title.'],
  ['a'.repeat(201), 'Keep the title to 200 characters or fewer.'],
])('refuses an invalid title and keeps the text', async (text, message) => {
  const app = await openComposer(text);

  await pressControl(app, 'button', 'Add task');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue(text);
});

it('restores the text when the write fails', async () => {
  const app = await openComposer('Book venue');
  const driver = await app.services.openDatabase();
  await driver.exec(
    "CREATE TRIGGER fail BEFORE INSERT ON tasks BEGIN SELECT RAISE(ABORT, 'I/O'); END",
  );

  await pressControl(app, 'button', 'Add task');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('Book venue');
});

it('keeps the text when it is closed and opened again', async () => {
  const app = await openComposer('Half typed');
  await pressControl(app, 'button', 'Close');

  await pressControl(app, 'button', 'Quick add');

  await waitFor(() => expect(getInput()).toHaveDisplayValue('Half typed'));
});

it('carries the draft to the editor', async () => {
  const app = await openComposer('Book venue tomorrow #work !high');

  await pressControl(app, 'button', 'More details');

  expect(app.navigation.getCurrentRoute()).toMatchObject({
    name: 'TaskEditor',
    params: {
      draft: {
        title: 'Book venue',
        dueAt: expect.any(String),
        tagNames: ['work'],
        priority: 'high',
      },
    },
  });
});

it('submits the last keystroke when Return precedes the render of the sheet', async () => {
  const app = await openComposer('Pay ren');
  const staleSubmitHandler = getInput().props.onSubmitEditing;
  await fireEvent.changeText(getInput(), 'Pay rent');

  await act(async () => staleSubmitHandler());
  await app.waitForIdle();

  expect(app.getColumnTitles('todo')).toEqual(['Pay rent']);
});
