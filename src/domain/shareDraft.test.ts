import { MAX_NOTES_LENGTH } from '@/constants/limits';

import { buildSharedTasks, createShareDraft } from './shareDraft';
import { findList } from './shareList';

const URL = 'https://example.com/a';
const createDraft = (text) => createShareDraft({ text, title: null });
const buildTasks = (text, listMode) => buildSharedTasks({ ...createDraft(text), listMode });

describe('createShareDraft', () => {
  it('returns null for an empty share', () => {
    expect(createDraft(' \n')).toBeNull();
  });

  it('omits nothing from notes at the limit', () => {
    expect(createDraft(`Title\n${'a'.repeat(MAX_NOTES_LENGTH)}`).omittedLength).toBe(0);
  });

  it('counts the text past the notes limit', () => {
    const draft = createDraft(`Title\n${'a'.repeat(MAX_NOTES_LENGTH + 250)}`);
    expect([draft.notes.length, draft.omittedLength]).toEqual([MAX_NOTES_LENGTH, 250]);
  });

  it('keeps the source link of an oversized selection', () => {
    expect(createDraft(`Title\n${'word '.repeat(3_000)}\n${URL}`).notes).toMatch(
      /word\nhttps:\/\/example.com\/a$/,
    );
  });

  it('does not cut a URL at the notes limit', () => {
    const text = 'a'.repeat(MAX_NOTES_LENGTH - 150);
    expect(createDraft(`Title\n${text} ${URL}/${'b'.repeat(200)} end`).notes).toBe(text);
  });
});

describe('findList', () => {
  it.each(['- ', '* ', '• ', '•', '1. ', '2) ', '☐ ', '- [ ] ', '  - '])(
    'reads the marker %j',
    (marker) => {
      const list = findList(`${marker}milk\n${marker}eggs`);
      expect(list.items.map((item) => item.text)).toEqual(['milk', 'eggs']);
    },
  );

  it.each([
    '- only one',
    '-5 degrees\n-7 degrees',
    '1.5 litres\n2.5 litres',
    '* * *\n* * *',
    '*a*\n*b*',
  ])('finds no list in %j', (text) => {
    expect(findList(text)).toBeNull();
  });
});

describe('buildSharedTasks', () => {
  const LIST = `Trip\nLeaving early\n- [x] Passport\n- [ ] Tickets ${URL}\n  Seat 4`;

  it('leaves a list in the notes by default', () => {
    expect(buildSharedTasks(createDraft('Trip\n- a\n- b'))).toMatchObject([
      { draft: { title: 'Trip', notes: '- a\n- b', status: 'todo' }, subtasks: [] },
    ]);
  });

  it('turns the items into subtasks and keeps the other text', () => {
    expect(buildTasks(LIST, 'subtasks')).toMatchObject([
      {
        draft: { title: 'Trip', notes: `Leaving early\nTickets ${URL}\nSeat 4` },
        subtasks: [
          { title: 'Passport', done: true },
          { title: `Tickets ${URL}`, done: false },
        ],
      },
    ]);
  });

  it('keeps an item that is too long for a subtask in the notes', () => {
    const item = 'word '.repeat(50).trim();
    const [{ draft, subtasks }] = buildTasks(`Trip\n- ${item}\n- b`, 'subtasks');
    expect([draft.notes, subtasks[0].title.length]).toEqual([item, 199]);
  });

  it('turns the items into separate tasks', () => {
    expect(buildTasks(LIST, 'tasks').map((task) => task.draft)).toMatchObject([
      { title: 'Passport', description: 'Trip', notes: 'Leaving early', status: 'done' },
      {
        title: 'Tickets',
        description: 'Trip',
        notes: `${URL}\nSeat 4\nLeaving early`,
        status: 'todo',
      },
    ]);
  });

  it('saves one task once the list has been edited away', () => {
    expect(buildTasks('Trip\nNo list', 'tasks')).toHaveLength(1);
  });
});
