import { getSignedAmounts, NO_GST_MESSAGE, type Amounts, type ReportSummary } from '@reach/contracts/earnings';
import { CURRENCY, formatAmount } from '@reach/contracts/money';
import { formatCalendarDate, formatPeriod, type ReportPeriod } from '@reach/contracts/report-periods';
import { PAGE, PdfCanvas, type TextStyle } from '../../../infrastructure/pdf/pdf-canvas';
import {
  drawDetailBlock,
  drawPageFooter,
  drawPageHeader,
  drawTableHeadings,
  drawTableRow,
  TEXT_STYLES,
  type TableColumn,
} from '../../../infrastructure/pdf/pdf-layout';
import { getDocumentTotals, summarizeTotals } from '../../invoices/document-totals';
import { SERVICE_NAMES } from '../document-labels';
import type { ReportDocument } from '../report-documents';
import { drawSellerBlock, RIGHT_BLOCK_AREA, type Seller } from './seller-block';

export interface ReportContent {
  seller: Seller;
  period: ReportPeriod;
  createdAt: Date;
  /** The date of `createdAt` in the Creator's time zone. */
  creationDate: string;
  documents: ReportDocument[];
}

const TITLE = 'Earnings report';
const DOCUMENT_ROW_HEIGHT = 16;
/** From the baseline of a table's headings to that of its first row. */
const FIRST_ROW_OFFSET = 24;
const CREDIT_CELL_STYLE: TextStyle = { ...TEXT_STYLES.cell, color: 'danger' };

const SUMMARY_COLUMNS: TableColumn[] = [
  { heading: 'Summary', x: PAGE.left },
  { heading: 'Documents', x: 262, align: 'right' },
  { heading: 'Net', x: 357, align: 'right' },
  { heading: 'GST', x: 452, align: 'right' },
  { heading: 'Total', x: PAGE.right, align: 'right' },
];

const DOCUMENT_COLUMNS: TableColumn[] = [
  { heading: 'Date', x: PAGE.left },
  { heading: 'Number', x: 122 },
  { heading: 'Description', x: 200 },
  { heading: 'Net', x: 397, align: 'right' },
  { heading: 'GST', x: 467, align: 'right' },
  { heading: 'Total', x: PAGE.right, align: 'right' },
];

function formatAmounts({ net, gst, total }: Amounts): string[] {
  return [net, gst, total].map(formatAmount);
}

/** Returns the bottom of the table. */
function drawSummaryTable(canvas: PdfCanvas, summary: ReportSummary, top: number): number {
  const { sales, credits } = summary;
  const creditAmounts = getSignedAmounts({ ...credits, kind: 'credit' });
  const salesCells = ['Sales', sales.count.toLocaleString('en-AU'), ...formatAmounts(sales)];
  const creditCells = ['Credits', credits.count.toLocaleString('en-AU'), ...formatAmounts(creditAmounts)];
  const totalCells = ['Sales less credits', '', ...formatAmounts(summary)];
  drawTableHeadings(canvas, SUMMARY_COLUMNS, top);
  drawTableRow(canvas, SUMMARY_COLUMNS, { cells: salesCells, style: TEXT_STYLES.body, y: top + 28 });
  drawTableRow(canvas, SUMMARY_COLUMNS, { cells: creditCells, style: TEXT_STYLES.body, y: top + 50 });
  canvas.drawRule(top + 62);
  drawTableRow(canvas, SUMMARY_COLUMNS, { cells: totalCells, style: TEXT_STYLES.bodyStrong, y: top + 82 });
  return top + 82;
}

function listKeyFigures({ total, activityStatement }: ReportSummary): { label: string; amount: number }[] {
  const totalFigure = { label: 'Total earned', amount: total };
  if (!activityStatement) return [totalFigure, { label: NO_GST_MESSAGE, amount: 0 }];
  return [
    totalFigure,
    { label: 'BAS G1: Total sales', amount: activityStatement.totalSales },
    { label: 'BAS 1A: GST on sales', amount: activityStatement.gstOnSales },
  ];
}

