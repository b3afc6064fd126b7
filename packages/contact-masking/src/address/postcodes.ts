import { getTextBefore } from '../text/context';
import type { NormalizedText } from '../text/normalize-text';
import { createAlternation, findMatches, matchAtOffset } from '../text/patterns';
import { getMatchSpan, type Span } from '../text/span';
import { LABELLED_HOUSE_NUMBER } from './house-numbers';
import { extractWords, isNameWord, NAME_WORD } from './name-words';
import { NAMED_STREET } from './street-types';

const AUSTRALIAN_STATE = createAlternation('nsw vic qld sa wa tas nt act victoria queensland tasmania');
const US_STATE =
  '(?:a[klrz]|c[aot]|d[ce]|fl|ga|hi|i[adln]|k[sy]|la|m[adeinost]|n[cdehjmvy]|o[hkr]|pa|ri|s[cd]|t[nx]|ut|v[at]|w[aivy])';
const UK_AREA =
  '(?:a[bl]|b[abdhlnrst]?|c[abfhmortvw]|d[adeghlnty]|e[chnx]?|f[ky]|g[luy]?|h[adgprsux]|i[gmpv]|je|k[atwy]|l[adelnsu]?|m[ekl]?|n[egnprw]?|o[lx]|p[aehlor]|r[ghm]|s[aegklmnoprstwy]?|t[adfnqrsw]|ub|w[acdfnrsv]?|yo|ze)';
const UK_POSTCODE = String.raw`${UK_AREA}\d[a-z\d]? ?\d[abd-hjlnp-uw-z]{2}`;
const CANADIAN_POSTCODE = String.raw`[abceghj-nprstvxy]\d[a-z][ -]?\d[a-z]\d`;
const POSTCODE = String.raw`${AUSTRALIAN_STATE}[\s,]{1,2}\d{4}|${US_STATE},? \d{5}(?:-\d{4})?|${UK_POSTCODE}|(?:on,? {1,2})?${CANADIAN_POSTCODE}|[1-8]\d\d ?(?!000)\d{3}(?![ -]?\d)`;

const LOCALITY = new RegExp(String.raw`((?:[\s,.]{1,3}[a-z][a-z'-]{0,24}){0,5}?)[\s,-]{1,3}(?:${POSTCODE})\b`, 'y');
const STREET_LEVEL_POSTCODE = new RegExp(String.raw`\b(?:${UK_POSTCODE}|${CANADIAN_POSTCODE})\b`, 'g');

/** Text in postcode format that is usually a product, an episode or a handle: "m2 1tb", "s3 2nd", "n00bz". */
const AMBIGUOUS_POSTCODE = /\d(?:st|nd|rd|th|[gt]b|hr|lb|ft|yr|ep|pt|up|hz)$|^\S+$/;
const POSTCODE_CUE = /\b(?:post ?code|postal|zip|sat ?nav|address)\b/;

/** "Number 12, " or "Rose Cottage, Mill Lane, Thirsk, ". */
const HOUSE_BEFORE = new RegExp(
  String.raw`(?:${LABELLED_HOUSE_NUMBER},? (?:at |in |postcode )?|\b(?:${NAME_WORD}(?: ${NAME_WORD})?,\s)?${NAMED_STREET}(?:,?\s${NAME_WORD}){0,3},?\s)$`,
);
const HOUSE_NUMBER_AFTER = new RegExp(String.raw`,? ${LABELLED_HOUSE_NUMBER}\b`, 'y');

/** Returns the length of the town, state and postcode at `offset`, or 0 if no postcode follows. */
export function measureLocality(text: string, offset: number): number {
  const [locality = '', townName = ''] = matchAtOffset(LOCALITY, text, offset) ?? [];
  return extractWords(townName).every(isNameWord) ? locality.length : 0;
}

/** Finds British and Canadian postcodes, each of which identifies a few houses even without a street. */
export function findPostcodes({ text }: NormalizedText): Span[] {
  return findMatches(STREET_LEVEL_POSTCODE, text).flatMap((match) => {
    const { start, end } = getMatchSpan(match);
    const textBefore = getTextBefore(text, start);
    if (AMBIGUOUS_POSTCODE.test(match[0]) && !POSTCODE_CUE.test(textBefore)) return [];
    const prefix = HOUSE_BEFORE.exec(textBefore)?.[0] ?? '';
    const suffix = matchAtOffset(HOUSE_NUMBER_AFTER, text, end)?.[0] ?? '';
    return [{ start: start - prefix.length, end: end + suffix.length }];
  });
}
