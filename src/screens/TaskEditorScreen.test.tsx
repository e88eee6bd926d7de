import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { deleteTask, updateTask } from '@/store/thunks/tasks';

import { buildTestTag, buildTestTask, getTimestampInDays } from '../../test/builders';
import { pressButton } from '../../test/controls';
import { renderApp } from '../../test/renderApp';
import {
  enterText,
  failTaskWrites,
  getRouteName,
  openNewTaskEditor,
  openTaskDetail,
  pressRadio,
  saveTask,
} from '../../test/taskScreens';

describe('a new task', () => {
  it('stores every field, with a tag and a category created in place', async () => {
    const app = await openNewTaskEditor();
    await enterText('Title', '  Book the venue ');
    await enterText('Description', 'For 40 people');
    await enterText('Notes', 'Ask about parking');
    await pressRadio('Low');
    await pressRadio('Blocked');
    await pressButton('Tomorrow');
    await pressButton('New tag');
    await enterText('Tag name', 'offsite');
    await pressButton('Add tag');
    await pressButton('Repeat');
    await pressRadio('Yearly');
    await pressButton('Category');
    await enterText('Category name', 'Events');
    await pressButton('Create “Events”');

    await saveTask(app);

    const { tags, categories } = app.store.getState().labels;
    expect({ tags, categories }).toMatchObject({
      tags: [{ name: 'offsite' }],
      categories: [{ name: 'Events' }],
    });
    expect(await app.getStoredTasks()).toMatchObject([
      {
        title: 'Book the venue',
        description: 'For 40 people',
        notes: 'Ask about parking',
        priority: 'low',
        status: 'blocked',
        dueAt: new Date(addDays(new Date(), 1).setHours(17, 0, 0, 0)).toISOString(),
        repeatFrequency: 'yearly',
        tagIds: [tags[0]?.id],
        categoryId: categories[0]?.id,
      },
    ]);
  });

  it('starts in the status of its column', async () => {
    await renderApp();

    await pressButton('Add task to Blocked');

    expect(await screen.findByRole('radio', { name: 'Blocked' })).toBeChecked();
  });

  it('is created once by a double tap on Save', async () => {
    const app = await openNewTaskEditor();
    await enterText('Title', 'Book the venue');
    const button = screen.getByRole('button', { name: 'Save task' });
    const { onClick } = button.props;

    await act(async () => [1, 2].forEach(() => onClick({ nativeEvent: {} })));
    await app.waitForIdle();

    expect(await app.getStoredTasks()).toHaveLength(1);
    expect(getRouteName(app)).toBe('Board');
  });

  it('keeps the form when the save fails, and saves on a retry', async () => {
    const app = await openNewTaskEditor();
    await enterText('Title', 'Book the venue');
    const restoreWrites = await failTaskWrites(app);

    await saveTask(app);
    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Book the venue');

    await restoreWrites();
    await saveTask(app);
    expect(app.getColumnTitles('todo')).toEqual(['Book the venue']);
  });

  it('offers Repeat only once it has a due date', async () => {
    await openNewTaskEditor();
    expect(screen.getByText('Needs a due date')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Repeat' })).toBeNull();

    await pressButton('Today');

    expect(screen.getByRole('button', { name: 'Repeat' })).toBeOnTheScreen();
  });
});

describe('validation', () => {
  it.each([
    ['Title', '   ', 'Enter a title.'],
    ['Title', 'x'.repeat(201), 'Keep the title to 200 characters or fewer.'],
    ['Description', 'x'.repeat(5001), 'Keep the description to 5,000 characters or fewer.'],
    ['Notes', 'x'.repeat(10_001), 'Keep the notes to 10,000 characters or fewer.'],
  ])('keeps an invalid %s and stores nothing (case %#)', async (label, text, message) => {
    const app = await openNewTaskEditor();
    await enterText('Title', 'Book the venue');
    await enterText(label, text);

    await saveTask(app);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label).props.value).toBe(text);
    expect(await app.getStoredTasks()).toEqual([]);
  });

  it('refuses a tag name over the limit', async () => {
    const app = await openNewTaskEditor();
    await enterText('Title', 'Book the venue');
    await pressButton('New tag');
    await enterText('Tag name', 'x'.repeat(31));

    await saveTask(app);

    expect(screen.getByText('Keep the tag name to 30 characters or fewer.')).toBeOnTheScreen();
    expect(await app.getStoredTasks()).toEqual([]);
  });

  it('joins the lines of a pasted title', async () => {
    await openNewTaskEditor();

    await enterText('Title', 'Book\r\nthe venue');

    expect(screen.getByLabelText('Title').props.value).toBe('Book the venue');
  });
});

