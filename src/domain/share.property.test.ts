import * as fc from 'fast-check';

import { MAX_NOTES_LENGTH, MAX_SHARED_TITLE_LENGTH } from '@/constants/limits';

import { findLinks } from './links';
import { parseSharedContent } from './share';
import { buildSharedTasks, createShareDraft } from './shareDraft';
import { taskDraftSchema } from './taskDraft';

const PARAMETERS = { seed: 20_270_111, numRuns: 2_000 };

const grapheme = fc.constantFrom(...'abcXYZéßЖ看板שع', 'e\u0301', 'कि', '😀', '👨‍👩‍👧', '🇯🇵');
const word = fc.oneof(
  { weight: 12, arbitrary: fc.string({ unit: grapheme, minLength: 1, maxLength: 12 }) },
  { weight: 1, arbitrary: fc.string({ unit: grapheme, minLength: 100, maxLength: 160 }) },
);
const url = fc
  .array(fc.constantFrom('/a', '/Köln', '/x_(y)', '/1,2', '/看板', `/${'p'.repeat(70)}`), {
    maxLength: 4,
  })
  .map((parts) => `https://example.com${parts.join('')}`);
const separator = fc.constantFrom(
  ' ',
  ' ',
  ' ',
  '  ',
  ' - ',
  ' | ',
  '\t',
  '\n',
  '\r\n',
  '\n\n ',
  '\n- ',
  '\n☐ ',
);
const part = fc.tuple(
  separator,
  fc.oneof({ weight: 6, arbitrary: word }, { weight: 1, arbitrary: url }),
);
const createText = (minLength, maxLength) =>
  fc.array(part, { minLength, maxLength, size: 'max' }).map((parts) => parts.flat().join(''));
const share = fc.record({
  text: createText(1, 40),
  title: fc.option(createText(0, 6).map((text) => `Page ${text}`)),
});

/** Returns the letters and emoji of `text` outside its URLs, line by line. */
function getContentLines(text) {
  return text.split('\n').map((line) => line.replace(/https:\S+/g, '').replace(/[\s|☐-]/g, ''));
}

function isSubsequence(expected, actual) {
  let offset = 0;
  return [...expected].every((character) => (offset = actual.indexOf(character, offset) + 1) > 0);
}

it('drops no text', () => {
  fc.assert(
    fc.property(share, (content) => {
      const { title, notes } = parseSharedContent(content);
      const output = `${title}\n${notes}`;
      expect(isSubsequence(getContentLines(content.text).join(''), output)).toBe(true);
      expect(isSubsequence(getContentLines(content.title ?? '').join(''), output)).toBe(true);
    }),
    PARAMETERS,
  );
});

it('keeps every URL whole in the notes', () => {
  fc.assert(
    fc.property(share, (content) => {
      const savedUrls = findLinks(parseSharedContent(content).notes).map((link) => link.url);
      const sharedUrls = `${content.text} ${content.title}`.match(/https:\S+/g) ?? [];
      expect(savedUrls).toEqual(expect.arrayContaining(sharedUrls));
    }),
    PARAMETERS,
  );
});

it('returns a single-line, well-formed title within the limit for any text', () => {
  const anyText = fc.oneof(
    createText(1, 40),
    fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
  );
  fc.assert(
    fc.property(anyText, fc.option(anyText), (text, senderTitle) => {
      const { title, notes } = parseSharedContent({ text, title: senderTitle });
      expect(title.length).toBeLessThanOrEqual(MAX_SHARED_TITLE_LENGTH);
      expect(title).not.toMatch(/[\r\n]|^\s|\s$/);
      expect(title.isWellFormed() && notes.isWellFormed()).toBe(true);
    }),
    PARAMETERS,
  );
});

it('builds valid tasks in every list mode', () => {
  const longShare = fc.record({ text: createText(1, 900), title: fc.constant(null) });
  const listMode = fc.constantFrom('notes', 'subtasks', 'tasks');
  fc.assert(
    fc.property(longShare, listMode, (content, mode) => {
      const shareDraft = createShareDraft(content);
      expect(shareDraft.notes.length).toBeLessThanOrEqual(MAX_NOTES_LENGTH);
      for (const { draft } of buildSharedTasks({ ...shareDraft, listMode: mode })) {
        expect(taskDraftSchema.safeParse(draft).error).toBeUndefined();
      }
    }),
    { ...PARAMETERS, numRuns: 100 },
  );
});
