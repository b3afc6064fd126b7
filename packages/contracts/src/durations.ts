export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the instant `durationMs` after `instant`, or before it when `durationMs` is negative. */
export function addDuration(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}
