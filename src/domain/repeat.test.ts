import { setTimeZone } from '../../test/timeZone';
import { getNextOccurrence } from './repeat';

function listOccurrences(frequency, anchor, count) {
  const occurrences = [];
  for (let after = new Date(anchor); occurrences.length < count;) {
    after = getNextOccurrence(frequency, new Date(anchor), after);
    occurrences.push(after.toLocaleString('sv').slice(0, 16));
  }
  return occurrences;
}

beforeEach(() => setTimeZone('America/New_York'));

it('keeps the local time across the start of DST', () => {
  expect(listOccurrences('daily', '2027-03-13T09:00', 2)).toEqual([
    '2027-03-14 09:00',
    '2027-03-15 09:00',
  ]);
});

it('keeps the local time across the end of DST', () => {
  expect(listOccurrences('weekly', '2027-11-01T09:00', 1)).toEqual(['2027-11-08 09:00']);
});

it('returns to the local time after the day on which DST skips it', () => {
  expect(listOccurrences('daily', '2027-03-13T02:30', 2)).toEqual([
    '2027-03-14 03:30',
    '2027-03-15 02:30',
  ]);
});

it('skips the weekend for weekdays', () => {
  expect(listOccurrences('weekdays', '2027-01-14T09:00', 2)).toEqual([
    '2027-01-15 09:00',
    '2027-01-18 09:00',
  ]);
});

it('uses the last day of a short month and returns to the 31st', () => {
  expect(listOccurrences('monthly', '2027-01-31T09:00', 3)).toEqual([
    '2027-02-28 09:00',
    '2027-03-31 09:00',
    '2027-04-30 09:00',
  ]);
});

it('returns to February 29 in the next leap year', () => {
  expect(listOccurrences('yearly', '2028-02-29T09:00', 4).slice(2)).toEqual([
    '2031-02-28 09:00',
    '2032-02-29 09:00',
  ]);
});

it('skips the occurrences that were missed', () => {
  const anchor = new Date('2020-01-06T09:00');

  expect(getNextOccurrence('weekly', anchor, new Date('2027-01-11T08:00'))).toEqual(
    new Date('2027-01-11T09:00'),
  );
});
