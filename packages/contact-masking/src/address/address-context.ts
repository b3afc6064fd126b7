import { getTextAfter, getTextBefore } from '../text/context';
import { createAlternation } from '../text/patterns';
import type { Span } from '../text/span';

const LOCATION_VERB = createAlternation(`
  lives? living stay(?:ing)? located based moved? moving send sent post(?:ed)? mail(?:ed)? ship(?:ped)? deliver(?:ed|y)?
  courier write bring drop come swing pop stop meet visit find pick i'?m we'?re
`);
const DWELLING = createAlternation('address addy addr house home place flat office studio shop gym');

const LOCATION_CUE_BEFORE = new RegExp(
  String.raw`\b(?:${LOCATION_VERB}(?: [a-z']{1,12}){0,4} (?:at|to|by|past|a?round|over|thru|through|@)|(?:live|living|i'?m|we'?re) (?:on|in)|${DWELLING}(?: is|'?s| at| ?[:-])|address|addy|(?:my|our) ${DWELLING})[\s:,-]{1,4}(?:the )?$`,
);
const LOCATION_CUE_AFTER = new RegExp(
  String.raw`^(?:,? [a-z]{3,15}){0,3}\W{1,3}(?:is|that'?s) (?:(?:my|our|the) ${DWELLING}|home|where (?:i|we) (?:live|am|are)|where (?:i'?m|we'?re)|me|us)\b`,
);
const PREPOSITION_BEFORE = /(?:\b(?:at|to|its|it's|ours is)|[@:])\s{1,2}$|\n$/;
const DETERMINER_BEFORE =
  /\b(?:an?|the|my|your|ur|his|their|top|those|these|all|only|about|last|first|every|than|have|has|had|did|won|lost|bought|after|out of|outta) (?:number |no\.? ?|#)?$/;
const SEQUENCE_LABEL_BEFORE =
  /\b(?:episode|ep|season|chapter|part|track|day|week|year|grade|round|stage|gate|aisle|row|seat|section|age|aged|turn(?:ed|ing)|since|in|f1|formula|gta|windows|iphone) $/;
const AGE_BEFORE = /\b(?:i'?m|i am|s?he'?s) $/;
const MEDIA_CUE_BEFORE =
  /\b(?:(?:re)?watch(?:ed|ing)?|(?:re)?read(?:ing)?|movie|film|series|song|album|novel|starred|role|scene|cast|loved?)(?: (?:u in|you in|in|of|on|called|is))? ["']?$/;

/** Returns whether the words around `span` say that someone lives there or that something is sent there. */
export function hasLocationCue(text: string, span: Span): boolean {
  return (
    LOCATION_CUE_BEFORE.test(getTextBefore(text, span.start)) || LOCATION_CUE_AFTER.test(getTextAfter(text, span.end))
  );
}

/** Returns the evidence, from -3 to 2, that the words around `span` give for an address. */
export function scoreContext(text: string, span: Span): number {
  const textBefore = getTextBefore(text, span.start);
  if (MEDIA_CUE_BEFORE.test(textBefore)) return -3;
  if (DETERMINER_BEFORE.test(textBefore)) return -2;
  if (hasLocationCue(text, span)) return 2;
  if (SEQUENCE_LABEL_BEFORE.test(textBefore)) return -2;
  if (AGE_BEFORE.test(textBefore)) return -1;
  return PREPOSITION_BEFORE.test(textBefore) ? 1 : 0;
}
