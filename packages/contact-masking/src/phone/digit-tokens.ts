import { createAlternation, findMatches, splitWords } from '../text/patterns';
import type { Span } from '../text/span';

/** One or more digits, and how they were written. */
export type DigitToken = Span & { digits: string; notation: 'numeral' | 'lookalike' | 'word' };

/** English spellings, common misspellings and romanized Hindi. The index is the value. */
const SMALL_NUMBER_WORDS = [
  'zero oh nought naught nil zer0 shunya',
  'one ek',
  'two',
  'three',
  'four chaar char',
  'five fiv fife paanch panch',
  'six chhe cheh che',
  'seven sevn saat',
  'eight aath',
  'niner nine nau',
  ...splitWords('ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'),
];
const TENS_WORDS = ['twenty', 'thirty', 'forty fourty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];

const NUMBER_WORD_DIGITS = new Map([
  ...SMALL_NUMBER_WORDS.flatMap((words, value) => splitWords(words).map((word) => [word, `${value}`] as const)),
  ...TENS_WORDS.flatMap((words, index) => splitWords(words).map((word) => [word, `${index + 2}0`] as const)),
  ['hundred', '00'],
  ['thousand', '000'],
]);

/** Ordinary words that stand for a digit only between two other spelled digits. */
const HOMOPHONE_DIGITS = new Map(
  Object.entries({ won: '1', to: '2', too: '2', do: '2', tree: '3', teen: '3', for: '4', fore: '4', ate: '8' }),
);
const LOOKALIKE_DIGITS = new Map(Object.entries({ o: '0', i: '1', l: '1', z: '2', s: '5', b: '8', g: '9' }));
const REPEAT_COUNTS = new Map(Object.entries({ double: 2, dbl: 2, triple: 3, treble: 3 }));

const LONGEST_WORDS_FIRST = [...NUMBER_WORD_DIGITS.keys(), ...REPEAT_COUNTS.keys()].sort(
  (left, right) => right.length - left.length,
);
const NUMBER_WORD = new RegExp(createAlternation(LONGEST_WORDS_FIRST.join(' ')), 'g');
const CONCATENATED_NUMBER_WORDS = new RegExp(`^${NUMBER_WORD.source}{2,15}$`);
const LEXEME = /zer0|\d+|[a-z]+(?:'[a-z]+)?/g;

type Lexeme = Span & { value: string };

/** Splits `text` into numerals and words. "fourninetwo" gives three lexemes. */
function splitLexemes(text: string): Lexeme[] {
  const lexemes: Lexeme[] = [];
  for (const match of findMatches(LEXEME, text)) {
    const values = CONCATENATED_NUMBER_WORDS.test(match[0]) ? (match[0].match(NUMBER_WORD) ?? []) : [match[0]];
    let start = match.index;
    for (const value of values) {
      lexemes.push({ start, end: start + value.length, value });
      start += value.length;
    }
  }
  return lexemes;
}

/** Letters stand for digits when they touch a numeral ("57o"), or when they cannot be a word ("o", "ool"). */
function isLookalike(text: string, { start, end, value }: Lexeme): boolean {
  if (!/^[oilzsbg]{1,5}$/.test(value)) return false;
  return /\d/.test(text.charAt(start - 1) + text.charAt(end)) || /^(?!lol)(?:[ol]+|sss+o?)$/.test(value);
}

function isNumberWord(lexeme: Lexeme | undefined): boolean {
  return lexeme !== undefined && (NUMBER_WORD_DIGITS.has(lexeme.value) || HOMOPHONE_DIGITS.has(lexeme.value));
}

/** Returns the digits of a two-word number such as "fifty seven" or "hundred and six". */
function combineNumberWords(text: string, first: DigitToken, second: DigitToken): string | undefined {
  if (first.notation !== 'word' || second.notation !== 'word' || second.digits.startsWith('0')) return undefined;
  const phrase = first.digits + text.slice(first.end, second.start) + second.digits;
  if (/^[2-9]0[ -]?\d$/.test(phrase)) return first.digits.charAt(0) + second.digits;
  if (/^00(?: and \d\d?| [2-9]0| 1\d)$/.test(phrase)) return second.digits.padStart(2, '0');
  return undefined;
}

function decodeLexeme(text: string, lexeme: Lexeme, isBetweenNumberWords: boolean): DigitToken | undefined {
  const { start, end, value } = lexeme;
  if (/^\d/.test(value)) return { start, end, digits: value, notation: 'numeral' };
  const wordDigits = NUMBER_WORD_DIGITS.get(value) ?? (isBetweenNumberWords ? HOMOPHONE_DIGITS.get(value) : undefined);
  if (wordDigits) return { start, end, digits: wordDigits, notation: 'word' };
  if (!isLookalike(text, lexeme)) return undefined;
  return {
    start,
    end,
    digits: [...value].map((letter) => LOOKALIKE_DIGITS.get(letter)).join(''),
    notation: 'lookalike',
  };
}

/** Returns everything in `text` that can be read as digits, in order. */
export function findDigitTokens(text: string): DigitToken[] {
  const tokens: DigitToken[] = [];
  splitLexemes(text).forEach((lexeme, index, lexemes) => {
    const previousLexeme = lexemes[index - 1];
    const token = decodeLexeme(text, lexeme, isNumberWord(previousLexeme) && isNumberWord(lexemes[index + 1]));
    if (!token) return;

    const repeatCount = previousLexeme && REPEAT_COUNTS.get(previousLexeme.value);
    if (repeatCount) {
      const digits = token.digits.charAt(0).repeat(repeatCount - 1) + token.digits;
      tokens.push({ start: previousLexeme.start, end: token.end, digits, notation: 'word' });
      return;
    }

    const previousToken = tokens.at(-1);
    const combinedDigits = previousToken && combineNumberWords(text, previousToken, token);
    if (combinedDigits) tokens[tokens.length - 1] = { ...previousToken, end: token.end, digits: combinedDigits };
    else tokens.push(token);
  });
  return tokens;
}
