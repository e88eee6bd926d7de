import { createTextSchema, findValidationError, timestampSchema } from './schemas';

it.each([
  ['abc', undefined],
  ['🙂🙂🙂', undefined],
  ['abcd', 'Keep the title to 3 characters or fewer.'],
  ['🙂🙂🙂🙂', 'Keep the title to 3 characters or fewer.'],
])('counts the code points of %s against the limit', (text, expectedError) => {
  expect(findValidationError(createTextSchema('title', 3), text)).toBe(expectedError);
});

it('converts a timestamp with an offset to UTC', () => {
  expect(timestampSchema.parse('2027-01-11T18:00:00+01:00')).toBe('2027-01-11T17:00:00.000Z');
});

it.each(['2027-02-30T09:00:00Z', '2027-01-11T09:00:00', '2027-01-11T09:00:00+99:00'])(
  'rejects the timestamp %s',
  (timestamp) => {
    expect(timestampSchema.safeParse(timestamp).success).toBe(false);
  },
);
