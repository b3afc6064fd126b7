import { getTextBefore } from '../text/context';
import { createAlternation, matchAtOffset } from '../text/patterns';
import type { Span } from '../text/span';
import { NUMBER_WORD } from '../text/vocabulary';

const SPELLED_NUMBER = String.raw`(?:\d{1,2} )?${NUMBER_WORD}(?:(?:[ -]?|(?<=hundred) and )(?:${NUMBER_WORD}|oh|\d)){0,4}`;
const NUMERAL = String.raw`(?:(?:\d ){1,3}\d|[li]?\d[\dol]{0,4}[a-h]?)`;

/** "14", "14b", "2o5", "1 1 7" or "twenty-five". */
export const HOUSE_NUMBER = `(?:${SPELLED_NUMBER}|${NUMERAL})`;
export const LABELLED_HOUSE_NUMBER = String.raw`(?:\b(?:house number|house no|house|number|num|no)(?: is |\.? ?)|#)${HOUSE_NUMBER}`;

const UNIT_LABEL = createAlternation(
  'unit apartment appt apt flat suite ste studio shop level lvl floor lot villa townhouse room bldg',
);
const UNIT_NUMBER = String.raw`(?:[a-z]?-?\d{1,5}[a-z]?(?:/\d)?|${SPELLED_NUMBER}|\b[a-h])`;
const UNIT = String.raw`(?:(?:\b${UNIT_LABEL}\.? ?(?:no\.? ?|#)?|#)${UNIT_NUMBER}|\b(?:\d{1,2}(?:st|nd|rd|th)|ground|first|top) floor(?: flat)?)`;

const UNIT_BEFORE = new RegExp(
  String.raw`(?:${UNIT}(?:[\s,/-]{1,3}|,? (?:at|of|no\.?|number) )|\blot |\bu ?\d{1,4}[ ,/]{1,2}|\b[a-z]?${HOUSE_NUMBER}(?: ?[/-] ?| slash )){1,3}$`,
);
/** A New Zealand rural delivery route. */
const RURAL_DELIVERY = String.raw`rd ?\d{1,2}`;
const UNIT_AFTER = new RegExp(String.raw`(?:[\s,]{1,3}(?:${UNIT}|${RURAL_DELIVERY})\b){1,2}`, 'y');
const LABELLED_UNIT = new RegExp(UNIT);

/** Returns the offset after any units at `offset`, such as " Apt 4C". */
export function skipUnits(text: string, offset: number): number {
  return offset + (matchAtOffset(UNIT_AFTER, text, offset)?.[0].length ?? 0);
}

/** Extends `span` over units and number ranges on either side: "Unit 3, ", "3/", "24-" and " Apt 4C". */
export function includeUnits(text: string, span: Span): Span {
  const prefix = UNIT_BEFORE.exec(getTextBefore(text, span.start))?.[0] ?? '';
  return { start: span.start - prefix.length, end: skipUnits(text, span.end) };
}

export function hasUnitLabel(text: string, span: Span): boolean {
  return LABELLED_UNIT.test(text.slice(span.start, span.end));
}
