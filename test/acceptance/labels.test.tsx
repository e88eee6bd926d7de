import { fireEvent, screen } from '@testing-library/react-native';

import { buildTestTag, buildTestTask } from '../builders';
import { pressControl } from '../controls';
import { renderApp, type RenderedApp } from '../renderApp';

let app: RenderedApp;

const typeName = async (name: string) =>
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
const getLabels = () => app.store.getState().labels;

async function openScreen(name: 'Tags' | 'Categories') {
  app = await renderApp({
    tags: [buildTestTag('work'), buildTestTag('home')],
    categories: [{ id: 'finance', name: 'Finance' }],
    tasks: [
      buildTestTask({ title: 'Open', tagIds: ['work'], categoryId: 'finance' }),
      buildTestTask({ title: 'Finished', tagIds: ['work'], status: 'done' }),
    ],
  });
  await pressControl(app, 'tab', 'Settings');
  await pressControl(app, 'button', name);
}

it('shows how many tasks use each tag, Done included', async () => {
  await openScreen('Tags');

  expect(screen.getByRole('button', { name: 'work', value: { text: '2 tasks' } })).toBeVisible();
  expect(screen.getByRole('button', { name: 'home', value: { text: 'No tasks' } })).toBeVisible();
});

it('renames and recolours a tag', async () => {
  await openScreen('Tags');
  await pressControl(app, 'button', 'work');

  await typeName('office');
  await pressControl(app, 'radio', 'Purple');
  await pressControl(app, 'button', 'Save');

  expect(await screen.findByRole('button', { name: 'office' })).toBeOnTheScreen();
  expect(getLabels().tags).toContainEqual({ id: 'work', name: 'office', color: '#8B6CEF' });
});

it('shows a duplicate name beside the field and keeps the typed text', async () => {
  await openScreen('Tags');
  await pressControl(app, 'button', 'work');

  await typeName('HOME');
  await pressControl(app, 'button', 'Save');

  expect(await screen.findByText('You already have a tag with this name.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('HOME');
});

it('asks before it discards a typed name', async () => {
  await openScreen('Tags');
  await pressControl(app, 'button', 'New tag');
  await typeName('errands');

  await pressControl(app, 'button', 'Close');
  await pressControl(app, 'button', 'Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('errands');
});

it('adds the first category from the empty state', async () => {
  app = await renderApp();
  await app.navigate('Categories');
  await pressControl(app, 'button', 'Add a category');

  await typeName('Finance');
  await pressControl(app, 'button', 'Add category');

  expect(await screen.findByRole('button', { name: 'Finance' })).toBeOnTheScreen();
});

it('deletes a used category after confirmation and keeps its task', async () => {
  await openScreen('Categories');

  await pressControl(app, 'button', 'Delete Finance');
  expect(screen.getByText(/removed from 1 task\./)).toBeOnTheScreen();
  await pressControl(app, 'button', 'Delete');

  expect(screen.getByText('No categories yet')).toBeOnTheScreen();
  expect(await app.getStoredTasks()).toMatchObject([{ categoryId: null }, { categoryId: null }]);
});

it('deletes an unused tag without confirmation and restores it on Undo', async () => {
  await openScreen('Tags');

  await pressControl(app, 'button', 'Delete home');
  expect(screen.queryByRole('button', { name: 'home' })).toBeNull();

  await pressControl(app, 'button', 'Undo');
  expect(screen.getByRole('button', { name: 'home' })).toBeOnTheScreen();
});
