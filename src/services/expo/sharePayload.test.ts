import { EMPTY_SHARE, parseSharePayload } from './sharePayload';

const URL = 'https://example.com/wiki/Kanban_(development)';

it.each([
  [
    'an Android page',
    { text: URL, files: null, type: 'text', meta: { title: 'Kanban' } },
    { text: URL, title: 'Kanban', hasFiles: false },
  ],
  [
    'an Android file',
    { text: null, files: [{ mimeType: 'text/csv' }], type: 'file', meta: { title: null } },
    { text: '', title: null, hasFiles: true },
  ],
  [
    'a Safari page',
    JSON.stringify({ weburls: [{ url: URL, meta: '{"title":"Kanban"}' }], type: 'weburl' }),
    { text: URL, title: 'Kanban', hasFiles: false },
  ],
  [
    'an iOS link without metadata, beside text',
    JSON.stringify({ text: 'Read this', weburls: [{ url: URL, meta: '' }], type: 'weburl' }),
    { text: `Read this\n${URL}`, title: null, hasFiles: false },
  ],
  [
    'an iOS link that the text already holds',
    JSON.stringify({ text: `See ${URL}`, weburls: [{ url: URL, meta: '' }], type: 'weburl' }),
    { text: `See ${URL}`, title: null, hasFiles: false },
  ],
  ['malformed JSON', '{"text":', EMPTY_SHARE],
])('parses %s', (_description, value, expected) => {
  expect(parseSharePayload(value)).toEqual(expected);
});
