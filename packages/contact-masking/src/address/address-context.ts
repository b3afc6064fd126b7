import { getTextAfter, getTextBefore } from '../text/context';
import { createAlternation } from '../text/patterns';
import type { Span } from '../text/span';

const LOCATION_VERB = createAlternation(`
  lives? living stay(?:ing)? located based moved? moving send sent post(?:ed)? mail(?:ed)? ship(?:ped)? deliver(?:ed|y)?
  courier write drop come swing pop stop meet visit find pick i'?m we'?re
`);
const DWELLING = createAlternation('address addy addr house home place flat office studio shop gym');

const LOCATION_CUE_BEFORE = new RegExp(
  String.raw`\b(?:${LOCATION_VERB}(?: [a-z']{1,12}){0,4} (?:at|to|by|past|round|@)|(?:live|living|i'?m|we'?re) (?:on|in)|${DWELLING}(?: is|'?s| at| ?[:-])|address|addy)[\s:,-]{1,4}(?:the )?$`,
);
const LOCATION_CUE_AFTER = new RegExp(
  String.raw`^\W{1,3}(?:is|that'?s) (?:(?:my|our|the) ${DWELLING}|home|where (?:i|we) live|me|us)\b`,
);
const PREPOSITION_BEFORE = /(?:\b(?:at|to|its|it's)|[@:])\s{1,2}$|\n$/;
const DETERMINER_BEFORE =
  /\b(?:an?|the|my|your|ur|his|their|top|those|these|all|only|about|last|first|every|than|have|has|had|did|won|lost|bought|after) (?:number |no\.? ?|#)?$/;
const MEDIA_CUE_BEFORE =
  /\b(?:(?:re)?watch(?:ed|ing)?|(?:re)?read(?:ing)?|movie|film|series|song|album|novel|starred|role|scene|cast|loved?)(?: (?:u|you|in|of|on|called|is)){0,2}\W{1,3}$/;

/** Returns whether the words around `span` say that someone lives there or that something is sent there. */
export function hasLocationCue(text: string, span: Span): boolean {
  return (
    LOCATION_CUE_BEFORE.test(getTextBefore(text, span.start)) || LOCATION_CUE_AFTER.test(getTextAfter(text, span.end))
  );
}

/** Returns the evidence, from -2 to 2, that the words around `span` give for an address. */
export function scoreContext(text: string, span: Span): number {
  const textBefore = getTextBefore(text, span.start);
  if (DETERMINER_BEFORE.test(textBefore) || MEDIA_CUE_BEFORE.test(textBefore)) return -2;
  if (hasLocationCue(text, span)) return 2;
  return PREPOSITION_BEFORE.test(textBefore) ? 1 : 0;
}