describe('tags and categories', () => {
  it('reuses a stored tag that is typed in another case and never confirmed', async () => {
    const app = await openNewTaskEditor({ tags: [buildTestTag('work')] });
    await enterText('Title', 'Book the venue');
    await pressButton('New tag');
    await enterText('Tag name', ' WORK ');

    await saveTask(app);

    expect(await app.getStoredTasks()).toMatchObject([{ tagIds: ['work'] }]);
    expect(app.store.getState().labels.tags).toHaveLength(1);
  });

  it('replaces the typed text with the suggestion that is tapped', async () => {
    const app = await openNewTaskEditor({ tags: [buildTestTag('work'), buildTestTag('home')] });
    await enterText('Title', 'Book the venue');
    await pressButton('New tag');
    await enterText('Tag name', 'wo');
    expect(screen.queryByRole('checkbox', { name: 'home' })).toBeNull();

    await fireEvent(screen.getByLabelText('Tag name'), 'blur');
    await fireEvent.press(screen.getByRole('checkbox', { name: 'work' }));
    await saveTask(app);

    expect(await app.getStoredTasks()).toMatchObject([{ tagIds: ['work'] }]);
  });

  it('offers a stored category instead of creating it in another case', async () => {
    await openNewTaskEditor({ categories: [{ id: 'events', name: 'Events' }] });
    await pressButton('Category');

    await enterText('Category name', 'events');

    expect(screen.getByRole('radio', { name: 'Events' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Create/ })).toBeNull();
  });
});

describe('an edit', () => {
  const task = buildTestTask({
    title: 'Draft',
    dueAt: getTimestampInDays(3),
    repeatFrequency: 'weekly',
  });

  async function openEditor() {
    const app = await openTaskDetail(task);
    await pressButton('Edit');
    return app;
  }

  it('keeps a change that was made while the form was open', async () => {
    const app = await openEditor();
    await enterText('Title', 'Final draft');
    await act(() => app.dispatch(updateTask(task.id, { status: 'blocked', priority: 'high' })));

    await saveTask(app);

    expect(await app.getStoredTasks()).toMatchObject([
      { title: 'Final draft', status: 'blocked', priority: 'high' },
    ]);
    expect(await screen.findByRole('heading', { name: 'Final draft' })).toBeOnTheScreen();
  });

  it('writes nothing when no field changed', async () => {
    const app = await openEditor();

    await saveTask(app);

    expect(getRouteName(app)).toBe('TaskDetail');
    expect(await app.getStoredTasks()).toEqual([task]);
  });

  it('removes the repeat and the reminders with the due date', async () => {
    const app = await openEditor();
    await pressButton('Remove due date');

    await saveTask(app);

    expect(await app.getStoredTasks()).toMatchObject([{ dueAt: null, repeatFrequency: null }]);
    expect(app.services.scheduler.getListed()).toEqual([]);
  });

  it('keeps the typed text when the task was deleted meanwhile', async () => {
    const app = await openEditor();
    await enterText('Notes', 'A long thought');
    await act(() => app.dispatch(deleteTask(task.id)));

    await saveTask(app);

    expect(await screen.findByText('That task no longer exists.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('A long thought');
  });
});
