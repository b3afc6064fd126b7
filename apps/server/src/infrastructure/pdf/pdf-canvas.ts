import { buffer } from 'node:stream/consumers';
import { APP_NAME } from '@reach/contracts/brand';
import { LIGHT_PALETTE, type Palette } from '@reach/contracts/palette';
import PDFDocument from 'pdfkit';
import { PDF_FONTS, selectFontName, type BrandFontName } from './pdf-fonts';

/** The printable area of an A4 page, in points. */
export const PAGE = { left: 48, right: 547, width: 499, top: 48, bottom: 776 };

const LINE_HEIGHT_RATIO = 1.45;
const PANEL_RADIUS = 12;

/**
 * PDFKit caches about 5 KB for each distinct word. Drawn in two halves, 50,000 serial numbers add about 1,000 words
 * instead of 250 MB.
 */
const SERIAL_NUMBER_MIDPOINT = /(?<=\d{3})(?=\d{3}$)/;

// The app's mark, in a square of 640 units.
const LOGO_SCALE = 30 / 640;
const LOGO_BUBBLE_PATH = 'M24 346A272 272 0 1 1 296 618H68A44 44 0 0 1 24 574Z';
const LOGO_TRIANGLE_PATH = 'M244 262L386 346L244 430Z';
const LOGO_STAR_PATH = 'M512 14Q526 112 624 126Q526 140 512 238Q498 140 400 126Q498 112 512 14Z';
const LOGO_STAR_COLOR = '#FFC566';

export interface TextStyle {
  font: BrandFontName;
  size: number;
  color: keyof Palette;
}

export interface Point {
  x: number;
  y: number;
}

/** `x` is the left edge of a text or, with `align`, its right edge. */
export interface TextAnchor {
  x: number;
  align?: 'right';
}

/** Draws on A4 pages with the app's fonts and colors. A text's `y` is its baseline. */
export class PdfCanvas {
  private readonly document: PDFKit.PDFDocument;

  constructor(metadata: { title: string; createdAt: Date }) {
    this.document = new PDFDocument({
      size: 'A4',
      margin: 0,
      lang: 'en-AU',
      displayTitle: true,
      info: { Title: metadata.title, Creator: APP_NAME, CreationDate: metadata.createdAt },
    });
    // PDFKit accepts a parsed font, which its type declarations omit.
    for (const [fontName, font] of Object.entries(PDF_FONTS)) this.document.registerFont(fontName, font as never);
  }

  addPage(): void {
    this.document.addPage();
  }

  /** Draws one line. A user's text must pass `toPrintableName` first. */
  drawText(text: string, style: TextStyle, { x, y, align }: TextAnchor & { y: number }): void {
    this.drawTextRow([{ text, x, align }], style, y);
  }

  /** Like `drawText` for each cell, and applies `style` only once. */
  drawTextRow(cells: (TextAnchor & { text: string })[], style: TextStyle, y: number): void {
    this.applyStyle(style, cells.map((cell) => cell.text).join(''));
    for (const { text, x, align } of cells) {
      this.document.x = align === 'right' ? x - this.document.widthOfString(text) : x;
      for (const fragment of text.split(SERIAL_NUMBER_MIDPOINT)) {
        this.document.text(fragment, this.document.x, y, { lineBreak: false, baseline: 'alphabetic' });
      }
    }
  }

  /** Draws `text` wrapped to `width`, and returns the baseline of the line after it. */
  drawParagraph(text: string, style: TextStyle, { x, y, width }: Point & { width: number }): number {
    this.applyStyle(style, text);
    const lineGap = style.size * LINE_HEIGHT_RATIO - this.document.currentLineHeight(true);
    this.document.text(text, x, y, { width, lineGap, baseline: 'alphabetic' });
    return this.document.y;
  }

  drawRule(y: number, left = PAGE.left): void {
    this.document.rect(left, y, PAGE.right - left, 0.75).fill(LIGHT_PALETTE.border);
  }

  drawPanel({ x, y, width, height }: Point & { width: number; height: number }, color: keyof Palette): void {
    this.document.roundedRect(x, y, width, height, PANEL_RADIUS).fill(LIGHT_PALETTE[color]);
  }

  /** Draws the mark, 30 points square, from its top left corner. */
  drawLogo({ x, y }: Point): void {
    const { accent, surface } = LIGHT_PALETTE;
    this.document.save().translate(x, y).scale(LOGO_SCALE).lineJoin('round');
    this.document.path(LOGO_BUBBLE_PATH).fill(accent);
    this.document.path(LOGO_TRIANGLE_PATH).lineWidth(52).fillAndStroke(surface, surface);
    this.document.path(LOGO_STAR_PATH).lineWidth(70).fillAndStroke(surface, surface);
    this.document.path(LOGO_STAR_PATH).lineWidth(16).fillAndStroke(LOGO_STAR_COLOR, LOGO_STAR_COLOR);
    this.document.restore();
  }

  async finishDocument(): Promise<Buffer> {
    this.document.end();
    return buffer(this.document);
  }

  private applyStyle(style: TextStyle, text: string): void {
    this.document.font(selectFontName(style.font, text), style.size).fillColor(LIGHT_PALETTE[style.color]);
  }
}
