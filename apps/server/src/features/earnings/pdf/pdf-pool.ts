import type { InvoiceRow } from '../../../infrastructure/database/schema/invoices';
import { createWorkerPool } from '../../../infrastructure/worker-pool';
import type { ReportContent } from './report-pdf';

export const PDF_CONTENT_TYPE = 'application/pdf';

// Separate pools, so that an invoice never waits behind a long report.
const runInvoiceWorker = createWorkerPool<InvoiceRow, Uint8Array>('render-invoice', import.meta.url);
// A page's drawing commands live until the page ends. In a small young generation, they are copied many times.
const runReportWorker = createWorkerPool<ReportContent, Uint8Array>('render-report', import.meta.url, {
  youngGenerationMb: 48,
});

export async function renderInvoiceInWorker(invoice: InvoiceRow): Promise<Buffer> {
  return Buffer.from(await runInvoiceWorker(invoice));
}

export async function renderReportInWorker(content: ReportContent): Promise<Buffer> {
  return Buffer.from(await runReportWorker(content));
}
