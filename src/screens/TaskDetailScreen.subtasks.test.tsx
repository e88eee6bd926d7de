import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { buildTestSubtasks, buildTestTask } from '../../test/builders';
import { pressButton } from '../../test/controls';
import type { RenderedApp } from '../../test/renderApp';
import {
  enterText,
  failTaskWrites,
  firePan,
  getRouteName,
  openTaskDetail,
} from '../../test/taskScreens';

const task = buildTestTask({
  id: 'report',
  subtasks: buildTestSubtasks('report', ['Export', 'Chart', 'Write'], 2),
});
let app: RenderedApp;

async function getStoredTitles() {
  await app.waitForIdle();
  const [storedTask] = await app.getStoredTasks();
  return storedTask?.subtasks.map(({ title }) => title);
}

async function submitText(label: string, text: string, eventName: 'submitEditing' | 'blur') {
  await enterText(label, text);
  await fireEvent(screen.getByLabelText(label), eventName);
}

function getTitleButton(title: string) {
  return screen.getByRole('button', { name: `Rename ${title}` });
}

beforeEach(async () => {
  app = await openTaskDetail(task);
});

it('updates the progress on a toggle, and does not move a task whose subtasks are done', async () => {
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Write' }));

  expect(await screen.findByText('3/3')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
  expect(await app.getStoredTasks()).toMatchObject([{ status: 'todo' }]);
});

describe('adding', () => {
  it.each(['submitEditing', 'blur'] as const)('adds on %s and clears the input', async (event) => {
    await submitText('Add subtask', ' Review ', event);

    expect(await getStoredTitles()).toEqual(['Export', 'Chart', 'Write', 'Review']);
    expect(screen.getByLabelText('Add subtask')).toHaveDisplayValue('');
  });

  it('keeps a title over the limit, with its error', async () => {
    await submitText('Add subtask', 'x'.repeat(201), 'submitEditing');

    expect(screen.getByText('Keep the subtask to 200 characters or fewer.')).toBeOnTheScreen();
    expect(await getStoredTitles()).toHaveLength(3);
  });

  it('restores the text when the write fails', async () => {
    await failTaskWrites(app);

    await submitText('Add subtask', 'Review', 'submitEditing');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Add subtask')).toHaveDisplayValue('Review');
  });

  it('adds the typed text when the user leaves', async () => {
    await enterText('Add subtask', 'Review');

    await pressButton('Back');

    expect(getRouteName(app)).toBe('Board');
    expect(await getStoredTitles()).toEqual(['Export', 'Chart', 'Write', 'Review']);
  });

  it('asks before leaving with text that is too long to add', async () => {
    await enterText('Add subtask', 'x'.repeat(201));

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    expect(getRouteName(app)).toBe('TaskDetail');
  });
});

describe('renaming', () => {
  it('stores the new title in one commit', async () => {
    await pressButton('Rename Chart');

    const { revision } = app.store.getState();
    await submitText('Subtask title', 'Chart churn', 'blur');

    expect(await getStoredTitles()).toEqual(['Export', 'Chart churn', 'Write']);
    expect(getTitleButton('Chart churn')).toBeOnTheScreen();
    await app.waitForIdle();
    expect(app.store.getState().revision).toBe(revision + 1);
  });

  it('stores the typed title when the user leaves', async () => {
    await pressButton('Rename Chart');
    await enterText('Subtask title', 'Chart churn');

    await pressButton('Back');

    expect(await getStoredTitles()).toEqual(['Export', 'Chart churn', 'Write']);
  });

  it('keeps the old title when the text is cleared', async () => {
    await pressButton('Rename Chart');

    await submitText('Subtask title', ' ', 'blur');

    expect(getTitleButton('Chart')).toBeOnTheScreen();
  });
});

it('deletes on a swipe, and Undo restores the position and the check mark', async () => {
  await firePan('swipe-Chart', { translationX: -500 });
  expect(await getStoredTitles()).toEqual(['Export', 'Write']);

  await pressButton('Undo');
  await app.waitForIdle();

  expect(await app.getStoredTasks()).toEqual([task]);
});

describe('reordering', () => {
  it('moves a dragged row to where it is dropped', async () => {
    await firePan('reorder-Export', { translationY: 100 });

    expect(await getStoredTitles()).toEqual(['Chart', 'Write', 'Export']);
  });

  it.each([
    ['is dropped in place', 10, State.END],
    ['is cancelled', 100, State.CANCELLED],
  ])('writes nothing when the drag %s', async (_name, translationY, endState) => {
    await firePan('reorder-Export', { translationY }, endState);
    await app.waitForIdle();

    expect(await app.getStoredTasks()).toEqual([task]);
  });

  it.each([
    ['moveUp', ['Chart', 'Export', 'Write']],
    ['moveDown', ['Export', 'Write', 'Chart']],
    ['delete', ['Export', 'Write']],
  ])('handles the accessibility action %s', async (actionName, expectedTitles) => {
    await fireEvent(getTitleButton('Chart'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(await getStoredTitles()).toEqual(expectedTitles);
  });

  it('offers no move past either end', () => {
    const getActionNames = (title: string) =>
      getTitleButton(title).props.accessibilityActions.map(({ name }: { name: string }) => name);

    expect(getActionNames('Export')).not.toContain('moveUp');
    expect(getActionNames('Write')).not.toContain('moveDown');
  });
});
