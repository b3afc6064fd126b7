import { getTextBefore } from '../text/context';
import type { NormalizedText } from '../text/normalize-text';
import { findMatches } from '../text/patterns';
import { getMatchSpan, type Span } from '../text/span';
import { LABELLED_HOUSE_NUMBER } from './house-numbers';
import { NAME_WORD } from './name-words';
import { NAMED_STREET } from './street-types';

const NUMBER = new RegExp(
  String.raw`${LABELLED_HOUSE_NUMBER}\b(?! (?:fan|hit|single|song|album|spot|pick|on|in)\b)`,
  'g',
);
const STREET_BEFORE = new RegExp(
  String.raw`\b${NAMED_STREET}(?:(?: in|,)? ${NAME_WORD})?[ ,.(-]{1,3}(?:(?:and|at|it'?s|i'?m|we'?re|the) ){0,3}$`,
);

/** Finds addresses whose house number follows the street: "dunstaple road, number 66". */
export function findReversedAddresses({ text }: NormalizedText): Span[] {
  return findMatches(NUMBER, text).flatMap((match) => {
    const { start, end } = getMatchSpan(match);
    const street = STREET_BEFORE.exec(getTextBefore(text, start))?.[0];
    return street ? [{ start: start - street.length, end }] : [];
  });
}
