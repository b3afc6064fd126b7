import { createAlternation, splitWords } from '../text/patterns';

const LETTER_VARIANTS = new Map(Object.entries({ a: '[a4@*]', e: '[e3]', i: '[i1l!*]', l: '[l1i]', o: '[o0*]' }));

/** Returns a pattern for each word that also matches "g mail", "g-m-a-i-l" and "gma1l". */
function createObfuscatedAlternation(wordList: string): string {
  const patterns = splitWords(wordList).map((word) =>
    [...word].map((letter) => LETTER_VARIANTS.get(letter) ?? letter).join('[ .-]?'),
  );
  return `(?:${patterns.join('|')})`;
}

function createBracketedPattern(pattern: string): string {
  return String.raw` {0,2}[-_*([{<|/"'~:]{1,2} ?(?:${pattern}) ?[-_*)\]}>|/"'~:]{1,2} {0,2}`;
}

/** Names that mean a mailbox even without a top-level domain. */
export const MAIL_PROVIDER = `(?:${createObfuscatedAlternation(
  'gmail geemail jeemail gmial gmai googlemail hotmail yahoo ymail outlook icloud protonmail rediffmail',
)}|${createAlternation('proton rediff bigpond optusnet iinet xtra btinternet fastmail zoho aol gmx tutanota sbcglobal')})`;

/** Top-level domains that are not also English words, so that they are recognizable after a loose separator. */
const COMMON_TLD = `(?:${createObfuscatedAlternation('com net org edu gov co au nz uk')}|ca|io|ac|biz)`;
export const KNOWN_TLD = `(?:${COMMON_TLD}|${createAlternation(`
  in us me ai tv fm gg de ie info app dev xyz kiwi club studio events email online shop store agency media music
  live art design photo photography fit fitness tech school team band social example test
`)})`;

export const WRITTEN_DOT = String.raw`(?:${createBracketedPattern(String.raw`d[o0]t|\.`)}|\s{1,3}(?:d ?[o0] ?t|fullstop)\s{1,3})`;

/** The end of a domain: ".com.au", " dot com", ",com" or " com". */
export const LOOSE_TLDS = String.raw`(?:(?:${WRITTEN_DOT}| ?\.| \. |dot)${KNOWN_TLD}|${WRITTEN_DOT}[a-z]{2}|(?: ?[.,~]{1,3} ?| dot| (?:period|point|full stop) | {1,3}|_)${COMMON_TLD}){1,5}(?![a-z\d])`;

export const PLAIN_AT = String.raw`\s{1,3}(?:at|a t)\s{1,3}`;

/** Spellings of "@" that do not occur in prose. */
export const EXPLICIT_AT = String.raw`(?:${createBracketedPattern('at|@')}| ?[([{]a[)\]}] ?|\s{0,3}@{1,2}\s{0,3}| at[ -]?(?:(?:the|d)[ -]?rate(?: of)?|sign|symbol) |\.at\.)`;

export const EMAIL_CUE = String.raw`\b(?:e-?mails?|e mail|g?mail|inbox|addy|contact|reach|write|send|shoot|flick|hmu|hit me up|msg|message|cc|paypal)\b`;
