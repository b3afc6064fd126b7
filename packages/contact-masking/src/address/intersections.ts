import type { NormalizedText } from '../text/normalize-text';
import { findMatches } from '../text/patterns';
import { getMatchSpan, type Span } from '../text/span';
import { hasLocationCue } from './address-context';
import { NAME_WORD } from './name-words';
import { STREET_TYPE } from './street-types';

const NAME = String.raw`(?:${NAME_WORD}|\d{1,3}(?:st|nd|rd|th)\b)`;
const STREET = String.raw`${NAME}(?: ${NAME})?? ${STREET_TYPE}s?\b`;
const CONJUNCTION = String.raw`\.?(?: and | n | ?[&/+] ?)`;

const CORNER = new RegExp(
  String.raw`\b(?:corner|cnr|crn|intersection|junction)\.?(?: of)? (?:${STREET}|${NAME}(?: ${NAME})?)${CONJUNCTION}(?:${STREET}|${NAME})`,
  'g',
);
const STREET_PAIR = new RegExp(String.raw`\b(?<=\b(?:at|on) )${STREET}${CONJUNCTION}${STREET}`, 'g');
const STREET_KEYWORD = new RegExp(String.raw`^cnr| ${STREET_TYPE}s?\b`);

/** Finds "corner of Smith and Brown streets". Without "corner" or without a street type, it needs a location cue. */
export function findIntersections({ text }: NormalizedText): Span[] {
  const corners = findMatches(CORNER, text).filter(
    (match) => STREET_KEYWORD.test(match[0]) || hasLocationCue(text, getMatchSpan(match)),
  );
  const streetPairs = findMatches(STREET_PAIR, text).filter((match) => hasLocationCue(text, getMatchSpan(match)));
  return [...corners, ...streetPairs].map(getMatchSpan);
}
