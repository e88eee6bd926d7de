import { parseSearchTerms } from '@/domain/search';
import { runQuery } from '@/store/thunks/query';
import { updateTask } from '@/store/thunks/tasks';

import { buildTestSubtasks, buildTestTag, buildTestTask } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { searchTasks } from './search';

const tags = [buildTestTag('Büro')];

const runSearch = (app, query, limit = 10) =>
  app.dispatch(runQuery((session) => searchTasks(session, parseSearchTerms(query), tags, limit)));

async function findTitles(taskFields, query) {
  const app = await createTestStore({ tags, tasks: taskFields.map(buildTestTask) });
  return (await runSearch(app, query)).tasks.map((task) => task.title);
}

it.each([
  ['title', { title: 'A', id: 'A' }, 'a'],
  ['description', { description: 'At the Café' }, 'CAFE'],
  ['notes', { notes: 'naive plan' }, 'naïve'],
  ['subtasks', { subtasks: buildTestSubtasks('A', ['Straße kehren']) }, 'strasse'],
  ['tags', { tagIds: ['Büro'] }, 'buro'],
  ['tags, typed with a number sign', { tagIds: ['Büro'] }, '#bür'],
])('searches the %s, ignoring case and accents', async (_field, fields, query) => {
  expect(await findTitles([{ title: 'A', ...fields }, { title: 'Other' }], query)).toEqual(['A']);
});

it.each(['%', '_', "'", '"', '\\', '*'])('treats %s as plain text', async (character) => {
  const title = `a${character}b`;
  expect(await findTitles([{ title }, { title: 'axb' }], title)).toEqual([title]);
});

it('requires every word, in any field and order', async () => {
  const tasks = [{ title: 'Pay rent', tagIds: ['Büro'] }, { title: 'Pay tax' }];
  expect(await findTitles(tasks, 'buro pay')).toEqual(['Pay rent']);
});

it('ranks open tasks before done ones, then title matches, then the latest edit', async () => {
  const tasks = [
    { title: 'Rent done', status: 'done' },
    { title: 'In notes', notes: 'rent', updatedAt: '2026-06-01T00:00:00.000Z' },
    { title: 'Rent old' },
    { title: 'Rent recent', updatedAt: '2026-03-01T00:00:00.000Z' },
  ];
  expect(await findTitles(tasks, 'rent')).toEqual([
    'Rent recent',
    'Rent old',
    'In notes',
    'Rent done',
  ]);
});

it('finds a done task that the board has not loaded', async () => {
  const doneTasks = Array.from({ length: 120 }, (_, index) => ({
    title: `Old ${index}`,
    status: 'done',
  }));
  expect(await findTitles(doneTasks, 'old 119')).toEqual(['Old 119']);
});

it('counts the matches past the limit', async () => {
  const app = await createTestStore({ tasks: [buildTestTask(), buildTestTask(), buildTestTask()] });
  const { tasks, matchCount } = await runSearch(app, 'task', 2);
  expect([tasks.length, matchCount]).toEqual([2, 3]);
});

it('follows an edit', async () => {
  const app = await createTestStore({ tasks: [buildTestTask({ title: 'Before' })] });
  await app.dispatch(updateTask('Before', { title: 'After' }));
  expect([
    (await runSearch(app, 'before')).matchCount,
    (await runSearch(app, 'after')).matchCount,
  ]).toEqual([0, 1]);
});
