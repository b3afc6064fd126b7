import { createAlternation } from '../text/patterns';
import type { Span } from '../text/span';
import { findDigitTokens, type DigitToken } from './digit-tokens';
import { hasConventionalFormat } from './numbering-plans';
import { eraseQuantities } from './quantities';

/** Consecutive digit tokens with as many digits as a phone number. */
export type PhoneCandidate = Span & {
  digits: string;
  /** The digits with one space for each separator, such as "0491 570 006". */
  groupedDigits: string;
  numberWordCount: number;
  /** False if a separator inside the candidate also joins it to further digits, as in a slice of a list. */
  isDelimited: boolean;
};

const MIN_DIGIT_COUNT = 6;
const MAX_DIGIT_COUNT = 16;

const SEPARATOR_WORD = createAlternation(`
  dash hyphen minus dot point space slash comma underscore star gap break x
  and then(?:.a)? followed by after that next last rest ends? ending with in the is its number middle second half bit part digits finally
`);
const SEPARATOR = new RegExp(
  String.raw`^[^a-z$=%]{0,7}$|^=$|^[^a-z]{0,3}(?:${SEPARATOR_WORD}(?![a-z])[^a-z$]{0,3}){1,5}$`,
);

/** `separator` joins the token to the previous one. It is undefined where other text lies between them. */
type LinkedToken = { token: DigitToken; separator: string | undefined };

function linkTokens(text: string, tokens: DigitToken[]): LinkedToken[] {
  return tokens.map((token, index) => {
    const gap = text.slice(tokens[index - 1]?.end, token.start);
    return { token, separator: index > 0 && SEPARATOR.test(gap) ? gap : undefined };
  });
}

/** Returns the candidates that start at the first of `linkedTokens`. */
function listPrefixCandidates(linkedTokens: LinkedToken[], first: LinkedToken): PhoneCandidate[] {
  const candidates: PhoneCandidate[] = [];
  const innerSeparators: (string | undefined)[] = [];
  let digits = '';
  let groupedDigits = '';
  let lastGroupLength = 0;
  let numberWordCount = 0;
  for (const { token, separator } of linkedTokens) {
    if (token !== first.token) {
      const startsInsideGroup = separator === '' && first.separator === '';
      if (separator === undefined || startsInsideGroup) break;
      innerSeparators.push(separator);
      if (separator !== '') groupedDigits += ' ';
    }
    digits += token.digits;
    groupedDigits += token.digits;
    lastGroupLength = (separator === '' ? lastGroupLength : 0) + token.digits.length;
    if (token.notation === 'word') numberWordCount++;
    if (digits.length > MAX_DIGIT_COUNT) break;
    if (digits.length < MIN_DIGIT_COUNT) continue;

    const nextSeparator = linkedTokens[innerSeparators.length + 1]?.separator;
    const isDelimited = !innerSeparators.includes(first.separator) && !innerSeparators.includes(nextSeparator);
    // Within a list, a phone number must have a conventional format and a final group of three or more digits.
    if (!isDelimited && (lastGroupLength < 3 || !hasConventionalFormat(digits, groupedDigits))) continue;
    candidates.push({ start: first.token.start, end: token.end, digits, groupedDigits, numberWordCount, isDelimited });
  }
  return candidates;
}

/** Returns every candidate in `text`. Candidates overlap. */
export function findPhoneCandidates(text: string): PhoneCandidate[] {
  const textWithoutQuantities = eraseQuantities(text);
  const linkedTokens = linkTokens(textWithoutQuantities, findDigitTokens(textWithoutQuantities));
  return linkedTokens.flatMap((first, index) =>
    listPrefixCandidates(linkedTokens.slice(index, index + MAX_DIGIT_COUNT + 1), first),
  );
}
