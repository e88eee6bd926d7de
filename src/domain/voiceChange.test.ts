import { buildTestTask } from '../../test/builders';
import { buildProposedChange } from '../../test/cannedResponses';
import { getChangedFields } from './voiceChange';

const NOW = new Date('2027-03-10T10:00');
const toTimestamp = (localTime: string | null) => localTime && new Date(localTime).toISOString();

it.each([
  [
    'a date keeps the time of day',
    '2027-03-11T09:30',
    { dueDate: '2027-03-29' },
    '2027-03-29T09:30',
  ],
  ['a date alone means 17:00', null, { dueDate: '2027-03-12' }, '2027-03-12T17:00'],
  ['a time keeps the date', '2027-03-15T09:30', { dueTime: '14:00' }, '2027-03-15T14:00'],
  ['a later time alone means today', null, { dueTime: '14:00' }, '2027-03-10T14:00'],
  ['an earlier time alone means tomorrow', null, { dueTime: '08:00' }, '2027-03-11T08:00'],
  ['a date and a time', null, { dueDate: '2027-03-12', dueTime: '00:15' }, '2027-03-12T00:15'],
  ['removing the date', '2027-03-15T09:30', { removesDueDate: true }, null],
])('%s', (_name, dueAt, change, expected) => {
  const task = buildTestTask({ dueAt: toTimestamp(dueAt) });
  expect(getChangedFields(buildProposedChange(change), task, NOW)).toEqual({
    dueAt: toTimestamp(expected),
  });
});

it('leaves out the fields that already have the spoken value', () => {
  const task = buildTestTask({ priority: 'high', dueAt: toTimestamp('2027-03-15T09:30') });
  const change = buildProposedChange({ priority: 'high', status: 'done' });
  expect(getChangedFields(change, task, NOW)).toEqual({ status: 'done' });
});
