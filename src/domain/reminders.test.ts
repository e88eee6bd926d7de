import { planReminders } from './reminders';

const NOW = new Date('2027-01-11T09:00:00.000Z');
const buildTask = (id, dueAt, fields = {}) => ({ id, status: 'todo', dueAt, ...fields });

it('plans reminders 24 hours and 1 hour before dueAt', () => {
  expect(planReminders([buildTask('a', '2027-01-14T09:00:00.000Z')], NOW, 64)).toEqual([
    { taskId: 'a', offset: 'day', fireAt: '2027-01-13T09:00:00.000Z' },
    { taskId: 'a', offset: 'hour', fireAt: '2027-01-14T08:00:00.000Z' },
  ]);
});

it('skips an offset whose time has passed', () => {
  const plan = planReminders([buildTask('a', '2027-01-11T15:00:00.000Z')], NOW, 64);

  expect(plan.map(({ offset }) => offset)).toEqual(['hour']);
});

it.each([
  ['is due in 30 minutes', buildTask('a', '2027-01-11T09:30:00.000Z')],
  ['is due in exactly 1 hour', buildTask('a', '2027-01-11T10:00:00.000Z')],
  ['has no dueAt', buildTask('a', null)],
  ['is done', buildTask('a', '2027-01-14T09:00:00.000Z', { status: 'done' })],
])('plans nothing for a task that %s', (_description, task) => {
  expect(planReminders([task], NOW, 64)).toEqual([]);
});

it('keeps the soonest maxReminderCount reminders', () => {
  const tasks = [
    buildTask('late', '2027-02-01T09:00:00.000Z'),
    buildTask('soon', '2027-01-13T09:00:00.000Z'),
  ];

  const plan = planReminders(tasks, NOW, 3);

  expect(plan.map(({ taskId, offset }) => `${taskId} ${offset}`)).toEqual([
    'soon day',
    'soon hour',
    'late day',
  ]);
});

it('plans a snoozed reminder for an overdue task', () => {
  const snoozedUntil = '2027-01-11T09:15:00.000Z';
  const task = buildTask('a', '2027-01-11T08:00:00.000Z', { snoozedUntil });

  expect(planReminders([task], NOW, 64)).toEqual([
    { taskId: 'a', offset: 'snooze', fireAt: snoozedUntil },
  ]);
});
