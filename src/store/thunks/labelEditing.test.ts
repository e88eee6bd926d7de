import { buildTestTag, buildTestTask } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { updateFilter } from './board';
import { deleteLabel, saveLabel } from './labelEditing';
import { undoCommit } from './undo';

function createLabelledStore() {
  return createTestStore({
    tags: ['work', 'Ökonomie', 'home'].map(buildTestTag),
    categories: [
      { id: 'finance', name: 'Finance' },
      { id: 'events', name: 'Events' },
    ],
    tasks: [
      buildTestTask({ tagIds: ['home', 'work', 'Ökonomie'], categoryId: 'finance' }),
      buildTestTask({ tagIds: ['work'], categoryId: 'finance', status: 'done' }),
    ],
  });
}

it.each([
  ['an empty name', '   ', 'Enter a tag name.'],
  ['a name past the limit', 'x'.repeat(31), '30 characters or fewer'],
  ['a duplicate in another case', 'HOME', 'already have a tag'],
  ['a duplicate with a combining diaeresis', 'o\u0308konomie', 'already have a tag'],
])('rejects %s', async (_description, name, expectedMessage) => {
  const { store, dispatch } = await createLabelledStore();
  const { labels } = store.getState();

  await expect(dispatch(saveLabel('tag', { name }, 'work'))).rejects.toThrow(expectedMessage);

  expect(store.getState().labels).toEqual(labels);
});

it("accepts a change to the case of a label's own name", async () => {
  const { store, dispatch } = await createLabelledStore();

  await dispatch(saveLabel('category', { name: ' FINANCE ' }, 'finance'));

  expect(store.getState().labels.categories[0]).toEqual({ id: 'finance', name: 'FINANCE' });
});

it('frees the old name after a rename', async () => {
  const { store, dispatch } = await createLabelledStore();
  await dispatch(saveLabel('tag', { name: 'office' }, 'work'));

  await dispatch(saveLabel('tag', { name: 'work' }));

  expect(store.getState().labels.tags.at(-1)?.name).toBe('work');
});

it('removes a deleted tag from its tasks and from the filter', async () => {
  const { store, dispatch, getStoredTasks } = await createLabelledStore();
  await dispatch(updateFilter((filter) => ({ ...filter, tagIds: ['work'] })));

  await dispatch(deleteLabel('tag', 'work'));

  expect((await getStoredTasks()).flatMap((task) => task.tagIds)).toEqual(['home', 'Ökonomie']);
  expect(store.getState().board.filter.tagIds).toEqual([]);
});

it.each([
  ['tag', 'work'],
  ['category', 'finance'],
] as const)('restores a deleted %s, its position and its tasks on Undo', async (kind, id) => {
  const { store, dispatch, getStoredTasks } = await createLabelledStore();
  const { labels } = store.getState();
  const tasks = await getStoredTasks();
  await dispatch(deleteLabel(kind, id));

  await dispatch(undoCommit(store.getState().toast!.undo!));

  expect(store.getState().labels).toEqual(labels);
  expect(await getStoredTasks()).toEqual(tasks);
});
