import { readFileSync } from 'node:fs';
import type { Font } from 'satori';
import type { CSSProperties, JSXElement } from 'satori/jsx';
import { FALLBACK_FONT_PATHS, FONT_PATHS } from '../../../infrastructure/fonts';
import { PDF_FONTS, selectFontName } from '../../../infrastructure/pdf/pdf-fonts';
import { createBox } from './banner-elements';

/** The names are those that `selectFontName` returns. */
export const BANNER_FONTS: Font[] = [
  { name: 'heading', data: readFileSync(FONT_PATHS.heading) },
  { name: 'bodyBold', data: readFileSync(FONT_PATHS.bodyBold) },
  { name: 'fallbackBold', data: readFileSync(FALLBACK_FONT_PATHS.bold) },
];

/** Text stays on one line until that needs less than this fraction of `maxFontSize`. */
const WRAPPED_FONT_SCALE = 0.68;
/** Allows for differences in kerning between the measurement and the renderer. */
const SINGLE_LINE_FILL_RATIO = 0.97;
/** Lines break between words, so wrapped text fills only part of each. */
const WRAPPED_LINE_FILL_RATIO = 0.68;

export interface TextBounds {
  maxWidth: number;
  maxFontSize: number;
  /** The number of lines that long text is sized for. */
  lineCount: number;
}

interface FittedTextOptions extends TextBounds {
  fontName: 'heading' | 'bodyBold';
  style?: CSSProperties;
}

/** Returns `text` at the largest font size at which it fits its bounds. */
export function createFittedText(text: string, options: FittedTextOptions): JSXElement {
  const { fontName, maxWidth, maxFontSize, lineCount, style } = options;
  const fontFamily = selectFontName(fontName, text);
  const font = PDF_FONTS[fontFamily];
  const fullWidthFontSize = (maxWidth * font.unitsPerEm) / font.layout(text).advanceWidth;
  const singleLineFontSize = Math.min(maxFontSize, fullWidthFontSize * SINGLE_LINE_FILL_RATIO);
  const wrappedFontSize = Math.min(
    maxFontSize * WRAPPED_FONT_SCALE,
    fullWidthFontSize * WRAPPED_LINE_FILL_RATIO * lineCount,
  );
  const fontSize = Math.floor(Math.max(singleLineFontSize, wrappedFontSize));
  return createBox({ maxWidth, fontFamily, fontSize, lineHeight: 1.12, wordBreak: 'break-word', ...style }, text);
}
