import type { NormalizedText } from '../text/normalize-text';
import { createAlternation, matchAtOffset } from '../text/patterns';
import { MEASUREMENT_UNIT } from '../text/vocabulary';
import { NAME_WORD } from './name-words';

/** Words that often follow an address and are not a town: dates, instructions, relatives and greetings. */
const NON_TOWN_WORD = createAlternation(`
  (?:mon|tues|wednes|thurs|fri|satur|sun)days? mon tues? wed thurs? fri sat sun christmas xmas easter halloween diwali
  jan(?:uary)? feb(?:ruary)? march apr(?:il)? may june? july? aug(?:ust)? sept?(?:ember)? oct(?:ober)? (?:nov|dec)(?:ember)?
  ask attn bring built call come doors? drop hope knock leave let'?s? look love opens? pop ring say see send size starts? text will
  mum mummy mom dad nan nann?a grand[mp]a bhai bhaiya bro mate sir madam hello hi kia ta regards (?:ha)+ lmf?ao
  ph phone mob mobile cell tel email
`);
/** State and province abbreviations that are not also words. */
const STATE = createAlternation(`
  nsw vic qld sa wa tas nt nz uk ab bc mb nb nl ns qc sk
  ak ar az ca ct dc fl ga ia il ks ky md mi mn mo nc nd ne nh nj nm nv ny ri sc sd tn tx ut va vt wi wv wy
`);
/** English place-name suffixes, and the final vowels of Aboriginal, Maori, Indian and Spanish names. */
const TOWN_SUFFIX = createAlternation(`
  ton town ville field wood ford bury borough burgh? bourne ham dale land port mouth [cs]h?ester pool hurst wick
  pur abad garh ore ong gee ah [aiou]
`);

const TOWN_WORD = String.raw`(?!${NON_TOWN_WORD}\b)${NAME_WORD}`;
const TOWN_NAME = `${TOWN_WORD}(?:,? ${TOWN_WORD}){0,2}`;
const NUMERIC_POSTCODE = String.raw`\d{4,5}\b(?![ .:/-]?\d| ?${MEASUREMENT_UNIT}\b)`;

const TOWN_WITH_STATE_OR_POSTCODE = new RegExp(
  String.raw`[\s,]{1,3}${TOWN_NAME},? (?:${NUMERIC_POSTCODE}|${STATE}\b)`,
  'y',
);
const TOWN_WORDS = new RegExp(String.raw`(?<!\.),? ${TOWN_NAME}`, 'y');
const CAPITALIZED_WORDS = /^(?:,? [A-Z][a-z][\w'-]*)*/;
/** The town must end its phrase, which excludes "pizza" in "14 smith st pizza provided". */
const TOWN_WITH_SUFFIX = new RegExp(
  String.raw`,? (?=[a-z]{5})${TOWN_WORD}(?<=${TOWN_SUFFIX})(?!['-]| ${TOWN_WORD})`,
  'y',
);

/**
 * Returns the length of the town that follows an address ending at `offset`, or 0 if there is none.
 * These forms also occur in prose, so they extend an address but are not evidence for one.
 */
export function measureTown({ text, casedText }: NormalizedText, offset: number): number {
  const measureMatch = (pattern: RegExp): number => matchAtOffset(pattern, text, offset)?.[0].length ?? 0;
  const casedWords = casedText.slice(offset, offset + measureMatch(TOWN_WORDS));
  return Math.max(
    measureMatch(TOWN_WITH_STATE_OR_POSTCODE),
    measureMatch(TOWN_WITH_SUFFIX),
    CAPITALIZED_WORDS.exec(casedWords)?.[0].length ?? 0,
  );
}
