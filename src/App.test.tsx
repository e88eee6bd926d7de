import { fireEvent, render, screen } from '@testing-library/react-native';

import { buildTestTask } from '../test/builders';
import { createTestStore } from '../test/createTestStore';
import { createPlatformServices, renderApp } from '../test/renderApp';
import { App } from './App';

it('launches on the Board tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Board' })).toBeSelected();
});

it('shows the recovery screen when the database fails to open', async () => {
  const openDatabase = () => Promise.reject(new Error('file is not a database'));

  await render(<App services={createPlatformServices({ openDatabase })} />);

  expect(await screen.findByText('Your board couldn’t be opened')).toBeOnTheScreen();
});

it('opens the board when a retry succeeds', async () => {
  const services = createPlatformServices();
  jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  await render(<App services={services} />);

  await fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Board' })).toBeOnTheScreen();
});

it('leaves a database from a newer release untouched', async () => {
  const services = createPlatformServices();
  await createTestStore({ services, tasks: [buildTestTask({ title: 'Keep' })] });
  const driver = await services.openDatabase();
  await driver.exec('PRAGMA user_version = 999');

  await render(<App services={services} />);

  expect(await screen.findByText('Update Lanewise to open your board')).toBeOnTheScreen();
  expect(await driver.all('SELECT title FROM tasks', [])).toEqual([['Keep']]);
});
