import type { NormalizedText } from '../text/normalize-text';
import { createAlternation, findMatches } from '../text/patterns';
import { getMatchSpan, type Span } from '../text/span';
import { hasLocationCue } from './address-context';
import { HOUSE_NUMBER } from './house-numbers';
import { measureLocality } from './postcodes';

const POST_BOX_LABEL = createAlternation(String.raw`
  (?:g[.\s]{0,2})?p[./\s]{0,2}[o0][-.\s]{0,2}(?:b[o0]?x|bag|b\.?) post(?:al|\soffice)?\s?(?:box|bag)
  (?:private|locked)\s(?:mail\s)?(?:bag|box) reply\spaid pmb rmb rsd rural\sroute case\spostale
  (?:rr|hc|psc)\s?#?\d{1,4},?\s(?:box|site) parcel\s(?:locker|collect)\s\d{5}
`);
const BOX_NUMBER = String.raw`[ :#-]{0,3}(?:(?:number|no)[ .:]{0,3})?(?:[a-z]?\d{2,6}(?:-\d{3})?|${HOUSE_NUMBER})\b`;

const POST_BOX = new RegExp(String.raw`\b${POST_BOX_LABEL}${BOX_NUMBER}`, 'g');
const AMBIGUOUS_BOX = new RegExp(String.raw`\b(?:box|mailbox|parcel locker|rr|cp)${BOX_NUMBER}`, 'g');

/** Finds "PO Box 863" and "Private Bag 92614". A plain "Box 12" needs a location cue or a postcode. */
export function findPostBoxes({ text }: NormalizedText): Span[] {
  const confirmedBoxes = findMatches(AMBIGUOUS_BOX, text)
    .map(getMatchSpan)
    .filter((span) => hasLocationCue(text, span) || measureLocality(text, span.end) > 0);
  return [...findMatches(POST_BOX, text).map(getMatchSpan), ...confirmedBoxes];
}
