import { describeLink, findLinks, type Link } from './links';

/** One line of shared text, divided into the words for a title and the part for the notes. */
export interface Headline {
  /** Empty when the line holds nothing but links. */
  label: string;
  remainder: string;
  /** True when `remainder` is the entire line, so that it also covers a truncated `label`. */
  isLabelInRemainder: boolean;
}

const FILLER_PATTERN = /^[\s\-–—|:·•,;.()[\]<>"'“”→=：。、（）\u200e\u200f]*$/;
const SEPARATOR_BEFORE_LINK_PATTERN = /[\s\-–—|:·•,;([<→：（\u200e\u200f]/;
const SEPARATOR_AFTER_LINK_PATTERN = /[\s\-–—|:·•,;)\]>→：）\u200e\u200f]/;
const QUOTED_TEXT_PATTERN = /^["“„«「[]([^"“”„«»「」[\]]+)["”“»」\]]$/;

/** Removes one pair of quotation marks or square brackets that encloses all of `text`. */
export function unquoteText(text: string): string {
  return QUOTED_TEXT_PATTERN.exec(text)?.[1]?.trim() || text;
}

function trimSeparatorsAtEnd(text: string): string {
  let end = text.length;
  while (end > 0 && SEPARATOR_BEFORE_LINK_PATTERN.test(text.charAt(end - 1))) end -= 1;
  return text.slice(0, end);
}

function trimSeparatorsAtStart(text: string): string {
  let start = 0;
  while (start < text.length && SEPARATOR_AFTER_LINK_PATTERN.test(text.charAt(start))) start += 1;
  return text.slice(start);
}

/** Returns the text before, between and after `links`: one segment more than there are links. */
function splitAroundLinks(line: string, links: Link[]): string[] {
  const starts = [0, ...links.map((link) => link.end)];
  return starts.map((start, index) => line.slice(start, links[index]?.start));
}

/** Separates the words of `line` from its links. */
export function parseHeadline(line: string): Headline {
  const links = findLinks(line);
  if (links.length === 0) return { label: line, remainder: '', isLabelInRemainder: false };

  const segments = splitAroundLinks(line, links);
  const wordSegments = segments.filter((segment) => !FILLER_PATTERN.test(segment));
  if (wordSegments.length > 1) {
    // The links are part of a sentence, which stays readable with their hosts in their place.
    const hosts = links.map((link) => describeLink(link.url).host);
    const label = segments.map((segment, index) => segment + (hosts[index] ?? '')).join('');
    return { label, remainder: line, isLabelInRemainder: true };
  }

  let label = wordSegments[0] ?? '';
  if (label !== segments[0]) label = trimSeparatorsAtStart(label);
  if (label !== segments.at(-1)) label = trimSeparatorsAtEnd(label);
  return {
    label: unquoteText(label),
    remainder: [...new Set(links.map((link) => link.url))].join('\n'),
    isLabelInRemainder: false,
  };
}
