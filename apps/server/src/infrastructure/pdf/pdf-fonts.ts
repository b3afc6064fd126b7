import { readFileSync } from 'node:fs';
import { create as parseFont, type Font } from 'fontkit';
import { FALLBACK_FONT_PATHS, FONT_PATHS } from '../fonts';

function openFont(path: string): Font {
  return parseFont(readFileSync(path)) as Font;
}

export const PDF_FONTS = {
  heading: openFont(FONT_PATHS.heading),
  body: openFont(FONT_PATHS.body),
  bodyBold: openFont(FONT_PATHS.bodyBold),
  fallback: openFont(FALLBACK_FONT_PATHS.regular),
  fallbackBold: openFont(FALLBACK_FONT_PATHS.bold),
};
type FontName = keyof typeof PDF_FONTS;

const FALLBACK_FONT_NAMES = {
  heading: 'fallbackBold',
  body: 'fallback',
  bodyBold: 'fallbackBold',
} as const;
export type BrandFontName = keyof typeof FALLBACK_FONT_NAMES;

const PRINTABLE_ASCII_TEXT = /^[ -~]*$/;

function hasCharacter(fontName: FontName, character: string): boolean {
  return PDF_FONTS[fontName].hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}

/** Returns `fontName` if that font has every character of `text`, or else the name of its Noto Sans fallback. */
export function selectFontName(fontName: BrandFontName, text: string): FontName {
  // Every font has these characters, and a look-up for each would take a tenth of a long report's time.
  if (PRINTABLE_ASCII_TEXT.test(text)) return fontName;
  const hasEveryCharacter = Array.from(text).every((character) => hasCharacter(fontName, character));
  return hasEveryCharacter ? fontName : FALLBACK_FONT_NAMES[fontName];
}

const SUPPORTED_SCRIPT = /[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\p{Script=Common}\p{Script=Inherited}]/u;
const INVISIBLE_CHARACTER = /[\p{Control}\p{Default_Ignorable_Code_Point}]/u;

function toPrintableCharacter(character: string): string {
  if (INVISIBLE_CHARACTER.test(character)) return '';
  if (SUPPORTED_SCRIPT.test(character) && hasCharacter('fallback', character)) return character;
  return /\p{Letter}/u.test(character) ? '…' : '';
}

/**
 * Returns a user's `name` on one line and without any character that the fonts lack. Emoji are dropped, and an
 * ellipsis marks omitted letters. Returns null if no letter or digit remains.
 */
export function toPrintableName(name: string): string | null {
  const printableName = Array.from(name.normalize('NFKC').replace(/\s+/g, ' '), toPrintableCharacter)
    .join('')
    .replace(/…( *…)+/g, '…')
    .replace(/ +/g, ' ')
    .trim();
  return /[\p{Letter}\p{Number}]/u.test(printableName) ? printableName : null;
}
