import { describeMatch, highlightMatches, parseSearchTerms } from './search';

const formatSegments = (segments) =>
  segments.map(({ text, isHighlighted }) => (isHighlighted ? `[${text}]` : text)).join('');

const TASK = { title: 'Plan trip', description: '', notes: '', subtasks: [], tagIds: [] };
const WORK_TAG = { id: 'work', name: 'Work', color: '#00AEEF' };
const describeTask = (fields, query) =>
  describeMatch({ ...TASK, ...fields }, [WORK_TAG], parseSearchTerms(query));

it.each([
  ['Call the Café', 'cafe', 'Call the [Café]'],
  ['Cafe\u0301 menu', 'CAFÉ', '[Cafe\u0301] menu'],
  ['Große Straße 5', 'strasse', 'Große [Straße] 5'],
  ['İstanbul trip', 'trip', 'İstanbul [trip]'],
  ['😀 한국어 공부', '공부', '😀 한국어 [공부]'],
  ['Save 50% (a_b)', '% (a_', 'Save 50[%] [(a_]b)'],
  ['Tea and more tea', 'tea', '[Tea] and more [tea]'],
  ['Plan', 'trip', 'Plan'],
])('highlights in %j the query %j', (text, query, expected) => {
  expect(formatSegments(highlightMatches(text, parseSearchTerms(query)))).toBe(expected);
});

it('has no terms for a blank query', () => {
  expect(parseSearchTerms('  ')).toEqual([]);
});

describe('describeMatch', () => {
  it('has no excerpt when the title shows the match', () => {
    expect(describeTask({ notes: 'trip' }, 'trip').excerpt).toBeNull();
  });

  it('shows the words around a match deep in the notes', () => {
    const { excerpt } = describeTask(
      { notes: `${'filler '.repeat(500)}renew the passport\nsoon` },
      'passport',
    );
    expect(excerpt.field).toBe('notes');
    expect(formatSegments(excerpt.segments)).toBe('…filler renew the [passport] soon');
  });

  it('shows the matching subtask', () => {
    const { excerpt } = describeTask(
      { subtasks: [{ title: 'Pack' }, { title: 'Buy tickets' }] },
      'trip ticket',
    );
    expect([excerpt.field, formatSegments(excerpt.segments)]).toEqual(['subtask', 'Buy [ticket]s']);
  });

  it('shows a matching tag among many and counts the hidden ones', () => {
    const tags = ['a', 'b', 'c', 'd', 'work'].map((name) => ({ ...WORK_TAG, id: name, name }));
    const match = describeMatch({ ...TASK, tagIds: tags.map(({ id }) => id) }, tags, ['work']);
    expect([match.tags.map(({ name }) => name), match.hiddenTagCount]).toEqual([
      ['a', 'b', 'work'],
      2,
    ]);
  });

  it('highlights a tag that is typed with a number sign', () => {
    const { tags } = describeTask({ tagIds: ['work'] }, '#wor');
    expect(formatSegments(tags[0].segments)).toBe('[Wor]k');
  });
});
