import { getNextBinding } from './cellBinding';

const tasks = ['a', 'b'];
const changedTasks = ['b'];
const binding = { taskId: 'b', tasks, top: 100, mountKey: 0 };

it('follows a corrected measurement while the column is unchanged', () => {
  expect(getNextBinding(binding, { taskId: 'b', tasks, top: 90 }).top).toBe(90);
});

it('keeps its top when a change moves its task', () => {
  expect(getNextBinding(binding, { taskId: 'b', tasks: changedTasks, top: 0 })).toBe(binding);
});

it('keeps its view when scrolling recycles it', () => {
  expect(getNextBinding(binding, { taskId: 'a', tasks, top: 0 })).toMatchObject({
    top: 0,
    mountKey: 0,
  });
});

it('remounts for another task after a change', () => {
  expect(getNextBinding(binding, { taskId: 'c', tasks: changedTasks, top: 0 }).mountKey).toBe(1);
});
