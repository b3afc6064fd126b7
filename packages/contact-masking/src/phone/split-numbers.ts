import { findMatches } from '../text/patterns';
import { getMatchSpan, type Span } from '../text/span';
import { MEASUREMENT_UNIT } from '../text/vocabulary';
import { isNumberSeries } from './quantities';

const FILLER = String.raw`(?! ?${MEASUREMENT_UNIT}\b)[^\d$[]{1,30}`;
const MOBILE_PREFIX = String.raw`(?:04\d\d|07\d{3})`;

/** A mobile prefix can be followed by any words. Other numbers must repeat one filler, as in "312 la 555 la 0147". */
const SPLIT_NUMBER = new RegExp(
  String.raw`\b(?:${MOBILE_PREFIX}(?=\W{1,3}[a-z]|=)${FILLER}\d{3}(?:${FILLER}| ?)\d{3}|[2-9]\d\d(?=\W{1,3}[a-z])(?! (?:and|or|to|x|by) )(${FILLER})[2-9]\d\d\1\d{4})\b`,
  'g',
);

/** Finds phone numbers with prose between their digit groups. */
export function findSplitNumbers(text: string): Span[] {
  return findMatches(SPLIT_NUMBER, text)
    .filter((match) => !isNumberSeries(match[0].split(/\D+/)))
    .map(getMatchSpan);
}
