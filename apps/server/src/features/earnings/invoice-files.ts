import { MINUTE_MS } from '@reach/contracts/durations';
import type { SignedUrl } from '@reach/contracts/endpoint';
import { ApiError } from '@reach/contracts/errors';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { getOnlyRow } from '../../infrastructure/database/database';
import { invoices } from '../../infrastructure/database/schema/invoices';
import { createSignedUrl } from '../../infrastructure/http/signed-url';
import { renderInvoiceInWorker } from './pdf/pdf-pool';

const PDF_URL_LIFETIME_MS = 5 * MINUTE_MS;

export function getInvoicePdfPath(invoiceId: string): string {
  return `/media/invoices/${invoiceId}/pdf`;
}

export async function createInvoicePdfUrl(
  context: ServerContext,
  { invoiceId, creatorId, baseUrl }: { invoiceId: string; creatorId: string; baseUrl: string },
): Promise<SignedUrl & { number: string }> {
  const [invoice] = await context.database
    .select({ id: invoices.id, number: invoices.number })
    .from(invoices)
    .where(and(eq(invoices.id, invoiceId), eq(invoices.creatorId, creatorId)));
  if (!invoice) throw new ApiError('not_found', "We couldn't find this document");
  const path = getInvoicePdfPath(invoice.id);
  return { ...createSignedUrl(context, { baseUrl, path, lifetimeMs: PDF_URL_LIFETIME_MS }), number: invoice.number };
}

/** Renders and stores the PDF unless it is stored. The object is a cache: the immutable row determines its bytes. */
export async function ensureInvoicePdf(
  context: ServerContext,
  invoiceId: string,
): Promise<{ key: string; fileName: string }> {
  const invoice = getOnlyRow(await context.database.select().from(invoices).where(eq(invoices.id, invoiceId)));
  const key = `invoices/${invoice.id}.pdf`;
  if (!(await context.mediaStore.hasObject(key))) {
    await context.mediaStore.writeObject(key, await renderInvoiceInWorker(invoice));
  }
  return { key, fileName: `${invoice.number}.pdf` };
}
