import { MAX_TAG_NAME_LENGTH } from '@/constants/limits';

import { findLinks } from './links';
import { findDuePhrase } from './quickAddDates';
import type { Priority } from './task';
import { maskRanges, splitByRanges, type TextRange } from './textRanges';

export interface QuickAddToken extends TextRange {
  kind: 'date' | 'tag' | 'priority';
  /** Identifies the token by its words, so that it stays dismissed while other text changes. */
  key: string;
  /** The tag name or priority without its sigil, or the words of the date. */
  value: string;
}

export interface ParsedQuickAdd {
  title: string;
  dueAt: string | null;
  tagNames: string[];
  priority: Priority | null;
  /** The recognized parts of the text, which are not in `title`. */
  tokens: QuickAddToken[];
}

/** Longer text is far past the title limit, so it is not parsed. */
const MAX_PARSED_LENGTH = 1_000;
const TAG_PATTERN =
  /(^|\s)#([\p{L}\p{N}](?:[\p{L}\p{M}\p{N}_/&-]*[\p{L}\p{M}\p{N}])?)(?=$|[\s,.;:!?])/gu;
const PRIORITY_PATTERN = /(^|\s)!(high|medium|low)(?=$|[\s,.;:!?])/gi;

function createToken(kind: QuickAddToken['kind'], value: string, range: TextRange): QuickAddToken {
  return { kind, value, key: `${kind}:${value.toLowerCase()}`, ...range };
}

/** Tells whether `#name` is read as the tag `name`, which a name with a space is not. */
export function isTypeableTagName(name: string): boolean {
  const [token] = findSigilTokens(`#${name}`, 'tag', TAG_PATTERN).filter(isValidTagToken);
  return token?.value === name;
}

function findSigilTokens(text: string, kind: 'tag' | 'priority', pattern: RegExp): QuickAddToken[] {
  return [...text.matchAll(pattern)].map(({ 0: match, 1: space = '', 2: value = '', index }) =>
    createToken(kind, value, { start: index + space.length, end: index + match.length }),
  );
}

/** "#42" refers to an issue or a house number, so a tag needs a letter. */
function isValidTagToken({ value }: QuickAddToken): boolean {
  return /\p{L}/u.test(value) && value.length <= MAX_TAG_NAME_LENGTH;
}

/** Masks dismissed words and parses again, so that another date in `text` can take effect. */
function findDateTokens(
  text: string,
  now: Date,
  locale: string,
  dismissedKeys: readonly string[],
): { dueAt: string | null; dateTokens: QuickAddToken[] } {
  const phrase = findDuePhrase(text, now, locale);
  const dateTokens = (phrase?.ranges ?? []).map((range) =>
    createToken('date', text.slice(range.start, range.end), range),
  );
  const dismissedTokens = dateTokens.filter((token) => dismissedKeys.includes(token.key));
  return dismissedTokens.length > 0
    ? findDateTokens(maskRanges(text, dismissedTokens), now, locale, dismissedKeys)
    : { dueAt: phrase?.dueAt.toISOString() ?? null, dateTokens };
}

function removeTokens(text: string, tokens: QuickAddToken[]): string {
  if (tokens.length === 0) return text.replace(/\s+/g, ' ').trim();
  return splitByRanges(text, tokens)
    .filter((segment) => !segment.isHighlighted)
    .map((segment) => segment.text)
    .reduce(
      (title, part) =>
        // The punctuation that followed a token now follows the preceding word.
        /^[,.;:!?](\s|$)/.test(part) ? title.replace(/[\s,]+$/, '') + part : title + part,
      '',
    )
    .replace(/\(\s*\)/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^(?:[\s,:;]|[.\-–—](?=\s|$))+|(?:[\s,:;]|\s[-–—])+$/g, '');
}

/**
 * Reads a due date, `#tag`s and `!priority` from `text`; the other words are the title.
 * `locale` gives the order of day and month. Tokens in `dismissedKeys` stay in the title.
 */
export function parseQuickAdd(
  text: string,
  now: Date,
  locale = 'en-US',
  dismissedKeys: readonly string[] = [],
): ParsedQuickAdd {
  // The closed composer has no text, and must not compile chrono's patterns during launch.
  if (text === '' || text.length > MAX_PARSED_LENGTH) {
    return { title: text.trim(), dueAt: null, tagNames: [], priority: null, tokens: [] };
  }

  const isActive = (token: QuickAddToken): boolean => !dismissedKeys.includes(token.key);
  const tagTokens = findSigilTokens(text, 'tag', TAG_PATTERN).filter(isValidTagToken);
  const priorityTokens = findSigilTokens(text, 'priority', PRIORITY_PATTERN);

  const dateText = maskRanges(text, [...tagTokens, ...priorityTokens, ...findLinks(text)]);
  const { dueAt, dateTokens } = findDateTokens(dateText, now, locale, dismissedKeys);

  const activeTags = tagTokens.filter(isActive);
  const activePriorities = priorityTokens.filter(isActive);
  const tokens = [...dateTokens, ...activePriorities, ...activeTags];
  return {
    title: removeTokens(text, tokens),
    dueAt,
    tagNames: activeTags
      .filter((token, index) => activeTags.findIndex(({ key }) => key === token.key) === index)
      .map((token) => token.value),
    priority: (activePriorities.at(-1)?.value.toLowerCase() as Priority | undefined) ?? null,
    tokens,
  };
}
