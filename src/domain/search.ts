import type { Tag } from './tag';
import type { Task } from './task';
import { foldText } from './text';
import { cutText } from './textCut';
import { splitByRanges, type TextRange, type TextSegment } from './textRanges';

export interface SearchExcerpt {
  field: 'description' | 'notes' | 'subtask';
  segments: TextSegment[];
}

export interface SearchMatch {
  titleSegments: TextSegment[];
  /** The context of a term that is in neither the title nor a tag. */
  excerpt: SearchExcerpt | null;
  /** The task's first tags, and every tag that matches. */
  tags: (Tag & { segments: TextSegment[] })[];
  hiddenTagCount: number;
}

export const MAX_SEARCH_QUERY_LENGTH = 100;
export const SEARCH_PAGE_SIZE = 40;
const SHOWN_TAG_COUNT = 2;
const EXCERPT_LEAD_LENGTH = 24;
const EXCERPT_LENGTH = 140;

/** Returns the distinct folded words of `query`. A task matches when it contains all of them. */
export function parseSearchTerms(query: string): string[] {
  return [...new Set(foldText(query).split(/\s+/))].filter((term) => term !== '');
}

/** Returns the form of `term` that tag names are matched against: `#work` finds the tag "work", as in quick add. */
export function getTagTerm(term: string): string {
  return term.replace(/^#(?=.)/, '');
}

/**
 * Returns the range in `text` of each code unit of `foldText(text)`. Folding changes lengths:
 * "ß" becomes "ss", and a combining accent disappears.
 */
function mapFoldedOffsets(text: string): TextRange[] {
  const sourceRanges: TextRange[] = [];
  let start = 0;
  for (const character of text) {
    const range = { start, end: start + character.length };
    const foldedLength = character <= '\x7f' ? 1 : foldText(character).length;
    const previousRange = sourceRanges.at(-1);
    if (foldedLength === 0 && previousRange) previousRange.end = range.end;
    for (let count = 0; count < foldedLength; count += 1) sourceRanges.push(range);
    start = range.end;
  }
  return sourceRanges;
}

/** Returns the ranges of `text` that match one of the folded `terms`, in order. */
function findMatchRanges(text: string, terms: readonly string[]): TextRange[] {
  const foldedText = foldText(text);
  const presentTerms = terms.filter((term) => foldedText.includes(term));
  if (presentTerms.length === 0) return [];

  const sourceRanges = mapFoldedOffsets(text);
  const ranges: TextRange[] = [];
  for (const term of presentTerms) {
    let offset = foldedText.indexOf(term);
    while (offset !== -1) {
      const first = sourceRanges[offset];
      const last = sourceRanges[offset + term.length - 1];
      if (first && last) ranges.push({ start: first.start, end: last.end });
      offset = foldedText.indexOf(term, offset + term.length);
    }
  }
  return ranges.sort((first, second) => first.start - second.start);
}

export function highlightMatches(text: string, terms: readonly string[]): TextSegment[] {
  return splitByRanges(text, findMatchRanges(text, terms));
}

/** Returns a single line of `text` that starts a few words before `matchStart`. */
function extractContext(text: string, matchStart: number): string {
  const lineStart = text.lastIndexOf('\n', matchStart) + 1;
  const leadStart = Math.max(lineStart, matchStart - EXCERPT_LEAD_LENGTH);
  const spaceOffset = text.slice(leadStart, matchStart).indexOf(' ');
  const wordStart = spaceOffset === -1 ? matchStart : leadStart + spaceOffset + 1;
  const start = leadStart === lineStart ? lineStart : wordStart;
  const { head, tail } = cutText(text.slice(start), EXCERPT_LENGTH);
  return `${start > lineStart ? '…' : ''}${head.replace(/\s+/g, ' ')}${tail && '…'}`;
}

function findExcerpt(task: Task, term: string, terms: readonly string[]): SearchExcerpt | null {
  const sources = [
    { field: 'description' as const, text: task.description },
    ...task.subtasks.map(({ title }) => ({ field: 'subtask' as const, text: title })),
    { field: 'notes' as const, text: task.notes },
  ];
  for (const { field, text } of sources) {
    const [range] = findMatchRanges(text, [term]);
    if (range)
      return { field, segments: highlightMatches(extractContext(text, range.start), terms) };
  }
  return null;
}

/** Describes why `task` matches `terms`. `tags` are all the tags of the board. */
export function describeMatch(
  task: Task,
  tags: readonly Tag[],
  terms: readonly string[],
): SearchMatch {
  const taskTags = tags.filter((tag) => task.tagIds.includes(tag.id));
  const foldedTitle = foldText(task.title);
  const hiddenTerm = terms.find(
    (term) =>
      !foldedTitle.includes(term) &&
      !taskTags.some((tag) => foldText(tag.name).includes(getTagTerm(term))),
  );
  const describedTags = taskTags.map((tag) => ({
    ...tag,
    segments: highlightMatches(tag.name, terms.map(getTagTerm)),
  }));
  const shownTags = describedTags.filter(
    ({ segments }, index) => index < SHOWN_TAG_COUNT || segments.some((part) => part.isHighlighted),
  );
  return {
    titleSegments: highlightMatches(task.title, terms),
    excerpt: hiddenTerm === undefined ? null : findExcerpt(task, hiddenTerm, terms),
    tags: shownTags,
    hiddenTagCount: taskTags.length - shownTags.length,
  };
}
