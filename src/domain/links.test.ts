import { describeLink, findLinks, isSameLink } from './links';

const findUrls = (text) => findLinks(text).map((link) => link.url);

describe('findLinks', () => {
  it('returns the offsets of each URL', () => {
    expect(findLinks('See https://a.example/x and http://b.example')).toEqual([
      { url: 'https://a.example/x', start: 4, end: 23 },
      { url: 'http://b.example', start: 28, end: 44 },
    ]);
  });

  it.each([
    'https://example.com/wiki/Kanban_(development)',
    'https://maps.example.com/@48.8584,2.2945,17z/data=!3m1!4b1',
    'https://example.com/wiki/Köln',
    'https://пример.example/статья',
    'https://example.com/wiki/かんばん_(ソフトウェア開発)',
    "https://example.com/wiki/Moore's_law",
    'https://example.com/search?tags[]=a&tags[]=b#results',
    'https://archive.example/2020/https://example.com/a',
    'https://video.example/dQw4w9WgXc_',
    'HTTPS://EXAMPLE.COM/A',
    'http://[2001:db8::1]:8080/status',
  ])('keeps %s whole inside a sentence', (url) => {
    expect(findUrls(`Read ${url}, then reply.`)).toEqual([url]);
  });

  it.each([
    'Read https://example.com/a.',
    'Did you read https://example.com/a?!',
    'The guide (https://example.com/a) is short',
    '[guide](https://example.com/a)s',
    '<https://example.com/a>',
    '"https://example.com/a"',
    "'https://example.com/a'",
    '**https://example.com/a**',
    '詳しくはhttps://example.com/a。次へ',
    '\u200fראו https://example.com/a\u200f',
  ])('excludes the surrounding punctuation of %s', (text) => {
    expect(findUrls(text)).toEqual(['https://example.com/a']);
  });

  it('keeps the final punctuation of a URL that is the entire text', () => {
    expect(findUrls('https://example.com/wiki/Yahoo!')).toEqual([
      'https://example.com/wiki/Yahoo!',
    ]);
  });

  it('separates URLs joined by a comma', () => {
    expect(findUrls('https://a.example,https://b.example')).toEqual([
      'https://a.example',
      'https://b.example',
    ]);
  });

  it.each(['javascript:alert(1)', 'file:///notes.txt', 'example.com', 'https://', 'http://...'])(
    'finds no link in %s',
    (text) => {
      expect(findLinks(text)).toEqual([]);
    },
  );
});

describe('describeLink', () => {
  it.each([
    ['https://www.Example.com/guides/brief/?utm_source=x#top', 'example.com', '/guides/brief'],
    ['https://example.com/', 'example.com', ''],
    ['https://example.com/wiki/K%C3%B6ln', 'example.com', '/wiki/Köln'],
    ['https://example.com/100%', 'example.com', '/100%'],
    ['https://bank.example:secret@other.example/a', 'other.example', '/a'],
  ])('describes %s', (url, host, path) => {
    expect(describeLink(url)).toEqual({ host, path });
  });
});

describe('isSameLink', () => {
  it.each([
    'http://www.example.com/Köln/?a=1&b=2',
    'https://m.example.com/K%C3%B6ln?b=2&a=1',
    'https://example.com/Köln?a=1&utm_source=mail&b=2&fbclid=9',
    'https://example.com/Köln?a=1&b=2#history',
    'https://example.com/Köln?a=1&b=2#:~:text=cathedral',
  ])('matches the variant %s', (url) => {
    expect(isSameLink('https://example.com/Köln?a=1&b=2', url)).toBe(true);
  });

  it.each([
    ['https://example.com/a', 'https://example.com/ab'],
    ['https://example.com/a', 'https://example.com/A'],
    ['https://example.com/watch?v=1', 'https://example.com/watch?v=2'],
    ['https://example.com/#inbox/1', 'https://example.com/#inbox/2'],
    ['https://example.com/a', 'https://blog.example.com/a'],
  ])('distinguishes %s from %s', (firstUrl, secondUrl) => {
    expect(isSameLink(firstUrl, secondUrl)).toBe(false);
  });
});
