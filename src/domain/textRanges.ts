/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

/** Replaces text that a parser must skip. It is not a letter, a digit or a space. */
export const MASK_CHARACTER = '\ufffc';

/** Divides `text` into alternating plain and highlighted segments. `ranges` may overlap. */
export function splitByRanges(text: string, ranges: readonly TextRange[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of [...ranges].sort((first, second) => first.start - second.start)) {
    if (end <= offset) continue;
    if (start > offset) segments.push({ text: text.slice(offset, start), isHighlighted: false });
    segments.push({ text: text.slice(Math.max(start, offset), end), isHighlighted: true });
    offset = end;
  }
  if (offset < text.length) segments.push({ text: text.slice(offset), isHighlighted: false });
  return segments;
}

/** Overwrites `ranges` with `MASK_CHARACTER`, which keeps every offset in `text` valid. */
export function maskRanges(text: string, ranges: readonly TextRange[]): string {
  return splitByRanges(text, ranges)
    .map((segment) =>
      segment.isHighlighted ? MASK_CHARACTER.repeat(segment.text.length) : segment.text,
    )
    .join('');
}
