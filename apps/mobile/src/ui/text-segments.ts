/** A half-open range of UTF-16 offsets. */
export interface TextRange {
  start: number;
  end: number;
}

interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

/** Splits `text` at the boundaries of `ranges`, which may be unsorted, overlapping or out of bounds. */
export function splitTextByRanges(text: string, ranges: readonly TextRange[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
    const start = Math.max(offset, range.start);
    const end = Math.max(start, range.end);
    segments.push({ text: text.slice(offset, start), isHighlighted: false });
    segments.push({ text: text.slice(start, end), isHighlighted: true });
    offset = end;
  }
  segments.push({ text: text.slice(offset), isHighlighted: false });
  return segments.filter((segment) => segment.text !== '');
}
