import type { RequestType } from '@reach/contracts/requests';
import type { InvoiceRow } from '../../infrastructure/database/schema/invoices';

export const SERVICE_NAMES: Record<RequestType, string> = { dm: 'Video reply', call: '15-minute video call' };

/** Only a seller who is registered for GST may call a document a tax invoice. */
export function getDocumentTitle({ kind, gstRegistered }: Pick<InvoiceRow, 'kind' | 'gstRegistered'>): string {
  if (kind === 'credit') return 'Credit note';
  return gstRegistered ? 'Tax invoice' : 'Invoice';
}
