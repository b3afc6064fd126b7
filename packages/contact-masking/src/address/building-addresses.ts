import type { NormalizedText } from '../text/normalize-text';
import { createAlternation, findMatches, matchAtOffset } from '../text/patterns';
import { getMatchSpan, type Span } from '../text/span';
import { scoreContext } from './address-context';
import { NAME_WORD } from './name-words';
import { measureLocality } from './postcodes';

const DWELLING_LABEL = createAlternation(
  String.raw`flat plot house door apartment apt unit villa bungalow quarter room shop kothi [hd]\.?\s?(?=no)`,
);
const INDIAN_AREA_TYPE = createAlternation(`
  [a-z]{0,15}nagar colony vihar enclave layout bagh puram kunj chowk gali mohalla chawl chs niwas nivas bhavan bhawan
  sadan residency marg salai peth bazaa?r ganj [a-z]{3,15}(?:halli|palya|puram|wadi)
`);
const BUILDING_TYPE = createAlternation(`
  apartments? apts? society towers? complex heights building bldg house court mansions lodge hall villas? estate
  gardens? park hills extension extn town city road rd street lane
`);
const DIVISION = String.raw`(?:sector|sec|phase|block|pocket|tower|wing|stage|ward|gali|street|road|lane)[ -]?(?:no\.? ?|number )?(?:\d{1,3}[a-z]?|\b[a-h]|\bi{2,3})`;
const ORDINAL_DIVISION = String.raw`(?:\d{1,2}(?:st|nd|rd|th)(?: [a-h])?|[a-h])[ -](?:cross|main|block|stage|phase|floor|wing|sector|street|avenue)(?: road| rd| street)?`;
const NAMED_AREA = `(?:${NAME_WORD} ){0,3}${INDIAN_AREA_TYPE}|(?:${NAME_WORD} ){1,3}${BUILDING_TYPE}`;

const DWELLING = new RegExp(
  String.raw`(?:\b(${DWELLING_LABEL} ?(?:number|no)?|no)[ .:#-]{0,3}|#|\b)(?:[a-z][-/]?)?\d{1,4}[a-z]?(?:[-/](?:\d{1,4}[a-z]?|[a-z])){0,4}\b`,
  'g',
);
const COMPONENT = new RegExp(
  String.raw`[\s,]{1,3}(?:(?:${NAME_WORD},? ){0,3}?(?:${DIVISION}|${ORDINAL_DIVISION})|(?:${NAME_WORD}(?: ${NAME_WORD})?, )??(?:${NAMED_AREA}))\b`,
  'y',
);
const INDIAN_KEYWORD = new RegExp(String.raw`\b(?:${INDIAN_AREA_TYPE}|sector|(?<=\d(?:st|nd|rd|th) )(?:cross|main))\b`);

const RESIDENTIAL_BUILDING = /\b(?:apartments|apts|society|mansions)\b/;

const MAX_COMPONENT_COUNT = 6;
const MIN_ADDRESS_SCORE = 3;

/** Returns the consecutive buildings, blocks and areas that start at `offset`. */
function readComponents(text: string, offset: number): Span[] {
  const components: Span[] = [];
  while (components.length < MAX_COMPONENT_COUNT) {
    const match = matchAtOffset(COMPONENT, text, components.at(-1)?.end ?? offset);
    if (!match) break;
    components.push(getMatchSpan(match));
  }
  return components;
}

function readAddress(text: string, dwellingMatch: RegExpExecArray): Span | undefined {
  const dwelling = getMatchSpan(dwellingMatch);
  const hasLabel = dwellingMatch[1] !== undefined;
  const components = readComponents(text, dwelling.end);
  const span = { start: dwelling.start, end: components.at(-1)?.end ?? dwelling.end };
  const hasIndianKeyword = INDIAN_KEYWORD.test(text.slice(span.start, span.end));
  const hasBlockLetter = /^[a-z][-/]\d/.test(dwellingMatch[0]);
  if (!hasLabel && !hasIndianKeyword && !hasBlockLetter && components.length < 2) return undefined;

  let score = components.length + Math.min(scoreContext(text, span), components.length);
  if (hasLabel || hasBlockLetter) score += 2;
  if (hasIndianKeyword) score += 2;
  if (RESIDENTIAL_BUILDING.test(text.slice(span.start, span.end))) score += 1;
  if (measureLocality(text, span.end) > 0) score += 2;
  return score >= MIN_ADDRESS_SCORE ? span : undefined;
}

/** Finds a dwelling in a building or an area: "Flat 3, Rosewood House" or "B-204, Sector 15, Shanti Nagar". */
export function findBuildingAddresses({ text }: NormalizedText): Span[] {
  return findMatches(DWELLING, text).flatMap((match) => readAddress(text, match) ?? []);
}
