import type { NormalizedText } from '../text/normalize-text';
import { findMatches } from '../text/patterns';
import { getMatchSpan, type Span } from '../text/span';
import { scoreContext } from './address-context';
import { HOUSE_NUMBER, includeUnits } from './house-numbers';
import { NAME_WORD } from './name-words';
import { measureLocality } from './postcodes';
import { STREET_TYPE } from './street-types';

const NUMBER = String.raw`\b(?<![$]|\d[.,:])\d{1,5}[a-h]?`;
const NUMBER_LABEL = String.raw`(?:\b(?:house number|house no|house|number|num|no)(?: is |\.? ?)|#)`;
const NAME = `${NAME_WORD}(?: ${NAME_WORD})?`;
const STREET = String.raw`${NAME} ${STREET_TYPE}\b`;
const DIRECTION = String.raw`(?:north|south|east|west|[ns][ew]?|[ew])\b\.?`;

/** Each form is an address if a postcode follows it, or if its context scores at least `minContextScore`. */
const FORMS = [
  // dunstaple road, number 66
  {
    source: String.raw`\b(?=(?:[a-z']{2,24} ){1,2}${STREET_TYPE}\b)${STREET}(?: in ${NAME})?[ ,.(-]{1,3}(?:(?:and|at|its|it's|im|i'm|we're|were|the) ){0,3}${NUMBER_LABEL}${HOUSE_NUMBER}\b`,
    minContextScore: 0,
  },
  // number 66 on dunstaple road
  { source: `${NUMBER_LABEL}${HOUSE_NUMBER},? (?:on|in|at|down) ${STREET}`, minContextScore: 0 },
  // 66 on dunstaple road
  { source: `${NUMBER} on ${STREET}`, minContextScore: 2 },
  // 128merrindalestreet
  { source: `${NUMBER} ?(?!jump)[a-z]{3,24}(?:street|road|avenue|crescent|terrace|parade)\\b`, minContextScore: 0 },
  // 128merrindaleave
  {
    source: `${NUMBER}[a-z]{4,24}(?:st|rd|ave|dr|drive|lane|ln|court|ct|place|cres|close|way|blvd)\\b`,
    minContextScore: 1,
  },
  // 4500 County Road 12
  {
    source: String.raw`${NUMBER} (?:(?:county|state|range|township|us) (?:road|rd|route|highway|hwy)|highway|hwy) \d{1,4}[a-z]?\b`,
    minContextScore: 0,
  },
  // 45 rue Saint-Denis
  {
    source: `${NUMBER},? (?:rue|chemin|boul|calle|camino|avenida)\\.? (?:(?:de|du|des|del|la|le|saint|sainte|st) ){0,2}${NAME_WORD}`,
    minContextScore: 0,
  },
  // 45 avenue du Parc, 88 Route 9
  {
    source: String.raw`${NUMBER},? (?:avenue|boulevard|route|via) (?:(?:de|du|des|la) ){0,2}(?:${NAME_WORD}|\d{1,3}\b)`,
    minContextScore: 1,
  },
  // 350 W 42nd, 450 S 300 E
  { source: String.raw`${NUMBER} ${DIRECTION} \d{1,5}(?:(?:st|nd|rd|th)\b| ${DIRECTION})`, minContextScore: 1 },
  // 1420 Broadway, 12 Kingsway
  { source: String.raw`${NUMBER} (?:${DIRECTION} )?[a-z]{4,20}(?:way|gate|side)\b`, minContextScore: 1 },
  // my address is 14 Larkfield
  {
    source: String.raw`(?=\d)(?<=\b(?:address is|addy is|address:|lives? at) )${NUMBER} (?:the )?${NAME_WORD}`,
    minContextScore: 2,
  },
  // 7 The Paddocks, Thirsk YO7 1AB
  { source: `${NUMBER},? (?:the )?${NAME_WORD}`, minContextScore: Infinity },
].map(({ source, minContextScore }) => ({ pattern: new RegExp(source, 'g'), minContextScore }));

/** Finds street addresses that are not written as a number, a name and a street type in that order. */
export function findIrregularStreets({ text }: NormalizedText): Span[] {
  return FORMS.flatMap(({ pattern, minContextScore }) =>
    findMatches(pattern, text)
      .map((match) => includeUnits(text, getMatchSpan(match)))
      .filter((span) => measureLocality(text, span.end) > 0 || scoreContext(text, span) >= minContextScore),
  );
}
