import { getTextBefore } from '../text/context';
import type { NormalizedText } from '../text/normalize-text';
import { matchAtOffset } from '../text/patterns';
import type { Span } from '../text/span';
import { findPhoneCandidates, type PhoneCandidate } from './candidates';
import { getNumberContext } from './number-context';
import { hasConventionalFormat, matchesNumberingPlan } from './numbering-plans';
import { isNumberSeries } from './quantities';
import { findSplitNumbers } from './split-numbers';

const PLUS_PREFIX = /(?:(?<!\d)\(?\+\(?|(?<!\d ?)(?:\+ |\bplus[ -]?))$/;
/** Excludes ranges, which end in a round number or just above 1000: "800-2500", "978-1016". */
const LOCAL_FORMAT = /^(?:[2-9]\d\d-(?!\d\d[05]0|10)\d{4}|[2-9]\d\d[ .]0\d{3}|[3-9]\d{3}[ -](?!\d\d[05]0)\d{4})$/;
const UNAMBIGUOUS_FORMAT = /^(?:(?:04\d\d|1[38]00) \d{3} \d{3}|\d{3}\) ?\d{3}-\d{4})$/;
const EXTENSION = / ?(?:x|ext\.? ?|extension )\d{1,5}\b/y;
const COUNTRY_CODE_BEFORE = /\+\d{1,3}[ .-]?\(?$/;
const MAX_PLUS_PREFIX_LENGTH = 8;

function getPlusPrefix(text: string, { start }: Span): string {
  return PLUS_PREFIX.exec(text.slice(Math.max(0, start - MAX_PLUS_PREFIX_LENGTH), start))?.[0] ?? '';
}

function isSeries({ groupedDigits }: PhoneCandidate): boolean {
  return isNumberSeries(groupedDigits.split(' '));
}

/** "0491 570 006", "(312) 555-0147", "+44 7700 900461". */
function isConventionalNumber(text: string, candidate: PhoneCandidate): boolean {
  if (!hasConventionalFormat(candidate.digits, candidate.groupedDigits)) return false;
  const numberText = text.slice(candidate.start, candidate.end);
  if (UNAMBIGUOUS_FORMAT.test(numberText) || getPlusPrefix(text, candidate).endsWith('+')) return true;
  // In "my new one 312 555 0147", "one" is not the country code.
  if (/^one \d/.test(numberText)) return false;
  const context = getNumberContext(text, candidate);
  if (context === 'phone') return true;
  if (context === 'identifier') return false;
  const hasDistinctiveFormat = /\b0|^1[38]00 /.test(candidate.groupedDigits) || /\d{3}[-.)]/.test(numberText);
  const isArithmetic = /\d ?[+*x] ?[1-9]/.test(numberText);
  return (
    !isSeries(candidate) && (hasDistinctiveFormat || (context === 'unknown' && candidate.isDelimited && !isArithmetic))
  );
}

/** "+33 1 99 00 12 34", "0033 1 99 00 12 34": any country. */
function isInternationalNumber(text: string, candidate: PhoneCandidate): boolean {
  if (!candidate.isDelimited || candidate.digits.length < 10) return false;
  const hasExitCode =
    /^00[1-9]\d/.test(candidate.groupedDigits) && candidate.digits.length >= 12 && !isSeries(candidate);
  if (!hasExitCode && !getPlusPrefix(text, candidate)) return false;
  return (
    !text.slice(candidate.start, candidate.end).includes('+') && getNumberContext(text, candidate) !== 'identifier'
  );
}

/** "04 91 57 00 06", "3 1 2 5 5 5 0 1 4 7": a complete number with unusual grouping. */
function isRegroupedNumber(text: string, candidate: PhoneCandidate): boolean {
  if (!candidate.isDelimited || !matchesNumberingPlan(candidate.digits)) return false;
  const context = getNumberContext(text, candidate);
  if (context !== 'unknown') return context === 'phone';
  // In "back nine 5 4 4 3 6 4 5 3 4", the only number word belongs to the sentence.
  if (candidate.numberWordCount === 1 && /[a-z]/.test(text.charAt(candidate.start)) && candidate.digits[0] !== '0') {
    return false;
  }
  // Values in an ordinary list have no leading zero, and a long list is rarely all single digits.
  const isUnlikeList = /\b0\d|^0|^(?:\d )+\d$/.test(candidate.groupedDigits) || candidate.numberWordCount >= 2;
  return isUnlikeList && !isSeries(candidate);
}

/** "five five five oh one six four": mostly words, whether or not the number is complete. */
function isSpelledNumber(text: string, candidate: PhoneCandidate): boolean {
  if (!candidate.isDelimited || candidate.numberWordCount < 5 || candidate.digits.length < 7) return false;
  const isCounting = /1 2 3 4|5 6 7 8|4 3 2 1/.test(candidate.groupedDigits) && !candidate.digits.startsWith('0');
  const isSentence = / (?:is|a|the|in|with) /.test(text.slice(candidate.start, candidate.end));
  if (isCounting || isSentence || isSeries(candidate)) return false;
  return (
    matchesNumberingPlan(candidate.digits) ||
    (candidate.numberWordCount >= 7 && getNumberContext(text, candidate) === 'unknown')
  );
}

/** "ring 5550 1234", "555-0164": an incomplete number needs a cue, or the format of a local number. */
function isLocalNumber(text: string, candidate: PhoneCandidate): boolean {
  if (!candidate.isDelimited || !/^\d{7,13}$|^13\d{4}$/.test(candidate.digits) || isSeries(candidate)) return false;
  const context = getNumberContext(text, candidate);
  if (context !== 'unknown') return context === 'phone';
  return LOCAL_FORMAT.test(text.slice(candidate.start, candidate.end));
}

/** In order of precedence: of two overlapping candidates, the one that an earlier rule accepts is the number. */
const RULES = [isConventionalNumber, isInternationalNumber, isRegroupedNumber, isSpelledNumber, isLocalNumber];

/** Extends `span` over a plus sign and country code, an extension, and brackets that are closed or opened inside it. */
function includePunctuation(text: string, span: Span): Span {
  const numberText = text.slice(span.start, span.end);
  const hasOpeningBracket = /[([]/.test(text.charAt(span.start - 1)) && /^[^([]*[)\]]/.test(numberText);
  const hasClosingBracket = /[)\]]/.test(text.charAt(span.end)) && /[([][^)\]]*$/.test(numberText);
  const prefix = COUNTRY_CODE_BEFORE.exec(getTextBefore(text, span.start))?.[0] ?? getPlusPrefix(text, span);
  const prefixLength = prefix.length || Number(hasOpeningBracket);
  const suffixLength = matchAtOffset(EXTENSION, text, span.end)?.[0].length ?? Number(hasClosingBracket);
  return { start: span.start - prefixLength, end: span.end + suffixLength };
}

export function findPhoneNumbers({ text }: NormalizedText): Span[] {
  const longestFirst = findPhoneCandidates(text).sort((left, right) => right.digits.length - left.digits.length);
  const matchedOffsets = new Uint8Array(text.length);
  const spans: Span[] = [];
  for (const isPhoneNumber of RULES) {
    for (const candidate of longestFirst) {
      const { start, end } = candidate;
      if (matchedOffsets[start] === 1 || !isPhoneNumber(text, candidate)) continue;
      if (matchedOffsets.subarray(start, end).includes(1)) continue;
      matchedOffsets.fill(1, start, end);
      spans.push(includePunctuation(text, candidate));
    }
  }
  return [...spans, ...findSplitNumbers(text)];
}
