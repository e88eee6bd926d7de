import { parseQuickAdd } from './quickAdd';

/** Wednesday, in the process time zone. */
const NOW = new Date('2027-01-13T14:10');
const toInstant = (localTime) => new Date(localTime).toISOString();

it('reads a date, a tag and a priority, and reports their ranges', () => {
  const text = 'Book venue fri 3pm #work !high';
  const parsed = parseQuickAdd(text, NOW);

  expect(parsed).toMatchObject({
    title: 'Book venue',
    dueAt: toInstant('2027-01-15T15:00'),
    tagNames: ['work'],
    priority: 'high',
  });
  expect(parsed.tokens.map(({ start, end }) => text.slice(start, end))).toEqual([
    'fri 3pm',
    '!high',
    '#work',
  ]);
});

describe('dates', () => {
  it.each([
    ['Call Sam tomorrow', 'Call Sam', '2027-01-14T17:00'],
    ['Call Sam today', 'Call Sam', '2027-01-13T17:00'],
    ['Call Sam wed', 'Call Sam', '2027-01-13T17:00'],
    ['Call Sam Jan 13', 'Call Sam', '2027-01-13T17:00'],
    ['Call Sam on Monday', 'Call Sam', '2027-01-18T17:00'],
    ['Call Sam Jan 5', 'Call Sam', '2028-01-05T17:00'],
    ['Call Sam at 3', 'Call Sam', '2027-01-13T15:00'],
    ['Call Sam 9:30', 'Call Sam', '2027-01-14T09:30'],
    ['Call Sam wed 9am', 'Call Sam', '2027-01-20T09:00'],
    ['Call Sam at 3 tomorrow', 'Call Sam', '2027-01-14T15:00'],
    ['Call Sam tomorrow morning', 'Call Sam', '2027-01-14T09:00'],
    ['Call Sam tonight at 8', 'Call Sam', '2027-01-13T20:00'],
    ['Call Sam in 20 minutes', 'Call Sam', '2027-01-13T14:30'],
    ['Call Sam in 2 weeks', 'Call Sam', '2027-01-27T17:00'],
    ['Call Sam next week', 'Call Sam', '2027-01-20T17:00'],
    ['Tomorrow call Sam at 5', 'call Sam', '2027-01-14T17:00'],
    ['Call Sam, tomorrow, about rent', 'Call Sam, about rent', '2027-01-14T17:00'],
    ['Dentist on the 5th of March', 'Dentist', '2027-03-05T17:00'],
    ['Essay due by friday midnight', 'Essay', '2027-01-15T23:59'],
    ['Slides for Friday', 'Slides', '2027-01-15T17:00'],
    ['Review 3-5pm tomorrow', 'Review', '2027-01-14T15:00'],
    ['Ship on 2027-02-03', 'Ship', '2027-02-03T17:00'],
    ['Movie night friday', 'Movie night', '2027-01-15T17:00'],
    ['Book room 12 friday', 'Book room 12', '2027-01-15T17:00'],
    ['Study for 2 hours tomorrow', 'Study for 2 hours', '2027-01-14T17:00'],
    ['Ask April on Monday', 'Ask April', '2027-01-18T17:00'],
    ['Buy 2 sun hats on sat', 'Buy 2 sun hats', '2027-01-16T17:00'],
    ['Review chapter 3/4 by 2/1', 'Review chapter 3/4', '2027-02-01T17:00'],
    ['Call her tomorrow', 'Call her', '2027-01-14T17:00'],
    ['Call Sam today at 9', 'Call Sam', '2027-01-13T21:00'],
    ['Turn the heating on tomorrow', 'Turn the heating on', '2027-01-14T17:00'],
    ['Pay tomorrow 20 euros', 'Pay 20 euros', '2027-01-14T17:00'],
    ['5pm get milk', 'get milk', '2027-01-13T17:00'],
    ['Pay rent on the 15th', 'Pay rent', '2027-01-15T17:00'],
    ['Rent due the 1st', 'Rent', '2027-02-01T17:00'],
    ['Submit by the 31st at 9am', 'Submit', '2027-01-31T09:00'],
    ['Dinner fri the 22nd 7pm', 'Dinner', '2027-01-22T19:00'],
    ['Report end of week', 'Report', '2027-01-15T17:00'],
    ['Report by the end of the week', 'Report', '2027-01-15T17:00'],
    ['Send the invoice by EOD', 'Send the invoice', '2027-01-13T17:00'],
    ['Friday call the bank', 'call the bank', '2027-01-15T17:00'],
    ['Mon buy stamps', 'buy stamps', '2027-01-18T17:00'],
    ['Dentist 15 jan 10.30am', 'Dentist', '2027-01-15T10:30'],
    ['Dinner fri @ 7', 'Dinner', '2027-01-15T19:00'],
  ])('reads %j', (text, title, localTime) => {
    expect(parseQuickAdd(text, NOW)).toMatchObject({ title, dueAt: toInstant(localTime) });
  });

  it('is due at the end of today once 17:00 has passed', () => {
    const evening = new Date('2027-01-13T18:00');
    expect(parseQuickAdd('Call Sam today', evening).dueAt).toBe(toInstant('2027-01-13T23:59'));
  });

  it('skips a month that lacks the day', () => {
    const february = new Date('2027-02-01T09:00');
    expect(parseQuickAdd('Pay on the 31st', february).dueAt).toBe(toInstant('2027-03-31T17:00'));
  });

  it('converts a time in a named zone', () => {
    expect(parseQuickAdd('Call Sam Feb 1 3pm UTC', NOW).dueAt).toBe('2027-02-01T15:00:00.000Z');
  });

  it.each([
    ['en-US', 'Pay by 3/4', '2027-03-04T17:00'],
    ['en-GB', 'Pay by 3/4', '2027-04-03T17:00'],
    ['en-AU', 'Pay due 3/4/2027', '2027-04-03T17:00'],
    ['de-DE', 'Pay on 3.4.2027', '2027-04-03T17:00'],
    ['ja-JP', 'Pay by 3/4', '2027-03-04T17:00'],
  ])('follows the day and month order of %s', (locale, text, localTime) => {
    expect(parseQuickAdd(text, NOW, locale)).toMatchObject({
      title: 'Pay',
      dueAt: toInstant(localTime),
    });
  });
});

