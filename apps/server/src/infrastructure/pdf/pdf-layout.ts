import { APP_NAME } from '@reach/contracts/brand';
import { PAGE, type PdfCanvas, type Point, type TextAnchor, type TextStyle } from './pdf-canvas';

export const TEXT_STYLES = {
  title: { font: 'heading', size: 30, color: 'text' },
  amount: { font: 'heading', size: 18, color: 'text' },
  heading: { font: 'heading', size: 14, color: 'text' },
  subtitle: { font: 'bodyBold', size: 12, color: 'accentText' },
  name: { font: 'bodyBold', size: 12, color: 'text' },
  body: { font: 'body', size: 10, color: 'text' },
  bodyStrong: { font: 'bodyBold', size: 10, color: 'text' },
  bodySecondary: { font: 'body', size: 10, color: 'textSecondary' },
  cell: { font: 'body', size: 9, color: 'text' },
  caption: { font: 'body', size: 8.5, color: 'textSecondary' },
  label: { font: 'bodyBold', size: 8.5, color: 'textSecondary' },
} satisfies Record<string, TextStyle>;

export interface TableColumn extends TextAnchor {
  heading: string;
}

interface DetailBlock {
  label: string;
  value: string;
  details?: string[];
}

export function drawPageHeader(canvas: PdfCanvas, title: string, subtitle: string): void {
  canvas.drawLogo({ x: PAGE.left, y: PAGE.top });
  canvas.drawText(APP_NAME, TEXT_STYLES.amount, { x: PAGE.left + 37, y: PAGE.top + 23 });
  canvas.drawText(title, TEXT_STYLES.title, { x: PAGE.right, y: PAGE.top + 26, align: 'right' });
  canvas.drawText(subtitle, TEXT_STYLES.subtitle, { x: PAGE.right, y: PAGE.top + 48, align: 'right' });
}

export function drawPageFooter(canvas: PdfCanvas, leftText: string, rightText: string): void {
  const y = PAGE.bottom + 28;
  canvas.drawText(leftText, TEXT_STYLES.caption, { x: PAGE.left, y });
  canvas.drawText(rightText, TEXT_STYLES.caption, { x: PAGE.right, y, align: 'right' });
}

/** Draws a label above a wrapped value and its detail lines. Returns the baseline of the line after them. */
export function drawDetailBlock(canvas: PdfCanvas, block: DetailBlock, area: Point & { width: number }): number {
  canvas.drawText(block.label, TEXT_STYLES.label, area);
  let y = canvas.drawParagraph(block.value, TEXT_STYLES.name, { ...area, y: area.y + 19 });
  for (const detail of block.details ?? []) y = canvas.drawParagraph(detail, TEXT_STYLES.bodySecondary, { ...area, y });
  return y;
}

export function drawTableRow(
  canvas: PdfCanvas,
  columns: TableColumn[],
  { cells, style, y }: { cells: string[]; style: TextStyle; y: number },
): void {
  const anchoredCells = columns.map(({ x, align }, index) => ({ text: cells[index] ?? '', x, align }));
  canvas.drawTextRow(anchoredCells, style, y);
}

export function drawTableHeadings(canvas: PdfCanvas, columns: TableColumn[], y: number): void {
  drawTableRow(canvas, columns, { cells: columns.map((column) => column.heading), style: TEXT_STYLES.label, y });
  canvas.drawRule(y + 8);
}
