import type { TimeZone } from '@reach/contracts/availability';

let cachedTimeZones: TimeZone[] | undefined;

function describeTimeZone(name: string): TimeZone {
  const parts = new Intl.DateTimeFormat('en', { timeZone: name, timeZoneName: 'longGeneric' }).formatToParts();
  return { name, description: parts.find((part) => part.type === 'timeZoneName')?.value ?? name };
}

/** The app cannot build this list, because Hermes has no `Intl.supportedValuesOf`. */
export function listTimeZones(): TimeZone[] {
  cachedTimeZones ??= Intl.supportedValuesOf('timeZone').map(describeTimeZone);
  return cachedTimeZones;
}
