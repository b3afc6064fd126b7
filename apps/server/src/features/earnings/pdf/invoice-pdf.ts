import { APP_NAME } from '@reach/contracts/brand';
import { NO_GST_MESSAGE } from '@reach/contracts/earnings';
import { formatAmount } from '@reach/contracts/money';
import { formatCalendarDate } from '@reach/contracts/report-periods';
import type { InvoiceRow } from '../../../infrastructure/database/schema/invoices';
import { PAGE, PdfCanvas } from '../../../infrastructure/pdf/pdf-canvas';
import { toPrintableName } from '../../../infrastructure/pdf/pdf-fonts';
import {
  drawDetailBlock,
  drawPageFooter,
  drawPageHeader,
  drawTableHeadings,
  drawTableRow,
  TEXT_STYLES,
  type TableColumn,
} from '../../../infrastructure/pdf/pdf-layout';
import { getDocumentTitle, SERVICE_NAMES } from '../document-labels';
import { drawSellerBlock, RIGHT_BLOCK_AREA } from './seller-block';

const DETAILS_PANEL_HEIGHT = 62;
const DETAIL_WIDTH = 148;
const TOTALS_LEFT = RIGHT_BLOCK_AREA.x;

const ITEM_COLUMNS: TableColumn[] = [
  { heading: 'Description', x: PAGE.left },
  { heading: 'Quantity', x: TOTALS_LEFT },
  { heading: 'Amount', x: PAGE.right, align: 'right' },
];

// Each function draws one section from `top` down, and returns the section's bottom.

function drawParties(canvas: PdfCanvas, invoice: InvoiceRow): number {
  const buyerBlock = {
    label: invoice.kind === 'credit' ? 'Credited to' : 'Billed to',
    value: toPrintableName(invoice.buyerName) ?? `${APP_NAME} customer`,
    details: [`Customer number ${invoice.customerNumber}`],
  };
  return Math.max(drawSellerBlock(canvas, 'From', invoice), drawDetailBlock(canvas, buyerBlock, RIGHT_BLOCK_AREA));
}

function listDetails(invoice: InvoiceRow): { label: string; value: string }[] {
  const issueDate = { label: 'Date of issue', value: formatCalendarDate(invoice.issueDate) };
  if (invoice.originalInvoiceNumber === null) {
    return [issueDate, { label: 'Status', value: 'Paid in full' }, { label: 'Payment method', value: 'Card' }];
  }
  return [
    issueDate,
    { label: 'Credit for', value: invoice.originalInvoiceNumber },
    { label: 'Reason', value: `Refunded by ${invoice.creditReason === 'creator_refund' ? 'the creator' : APP_NAME}` },
  ];
}

function drawDetailsPanel(canvas: PdfCanvas, invoice: InvoiceRow, top: number): number {
  canvas.drawPanel({ x: PAGE.left, y: top, width: PAGE.width, height: DETAILS_PANEL_HEIGHT }, 'background');
  listDetails(invoice).forEach((detail, index) => {
    drawDetailBlock(canvas, detail, {
      x: PAGE.left + 18 + index * DETAIL_WIDTH,
      y: top + 24,
      width: DETAIL_WIDTH + 20,
    });
  });
  return top + DETAILS_PANEL_HEIGHT;
}

function drawLineItem(canvas: PdfCanvas, invoice: InvoiceRow, top: number): number {
  const serviceName = SERVICE_NAMES[invoice.requestType];
  const description = invoice.kind === 'credit' ? `Refund: ${serviceName}` : serviceName;
  drawTableHeadings(canvas, ITEM_COLUMNS, top);
  drawTableRow(canvas, ITEM_COLUMNS, {
    cells: [description, '1', formatAmount(invoice.net)],
    style: TEXT_STYLES.bodyStrong,
    y: top + 32,
  });
  canvas.drawText(`Request ${invoice.requestId}`, TEXT_STYLES.caption, { x: PAGE.left, y: top + 47 });
  canvas.drawRule(top + 62);
  return top + 62;
}

function drawTotals(canvas: PdfCanvas, invoice: InvoiceRow, top: number): number {
  const subtotals = [
    { label: 'Net', amount: invoice.net },
    { label: invoice.gstRegistered ? 'GST (10%)' : NO_GST_MESSAGE, amount: invoice.gst },
  ];
  subtotals.forEach(({ label, amount }, index) => {
    const y = top + index * 22;
    canvas.drawText(label, TEXT_STYLES.bodySecondary, { x: TOTALS_LEFT, y });
    canvas.drawText(formatAmount(amount), TEXT_STYLES.body, { x: PAGE.right, y, align: 'right' });
  });

  const y = top + 64;
  canvas.drawRule(top + 37, TOTALS_LEFT);
  canvas.drawText(invoice.kind === 'credit' ? 'Total credit' : 'Total', TEXT_STYLES.name, { x: TOTALS_LEFT, y });
  canvas.drawText(formatAmount(invoice.total), TEXT_STYLES.amount, { x: PAGE.right, y, align: 'right' });
  return y;
}

function getClosingNote({ kind, gstRegistered, gst }: InvoiceRow): string {
  const paymentNote =
    kind === 'credit'
      ? "The full amount was returned to the customer's card."
      : `${APP_NAME} collected this payment for the creator. Nothing is owing.`;
  if (!gstRegistered) return `${paymentNote} The creator was not registered for GST at the time of the sale.`;
  const gstNote = kind === 'credit' ? 'This adjustment note reduces the GST payable by' : 'The total includes GST of';
  return `${paymentNote} ${gstNote} ${formatAmount(gst)}.`;
}

/** Renders an invoice or a credit note. The same row always gives the same bytes. */
export function renderInvoicePdf(invoice: InvoiceRow): Promise<Buffer> {
  const title = getDocumentTitle(invoice);
  const canvas = new PdfCanvas({ title: `${title} ${invoice.number}`, createdAt: invoice.issuedAt });
  drawPageHeader(canvas, title, invoice.number);
  const partiesBottom = drawParties(canvas, invoice);
  const detailsBottom = drawDetailsPanel(canvas, invoice, partiesBottom + 14);
  const lineItemBottom = drawLineItem(canvas, invoice, detailsBottom + 44);
  const totalsBottom = drawTotals(canvas, invoice, lineItemBottom + 28);
  canvas.drawParagraph(getClosingNote(invoice), TEXT_STYLES.bodySecondary, {
    x: PAGE.left,
    y: totalsBottom + 60,
    width: PAGE.width,
  });
  drawPageFooter(
    canvas,
    `Issued by ${APP_NAME} on behalf of the creator. Amounts are in ${invoice.currency}.`,
    invoice.number,
  );
  return canvas.finishDocument();
}
