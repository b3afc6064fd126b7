import type { TimeZone } from '@reach/contracts/availability';

import { formatTimeZoneCity } from '../../format/time-zones';

/** Removes case, accents, spaces and separators, so that "São Paulo" matches "Sao_Paulo". */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s_.'-]/g, '')
    .toLowerCase();
}

function getRegion(timeZone: string): string | undefined {
  return timeZone.split('/')[0];
}

function getSortKey({ name }: TimeZone): string {
  return `${getRegion(name)}/${formatTimeZoneCity(name)}`;
}

/** Returns the zones that match `searchText`: `currentZone`, then the others in its region, then the rest. */
export function searchTimeZones(timeZones: TimeZone[], searchText: string, currentZone: string): TimeZone[] {
  const normalizedSearchText = normalizeText(searchText);
  const matches = timeZones.filter(({ name, description }) =>
    [name, formatTimeZoneCity(name), description].some((text) => normalizeText(text).includes(normalizedSearchText)),
  );
  matches.sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
  const currentMatches = matches.filter(({ name }) => name === currentZone);
  const regionMatches = matches.filter(({ name }) => getRegion(name) === getRegion(currentZone));
  return [...new Set([...currentMatches, ...regionMatches, ...matches])];
}
