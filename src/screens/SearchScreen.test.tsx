import { fireEvent, screen } from '@testing-library/react-native';

import { buildTestTag, buildTestTask } from '../../test/builders';
import { pressControl } from '../../test/controls';
import { renderApp } from '../../test/renderApp';

async function openSearch() {
  const app = await renderApp({
    tags: [buildTestTag('home')],
    tasks: [
      buildTestTask({ title: 'Book the Café', status: 'done' }),
      buildTestTask({ title: 'Paint the hall', notes: 'Ask about the ladder', tagIds: ['home'] }),
    ],
  });
  await app.navigate('Search');
  return app;
}

async function typeQuery(app, query) {
  await fireEvent.changeText(screen.getByRole('searchbox'), query);
  await app.waitForIdle();
}

it('highlights the match in the title of a done task', async () => {
  await typeQuery(await openSearch(), 'cafe');

  expect(await screen.findByTestId('highlight')).toHaveTextContent('Café');
  expect(screen.getByText('1 task')).toBeOnTheScreen();
});

it('shows a match in the notes and opens its task', async () => {
  const app = await openSearch();
  await typeQuery(app, 'ladder');

  await fireEvent.press(await screen.findByRole('button', { name: /Notes: Ask about the ladder/ }));
  await app.waitForIdle();

  expect(app.navigation.getCurrentRoute().params).toEqual({ taskId: 'Paint the hall' });
});

it('searches for a tag from its chip', async () => {
  const app = await openSearch();

  await pressControl(app, 'button', 'home');

  expect(await screen.findByRole('button', { name: /^Paint the hall/ })).toBeOnTheScreen();
});

it('says when nothing matches, until the query is cleared', async () => {
  await typeQuery(await openSearch(), '100%');
  expect(await screen.findByText('No tasks match “100%”')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(await screen.findByText('Find any task')).toBeOnTheScreen();
});

it('offers a retry when the query fails', async () => {
  const app = await openSearch();
  const driver = await app.services.openDatabase();
  await driver.exec('ALTER TABLE task_search RENAME TO unavailable');
  await typeQuery(app, 'cafe');
  await driver.exec('ALTER TABLE unavailable RENAME TO task_search');

  await pressControl(app, 'button', 'Try again');

  expect(await screen.findByText('1 task')).toBeOnTheScreen();
});