/** Returns the bottom of the panels. */
function drawKeyFigures(canvas: PdfCanvas, summary: ReportSummary, top: number): number {
  const figures = listKeyFigures(summary);
  const gap = 8;
  const height = 64;
  const width = (PAGE.width + gap) / figures.length - gap;
  figures.forEach(({ label, amount }, index) => {
    const x = PAGE.left + index * (width + gap);
    canvas.drawPanel({ x, y: top, width, height }, index === 0 ? 'accentTint' : 'background');
    canvas.drawText(label, TEXT_STYLES.label, { x: x + 14, y: top + 23 });
    canvas.drawText(formatAmount(amount), TEXT_STYLES.amount, { x: x + 14, y: top + 47 });
  });
  return top + height;
}

/** Draws everything above the first page's table of documents, and returns the table's top. */
function drawOverview(canvas: PdfCanvas, { seller, period, creationDate, documents }: ReportContent): number {
  // The summary is computed from the listed documents, so the two agree even if another was issued meanwhile.
  const summary = summarizeTotals(documents.map(getDocumentTotals));
  drawPageHeader(canvas, TITLE, formatPeriod(period));
  const sellerBottom = drawSellerBlock(canvas, 'Creator', seller);
  drawDetailBlock(canvas, { label: 'Prepared on', value: formatCalendarDate(creationDate) }, RIGHT_BLOCK_AREA);
  const figuresBottom = drawKeyFigures(canvas, summary, sellerBottom + 10);
  const summaryBottom = drawSummaryTable(canvas, summary, figuresBottom + 36);
  canvas.drawText('Invoices and credit notes', TEXT_STYLES.heading, { x: PAGE.left, y: summaryBottom + 48 });
  return summaryBottom + 74;
}

function drawDocumentRow(canvas: PdfCanvas, document: ReportDocument, y: number): void {
  const style = document.kind === 'credit' ? CREDIT_CELL_STYLE : TEXT_STYLES.cell;
  const cells = [
    formatCalendarDate(document.issueDate),
    document.number,
    document.kind === 'credit' ? `Credit for ${document.originalInvoiceNumber}` : SERVICE_NAMES[document.requestType],
    ...formatAmounts(getSignedAmounts(document)),
  ];
  drawTableRow(canvas, DOCUMENT_COLUMNS, { cells, style, y });
}

function drawDocumentTable(canvas: PdfCanvas, documents: ReportDocument[], top: number): void {
  if (documents.length === 0) {
    canvas.drawText('None were issued in this period.', TEXT_STYLES.bodySecondary, { x: PAGE.left, y: top });
    return;
  }
  drawTableHeadings(canvas, DOCUMENT_COLUMNS, top);
  documents.forEach((document, index) => {
    drawDocumentRow(canvas, document, top + FIRST_ROW_OFFSET + index * DOCUMENT_ROW_HEIGHT);
  });
}

function getRowCapacity(tableTop: number): number {
  return Math.floor((PAGE.bottom - tableTop - FIRST_ROW_OFFSET) / DOCUMENT_ROW_HEIGHT) + 1;
}

function splitIntoPages(documents: ReportDocument[], firstTableTop: number): ReportDocument[][] {
  const firstPageCapacity = getRowCapacity(firstTableTop);
  const pageCapacity = getRowCapacity(PAGE.top);
  const pages = [documents.slice(0, firstPageCapacity)];
  for (let startIndex = firstPageCapacity; startIndex < documents.length; startIndex += pageCapacity) {
    pages.push(documents.slice(startIndex, startIndex + pageCapacity));
  }
  return pages;
}

export function renderReportPdf(content: ReportContent): Promise<Buffer> {
  const title = `${TITLE}, ${formatPeriod(content.period)}`;
  const canvas = new PdfCanvas({ title, createdAt: content.createdAt });
  const firstTableTop = drawOverview(canvas, content);
  const pages = splitIntoPages(content.documents, firstTableTop);
  pages.forEach((documents, pageIndex) => {
    if (pageIndex > 0) canvas.addPage();
    drawDocumentTable(canvas, documents, pageIndex === 0 ? firstTableTop : PAGE.top);
    drawPageFooter(canvas, `${title}. Amounts are in ${CURRENCY}.`, `Page ${pageIndex + 1} of ${pages.length}`);
  });
  return canvas.finishDocument();
}
