/** A range of UTF-16 offsets. `start` is inclusive and `end` is exclusive. */
export type Span = { start: number; end: number };

export function getMatchSpan(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

/** Returns `spans` sorted by `start`. Overlapping spans become one, with the other properties of the first. */
export function mergeOverlappingSpans<T extends Span>(spans: T[]): T[] {
  const mergedSpans: T[] = [];
  for (const span of [...spans].sort((left, right) => left.start - right.start)) {
    const previousSpan = mergedSpans.at(-1);
    if (previousSpan && span.start < previousSpan.end) previousSpan.end = Math.max(previousSpan.end, span.end);
    else mergedSpans.push({ ...span });
  }
  return mergedSpans;
}
