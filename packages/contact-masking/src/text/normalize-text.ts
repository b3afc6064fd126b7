import { MASK_TEXT } from './context';
import type { Span } from './span';

/** An ASCII rendering of a message. `text`, `casedText` and `originalOffsets` share their indexes. */
export type NormalizedText = {
  /** Lower case. */
  text: string;
  casedText: string;
  /** The offset of each character in the original text, followed by the original length. */
  originalOffsets: number[];
};

/** Replaces emoji and every other character that has no ASCII equivalent. */
const SYMBOL_PLACEHOLDER = '~';

/** Combining marks (accents, keycaps), variation selectors and zero-width characters. */
const IGNORED_CHARACTERS =
  /[\u0300-\u036f]|[\u20d0-\u20ff]|[\ufe00-\ufe0f]|[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const PRINTABLE_ASCII = /^[ -~]*$/;

/** Digits that Unicode decomposition leaves unchanged: Arabic and Indian scripts, and dingbats. */
const DIGIT_RANGES = [
  ...[0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66].map((firstCodePoint) => ({
    firstCodePoint,
    firstDigit: 0,
  })),
  ...[0x24f5, 0x2776, 0x2780, 0x278a].map((firstCodePoint) => ({ firstCodePoint, firstDigit: 1 })),
];

/** Typographic punctuation, and Cyrillic and Greek homoglyphs, by ASCII equivalent. */
const HOMOGLYPHS = {
  "'": '‘’',
  '"': '“”',
  '-': '‐‑‒–—―−➖',
  '.': '。·•',
  '+': '➕',
  '0': '⓿Øø',
  a: 'аα',
  c: 'с',
  e: 'е',
  i: 'і',
  o: 'оο',
  O: 'ОΟ',
  p: 'р',
};

const ASCII_EQUIVALENTS = createAsciiEquivalents();

function createAsciiEquivalents(): ReadonlyMap<string, string> {
  const equivalents = new Map<string, string>();
  for (const [ascii, homoglyphs] of Object.entries(HOMOGLYPHS)) {
    for (const homoglyph of homoglyphs) equivalents.set(homoglyph, ascii);
  }
  for (const { firstCodePoint, firstDigit } of DIGIT_RANGES) {
    for (let digit = firstDigit; digit <= 9; digit++) {
      equivalents.set(String.fromCodePoint(firstCodePoint + digit - firstDigit), String(digit));
    }
  }
  return equivalents;
}

function convertToAscii(character: string): string {
  if (character <= '\x7f') return character;
  const decomposed = ASCII_EQUIVALENTS.get(character) ?? character.normalize('NFKD').replace(IGNORED_CHARACTERS, '');
  return PRINTABLE_ASCII.test(decomposed) ? decomposed : SYMBOL_PLACEHOLDER;
}

/**
 * Converts `originalText` to ASCII, so that no rule needs to handle Unicode.
 * Each of `maskedSpans`, which must be sorted and non-overlapping, becomes `MASK_TEXT`.
 */
export function normalizeText(originalText: string, maskedSpans: Span[]): NormalizedText {
  const segments: string[] = [];
  const originalOffsets: number[] = [];
  let offset = 0;

  function appendSegment(ascii: string, originalLength: number): void {
    segments.push(ascii);
    for (let index = 0; index < ascii.length; index++) originalOffsets.push(offset);
    offset += originalLength;
  }

  function appendCharacters(end: number): void {
    for (const character of originalText.slice(offset, end)) appendSegment(convertToAscii(character), character.length);
  }

  for (const { start, end } of maskedSpans) {
    appendCharacters(start);
    appendSegment(MASK_TEXT, end - start);
  }
  appendCharacters(originalText.length);
  originalOffsets.push(offset);

  const casedText = segments.join('');
  return { text: casedText.toLowerCase(), casedText, originalOffsets };
}

/** Maps `span` to the original text. The result covers whole code points and their trailing combining marks. */
export function getOriginalSpan({ originalOffsets }: NormalizedText, span: Span): Span {
  let endIndex = span.end;
  while (originalOffsets[endIndex] === originalOffsets[span.end - 1] && endIndex < originalOffsets.length) endIndex++;
  const start = originalOffsets[span.start];
  const end = originalOffsets[endIndex];
  if (start === undefined || end === undefined) {
    throw new RangeError(`Span is outside the normalized text: start=${span.start}, end=${span.end}`);
  }
  return { start, end };
}
