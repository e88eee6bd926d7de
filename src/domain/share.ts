import { MAX_SHARED_TITLE_LENGTH } from '@/constants/limits';

import { describeLink, findLinks } from './links';
import { type Headline, parseHeadline, unquoteText } from './shareHeadline';
import { parseListItem } from './shareList';
import { cutText } from './textCut';

export interface SharedContent {
  text: string | null;
  /** The page title or subject that the sending app supplied. */
  title: string | null;
}

export interface ParsedShare {
  /** Empty only when the share has no content. */
  title: string;
  notes: string;
}

/** How many lines are examined in search of a title or a list. */
const MAX_LOOKAHEAD_LINE_COUNT = 20;
const PLACEHOLDER_TITLE_PATTERN =
  /^(untitled( document| note| page)?|no (title|subject)|\(no subject\)|null|undefined|about:blank|new (tab|note)|notes?|text|link|url|title|subject|share( via| with| to| using)?|shared? (link|text|url|content)|loading|redirecting|just a moment)[.…:]*$/i;

function normalizeText(text: string | null): string {
  return (text ?? '')
    .replace(/\r\n?|[\u0085\u2028\u2029]/g, '\n')
    .replace(/[\0\ufeff\ufffc]/g, '')
    .replace(/^[\s\u200b]+/, '')
    .trimEnd();
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Joins the non-empty `parts` with line breaks. */
export function joinLines(...parts: string[]): string {
  return parts
    .filter((part) => part !== '')
    .join('\n')
    .trim();
}

function formatLinkTitle(url: string): string {
  const { host, path } = describeLink(url);
  return collapseWhitespace(host + path) || url;
}

/** Browsers send the address, without its scheme, as the title of a page that has none. */
function isAddressOf(label: string, url: string): boolean {
  const address = formatLinkTitle(`https://${label}`);
  return address === formatLinkTitle(url) || address === describeLink(url).host;
}

function isMeaningfulTitle(label: string, url: string | undefined): boolean {
  if (!/[\p{L}\p{N}]/u.test(label) || PLACEHOLDER_TITLE_PATTERN.test(label)) return false;
  return url === undefined || /\s/.test(label) || !isAddressOf(label, url);
}

/** Builds the result from `headline`; the part of its label past the limit leads the notes. */
function buildShare(headline: Omit<Headline, 'remainder'>, notes: string): ParsedShare {
  const { head, tail } = cutText(headline.label.trim(), MAX_SHARED_TITLE_LENGTH);
  return {
    title: collapseWhitespace(head),
    notes: joinLines(headline.isLabelInRemainder ? '' : tail, notes),
  };
}

function splitFirstLine(text: string): [firstLine: string, otherLines: string] {
  const breakOffset = text.indexOf('\n');
  if (breakOffset === -1) return [text, ''];
  return [text.slice(0, breakOffset).trimEnd(), text.slice(breakOffset + 1)];
}

/** Uses the sender's title, and removes the copy of it that many apps put in `text`. */
function parseWithSenderTitle(text: string, senderLabel: string): ParsedShare {
  const senderHeadline = { label: senderLabel, isLabelInRemainder: false };
  const [firstLine, otherLines] = splitFirstLine(text);
  const { label, remainder } = parseHeadline(firstLine);
  if (otherLines.trim() === senderLabel) return buildShare(senderHeadline, firstLine);

  const isTitleRepeated = collapseWhitespace(label) === senderLabel;
  return buildShare(senderHeadline, isTitleRepeated ? joinLines(remainder, otherLines) : text);
}

/** Takes the title from the first line that holds more than links, or else from the first link. */
function parseWithFirstLine(text: string): ParsedShare {
  const linkLines: string[] = [];
  let remainingText = text;

  while (remainingText !== '' && linkLines.length < MAX_LOOKAHEAD_LINE_COUNT) {
    const [line, otherLines] = splitFirstLine(remainingText.trimStart());
    const listItem = startsWithListItem(otherLines) ? parseListItem(line) : null;
    const headline = parseHeadline(listItem?.text ?? line.replace(/^#{1,6}\s+/, ''));
    if (headline.label !== '') {
      // The first item of a list stays in the notes, so that the list remains complete.
      return listItem
        ? buildShare({ ...headline, isLabelInRemainder: true }, text)
        : buildShare(headline, joinLines(...linkLines, headline.remainder, otherLines));
    }
    linkLines.push(line);
    remainingText = otherLines;
  }

  const url = findLinks(linkLines[0] ?? '')[0]?.url;
  const title = url ? cutText(formatLinkTitle(url), MAX_SHARED_TITLE_LENGTH).head : '';
  return { title, notes: text };
}

/** Skips blank lines and the indented details of a preceding item. */
function startsWithListItem(text: string): boolean {
  const lines = text.split('\n', MAX_LOOKAHEAD_LINE_COUNT);
  const line = lines.find((candidate) => /^\S/.test(candidate) || parseListItem(candidate));
  return line !== undefined && parseListItem(line) !== null;
}

/** Adds the links that only the sender's title holds. */
function appendSenderLinks(text: string, { remainder }: Headline): string {
  if (remainder === '') return text;
  const urls = new Set(findLinks(text).map((link) => link.url));
  const isComplete = findLinks(remainder).every((link) => urls.has(link.url));
  return isComplete ? text : joinLines(text, remainder);
}

/** Browsers share a selection as the text in quotation marks, followed by the page's link. */
function unquoteSelection(text: string, linkStart: number): string {
  const selection = text.slice(0, linkStart).trimEnd();
  return unquoteText(selection) + text.slice(selection.length);
}

/**
 * Turns shared content into a task's title and notes, without dropping any word or URL.
 * `notes` is returned whole, whatever its length.
 */
export function parseSharedContent(content: SharedContent): ParsedShare {
  const senderTitle = normalizeText(content.title);
  const sharedText = normalizeText(content.text);
  const senderHeadline = parseHeadline(collapseWhitespace(senderTitle));
  if (sharedText === '') {
    const hasContent = senderHeadline.remainder || isMeaningfulTitle(senderTitle, undefined);
    return parseWithFirstLine(hasContent ? senderTitle : '');
  }

  const text = appendSenderLinks(sharedText, senderHeadline);
  const [firstLink] = findLinks(text);
  const hasSenderTitle = isMeaningfulTitle(senderHeadline.label, firstLink?.url);
  if (hasSenderTitle && (firstLink || startsWithListItem(text))) {
    return parseWithSenderTitle(text, senderHeadline.label);
  }
  if (firstLink) return parseWithFirstLine(unquoteSelection(text, firstLink.start));

  const { title, notes } = parseWithFirstLine(text);
  const isSenderTitleMissing =
    hasSenderTitle &&
    !collapseWhitespace(text).includes(senderHeadline.label.replace(/(…|\.{3})$/, ''));
  return { title, notes: joinLines(notes, isSenderTitleMissing ? senderHeadline.label : '') };
}
