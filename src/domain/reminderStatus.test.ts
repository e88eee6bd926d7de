import { createDateFormatter } from './dateFormat';
import { formatFireTime, getReminderStatus } from './reminderStatus';

const NOW = new Date('2027-01-11T12:00:00.000Z');
const OPEN_TASK = { status: 'todo', dueAt: '2027-01-11T18:00:00.000Z' } as const;

describe('getReminderStatus', () => {
  it('lists only the reminders that are still to come', () => {
    expect(getReminderStatus(OPEN_TASK, null, NOW)).toEqual({
      kind: 'scheduled',
      fireTimes: ['2027-01-11T17:00:00.000Z'],
    });
  });

  it('lists the snooze of an overdue task', () => {
    const snoozedUntil = '2027-01-11T12:10:00.000Z';
    const task = { ...OPEN_TASK, dueAt: '2027-01-11T11:00:00.000Z', snoozedUntil };

    expect(getReminderStatus(task, null, NOW)).toEqual({
      kind: 'scheduled',
      fireTimes: [snoozedUntil],
    });
  });

  it.each([
    ['undated', { ...OPEN_TASK, dueAt: null }],
    ['done', { ...OPEN_TASK, status: 'done' as const }],
    ['tooLate', { ...OPEN_TASK, dueAt: '2027-01-11T13:00:00.000Z' }],
    ['denied', OPEN_TASK],
  ])('reports %s while permission is denied', (kind, task) => {
    expect(getReminderStatus(task, 'denied', NOW)).toEqual({ kind });
  });
});

it.each([
  ['2027-01-11T17:00:00.000Z', 'Today 17:00'],
  ['2027-01-17T17:00:00.000Z', 'Sun 17:00'],
  ['2027-01-18T17:00:00.000Z', 'Jan 18, 17:00'],
])('formatFireTime formats %s as "%s"', (fireAt, expected) => {
  const options = { locale: 'en-US', timeZone: 'UTC', uses24HourClock: true };

  expect(formatFireTime(fireAt, NOW, createDateFormatter(options))).toBe(expected);
});
