import { tzOffset } from '@date-fns/tz';
import { DAY_MS } from '@reach/contracts/durations';

/** Enough for every zone over the booking period. */
const MAX_CACHE_SIZE = 20_000;

// `tzOffset` formats and parses a date, which costs more than all other work on a profile's slots.
const midnightOffsets = new Map<string, number>();

function getMidnightOffset(timeZone: string, epochDay: number): number {
  const key = `${timeZone} ${epochDay}`;
  let offset = midnightOffsets.get(key);
  if (offset === undefined) {
    if (midnightOffsets.size >= MAX_CACHE_SIZE) midnightOffsets.clear();
    offset = tzOffset(timeZone, new Date(epochDay * DAY_MS));
    midnightOffsets.set(key, offset);
  }
  return offset;
}

/** Returns a function that gives the zone's offset in minutes. It is fastest for instants in ascending order. */
export function createOffsetLookup(timeZone: string): (instantMs: number) => number {
  let currentEpochDay: number | undefined;
  /** Undefined on a day when the offset changes. */
  let constantOffset: number | undefined;
  return (instantMs) => {
    const epochDay = Math.floor(instantMs / DAY_MS);
    if (epochDay !== currentEpochDay) {
      const startOffset = getMidnightOffset(timeZone, epochDay);
      currentEpochDay = epochDay;
      constantOffset = startOffset === getMidnightOffset(timeZone, epochDay + 1) ? startOffset : undefined;
    }
    return constantOffset ?? tzOffset(timeZone, new Date(instantMs));
  };
}
