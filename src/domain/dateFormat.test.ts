import { createDateFormatter } from './dateFormat';

const NOW = new Date('2027-01-11T14:00:00.000Z');

function formatDueDate(dueAt, options = {}) {
  const defaults = { locale: 'en-US', timeZone: 'America/Toronto', uses24HourClock: false };
  const formatter = createDateFormatter({ ...defaults, ...options });
  return formatter.formatDueDate(dueAt, NOW).replace(/\s/g, ' ');
}

it.each([
  ['2027-01-10T22:00:00.000Z', 'Yesterday, 5:00 PM'],
  ['2027-01-12T04:59:00.000Z', 'Today, 11:59 PM'],
  ['2027-01-12T05:00:00.000Z', 'Tomorrow, 12:00 AM'],
  ['2027-01-13T21:00:00.000Z', 'Wed, Jan 13'],
  ['2028-01-13T21:00:00.000Z', 'Thu, Jan 13, 2028'],
])('formats %s as "%s"', (dueAt, expected) => {
  expect(formatDueDate(dueAt)).toBe(expected);
});

it('follows the 24-hour clock setting', () => {
  expect(formatDueDate('2027-01-11T22:00:00.000Z', { uses24HourClock: true })).toBe('Today, 17:00');
});

it('follows the day and month order of the locale', () => {
  expect(formatDueDate('2027-01-13T21:00:00.000Z', { locale: 'en-GB' })).toBe('Wed 13 Jan');
});
