/** The half-open range `[startMs, endMs)`, in milliseconds since the Unix epoch. `endMs` can be `Infinity`. */
export interface Interval {
  startMs: number;
  endMs: number;
}

// Every list of intervals in this module is disjoint and in ascending order.

export function intersectIntervals(leftIntervals: Interval[], rightIntervals: Interval[]): Interval[] {
  return leftIntervals
    .flatMap((left) =>
      rightIntervals.map((right) => ({
        startMs: Math.max(left.startMs, right.startMs),
        endMs: Math.min(left.endMs, right.endMs),
      })),
    )
    .filter(({ startMs, endMs }) => startMs < endMs);
}

/** Returns the ranges before, between and after `intervals`. */
export function invertIntervals(intervals: Interval[]): Interval[] {
  return [-Infinity, ...intervals.map(({ endMs }) => endMs)].map((startMs, index) => ({
    startMs,
    endMs: intervals[index]?.startMs ?? Infinity,
  }));
}

/** Returns the instant at which `intervals` add up to `durationMs`, or `Infinity` if they never do. */
export function findAccumulationTime(intervals: Interval[], durationMs: number): number {
  let remainingMs = durationMs;
  for (const { startMs, endMs } of intervals) {
    if (startMs + remainingMs <= endMs) return startMs + remainingMs;
    remainingMs -= endMs - startMs;
  }
  return Infinity;
}
