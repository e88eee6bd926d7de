import { graphemeSegments } from 'unicode-segmenter/grapheme';

export interface TextCut {
  head: string;
  tail: string;
}

/** A space further back than this is not used: scripts such as Chinese rarely contain one. */
const MAX_WORD_LENGTH = 90;

function findGraphemeBoundary(text: string, maxLength: number): number {
  let boundary = 0;
  // Two more code units hold the next code point, which decides whether maxLength is a boundary.
  for (const { index } of graphemeSegments(text.slice(0, maxLength + 2))) {
    if (index <= maxLength) boundary = index;
  }
  if (boundary > 0) return boundary;
  // The first grapheme exceeds maxLength, so only its surrogate pairs can be kept whole.
  return (text.codePointAt(maxLength - 1) ?? 0) > 0xffff ? maxLength - 1 : maxLength;
}

/**
 * Splits `text` so that `head` has at most `maxLength` UTF-16 code units.
 * The cut is at a space where there is one, and otherwise between two graphemes.
 */
export function cutText(text: string, maxLength: number): TextCut {
  if (text.length <= maxLength) return { head: text, tail: '' };

  const graphemeBoundary = findGraphemeBoundary(text, maxLength);
  const minOffset = Math.max(1, graphemeBoundary - MAX_WORD_LENGTH);
  let wordBoundary = graphemeBoundary;
  while (wordBoundary >= minOffset && !/\s/.test(text.charAt(wordBoundary))) wordBoundary -= 1;

  const offset = wordBoundary >= minOffset ? wordBoundary : graphemeBoundary;
  return { head: text.slice(0, offset).trimEnd(), tail: text.slice(offset).trimStart() };
}
