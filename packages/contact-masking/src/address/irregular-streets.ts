import type { NormalizedText } from '../text/normalize-text';
import { findMatches } from '../text/patterns';
import { getMatchSpan, type Span } from '../text/span';
import { scoreContext } from './address-context';
import { includeUnits, LABELLED_HOUSE_NUMBER, skipUnits } from './house-numbers';
import { NAME_WORD } from './name-words';
import { measureLocality } from './postcodes';
import { NAMED_STREET } from './street-types';

const NUMBER = String.raw`\b(?<![$]|\d[.,:])\d{1,5}[a-h]?`;
const DIRECTION = String.raw`(?:north|south|east|west|[ns][ew]?|[ew])\b\.?`;

/** Each form is an address if a postcode follows it, or if its context scores at least `minContextScore`. */
const FORMS = [
  // number 66 on dunstaple road
  {
    source: `${LABELLED_HOUSE_NUMBER},? (?:on|in|at|down|(?:and )?(?:the )?street is) ${NAMED_STREET}`,
    minContextScore: 0,
  },
  // 66 on dunstaple road
  { source: `${NUMBER} on ${NAMED_STREET}`, minContextScore: 2 },
  // 128merrindalestreet
  {
    source: `${NUMBER} ?[a-z]{3,24}(?:street|road|avenue|crescent|terrace|parade|blvd|(?<![aeiou])rd|(?<![aeiourg]|again|whil)st|(?<!wheel|hour|hard|over)drive)\\b`,
    minContextScore: 0,
  },
  // 128merrindaleave
  {
    source: `${NUMBER}[a-z]{4,24}(?:st|rd|ave|dr|drive|lane|ln|court|ct|place|cres|close|way|blvd)\\b`,
    minContextScore: 1,
  },
  // 5 the avenue
  {
    source: `${NUMBER} the (?:avenue|crescent|esplanade|boulevarde?|terrace|grove|mews|strand)\\b`,
    minContextScore: 0,
  },
  // 4500 County Road 12
  {
    source: String.raw`${NUMBER} (?:(?:county|state|range|township|us) (?:road|rd|route|highway|hwy)|highway|hwy) \d{1,4}[a-z]?\b`,
    minContextScore: 0,
  },
  // 45 rue Saint-Denis
  {
    source: `${NUMBER},? (?:rue|chemin|boul|calle|(?:el )?camino|avenida)\\.? (?:(?:de|du|des|del|la|le|saint|sainte|st) ){0,2}${NAME_WORD}`,
    minContextScore: 0,
  },
  // 45 avenue du Parc, 88 Route 9
  {
    source: String.raw`${NUMBER},? (?:avenue|boulevard|route|via) (?:(?:de|du|des|la) ){0,2}(?:${NAME_WORD}|\d{1,3}\b)`,
    minContextScore: 1,
  },
  // 350 W 42nd, 450 S 300 E
  { source: String.raw`${NUMBER} ${DIRECTION} \d{1,5}(?:(?:st|nd|rd|th)\b| ${DIRECTION})`, minContextScore: 0 },
  // 1420 Broadway, 12 Kingsway
  { source: String.raw`${NUMBER} (?:${DIRECTION} )?[a-z]{4,20}(?:way|gate|side)\b`, minContextScore: 1 },
  // my address is 14 Larkfield
  {
    source: String.raw`(?=\d)(?<=\b(?:address is|addy is|address:|lives? at) )${NUMBER} (?:the )?${NAME_WORD}`,
    minContextScore: 2,
  },
].map(({ source, minContextScore }) => ({ pattern: new RegExp(source, 'g'), minContextScore }));

/** "7 The Paddocks" is an address only before a postcode. */
const NUMBERED_NAME = new RegExp(`${NUMBER},? (?:the )?${NAME_WORD}`, 'g');

/** Finds street addresses that are not written as a number, a name and a street type in that order. */
export function findIrregularStreets({ text }: NormalizedText): Span[] {
  const numberedNames = findMatches(NUMBERED_NAME, text)
    .map(getMatchSpan)
    .filter(({ end }) => measureLocality(text, skipUnits(text, end)) > 0)
    .map((span) => includeUnits(text, span));
  const streets = FORMS.flatMap(({ pattern, minContextScore }) =>
    findMatches(pattern, text)
      .map((match) => includeUnits(text, getMatchSpan(match)))
      .filter((span) => measureLocality(text, span.end) > 0 || scoreContext(text, span) >= minContextScore),
  );
  return [...streets, ...numberedNames];
}