it.each([
  'Buy 2 sun hats',
  'Review chapter 3/4 notes',
  'Ask April about the lease',
  'Send Jan 2 invoices',
  'March 5 miles',
  'Morning run',
  'Meet on the 3rd floor',
  'Check alarms on the 2nd and 3rd floors',
  'Watch Friday the 13th',
  'End of week review',
  'EOD report template',
  'Friday call notes',
  'Sunday book club',
  'Buy cake for Saturday party',
  'Sunday school prep',
  'Learn Rust in 30 days book',
  '30 min workout',
  'Study for 2 hours',
  'Study for SAT',
  'Enjoy the sun',
  'Buy milk now',
  'Black Friday deals',
  'Buy Sunday roast ingredients',
  'Cancel USA Today subscription',
  'Cancel monday.com',
  "Review today's numbers",
  'Plan next year budget',
  'Move the meeting to Thursday',
  'Gym every monday',
  'Reply to the email from last Friday',
  'Archive Jan 5 2020 receipts',
  'Watch 28 Days Later',
  'Watch High Noon',
  'Read John 3:16',
  'Read pages 10-12',
  'Look at 3 flats',
  'Increase sugar by 1/2 cup',
  'Upgrade to 2.1.0',
  'Fix issue #42',
  'Learn C# basics',
  'Celebrate!high five',
  'Read https://example.com/2027/03/04#today',
  `Keep #${'a'.repeat(31)}`,
])('leaves %j as the title', (text) => {
  expect(parseQuickAdd(text, NOW)).toEqual({
    title: text,
    dueAt: null,
    tagNames: [],
    priority: null,
    tokens: [],
  });
});

describe('tags and priority', () => {
  it('reads tags in any script, once each', () => {
    expect(parseQuickAdd('#Büro Steuer #büro #仕事', NOW)).toMatchObject({
      title: 'Steuer',
      tagNames: ['Büro', '仕事'],
    });
  });

  it('does not read a date inside a tag', () => {
    expect(parseQuickAdd('Plan #friday', NOW)).toMatchObject({ dueAt: null, tagNames: ['friday'] });
  });

  it('takes the last priority', () => {
    expect(parseQuickAdd('Plan !high !LOW', NOW)).toMatchObject({ title: 'Plan', priority: 'low' });
  });
});

it.each([
  ['date', { title: 'Book venue fri 3pm', dueAt: null }],
  ['tag', { title: 'Book venue #work', tagNames: [] }],
  ['priority', { title: 'Book venue !high', priority: null }],
])('returns the words of a dismissed %s to the title', (kind, expected) => {
  const text = 'Book venue fri 3pm #work !high';
  const { key } = parseQuickAdd(text, NOW).tokens.find((token) => token.kind === kind);
  expect(parseQuickAdd(text, NOW, 'en-US', [key])).toMatchObject(expected);
});
