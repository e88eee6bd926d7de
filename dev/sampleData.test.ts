import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits';

import { createBoard, generateBoard } from './sampleData';

const NOW = new Date(2027, 0, 11, 9, 41);

describe.each(['sample', 'busy', 'longest', 100] as const)('the %s board', (choice) => {
  const { tasks } = createBoard(choice, NOW);

  it('sets completedAt on exactly the done tasks', () => {
    expect(tasks.filter((task) => (task.status === 'done') !== !!task.completedAt)).toEqual([]);
  });

  it('depends only on its own open tasks', () => {
    const openIds = tasks.filter((task) => task.status !== 'done').map((task) => task.id);
    expect(openIds).toEqual(expect.arrayContaining(tasks.flatMap((task) => task.dependsOn)));
  });
});

it('fills the longest board to the limits', () => {
  const [task] = createBoard('longest', NOW).tasks;
  expect([task.title.length, task.notes.length, task.tagIds.length]).toEqual([
    MAX_TITLE_LENGTH,
    MAX_NOTES_LENGTH,
    10,
  ]);
});

it('generates a fifth of the tasks open, with two subtasks each', () => {
  const { tasks } = generateBoard(1000, NOW);
  expect(tasks.filter((task) => task.status !== 'done')).toHaveLength(200);
  expect(new Set(tasks.flatMap((task) => task.subtasks.map(({ id }) => id))).size).toBe(2000);
});

it('generates the same board from the same seed', () => {
  expect(generateBoard(50, NOW, { seed: 7 })).toEqual(generateBoard(50, NOW, { seed: 7 }));
});
