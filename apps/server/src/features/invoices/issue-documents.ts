import type { InvoiceKind } from '@reach/contracts/earnings';
import { and, eq, sql } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../infrastructure/database/database';
import { creatorProfiles } from '../../infrastructure/database/schema/creators';
import { invoiceCounters, invoices } from '../../infrastructure/database/schema/invoices';
import type { RequestRow } from '../../infrastructure/database/schema/requests';
import { users } from '../../infrastructure/database/schema/users';
import { addDocumentToBalance } from './balances';
import { getLocalDate } from './local-date';
import { addDocumentToMonthlyTotals } from './monthly-totals';

type DocumentContent = Omit<typeof invoices.$inferInsert, 'number' | 'issueDate' | 'sellerHandle'>;

const NUMBER_PREFIXES: Record<InvoiceKind, string> = { invoice: 'INV', credit: 'CN' };

async function allocateNumber(transaction: Transaction, creatorId: string, kind: InvoiceKind): Promise<string> {
  const { lastNumber } = getOnlyRow(
    await transaction
      .insert(invoiceCounters)
      .values({ creatorId, kind, lastNumber: 1 })
      .onConflictDoUpdate({
        target: [invoiceCounters.creatorId, invoiceCounters.kind],
        set: { lastNumber: sql`${invoiceCounters.lastNumber} + 1` },
      })
      .returning(),
  );
  return `${NUMBER_PREFIXES[kind]}-${String(lastNumber).padStart(6, '0')}`;
}

async function issueDocument(transaction: Transaction, content: DocumentContent): Promise<void> {
  const { timeZone, handle } = getOnlyRow(
    await transaction
      .select({ timeZone: creatorProfiles.timeZone, handle: creatorProfiles.handle })
      .from(creatorProfiles)
      .where(eq(creatorProfiles.userId, content.creatorId)),
  );
  const document = {
    ...content,
    number: await allocateNumber(transaction, content.creatorId, content.kind),
    issueDate: getLocalDate(content.issuedAt, timeZone),
    sellerHandle: handle,
  };
  await transaction.insert(invoices).values(document);
  await addDocumentToMonthlyTotals(transaction, document);
  await addDocumentToBalance(transaction, document);
}

/** Call in the transaction that records the capture of `request`. */
export async function issueInvoice(transaction: Transaction, request: RequestRow, now: Date): Promise<void> {
  const buyer = getOnlyRow(await transaction.select().from(users).where(eq(users.id, request.seekerId)));
  await issueDocument(transaction, {
    creatorId: request.creatorId,
    requestId: request.id,
    kind: 'invoice',
    requestType: request.type,
    net: request.fee - request.gstAmount,
    gst: request.gstAmount,
    total: request.fee,
    currency: request.currency,
    gstRegistered: request.gstRegistered,
    gstNumber: request.gstNumber,
    sellerName: request.sellerName,
    buyerName: buyer.displayName,
    customerNumber: buyer.customerNumber,
    issuedAt: now,
  });
}

/** Call in the transaction that records the refund of `request`. The credit note mirrors its invoice. */
export async function issueCreditNote(transaction: Transaction, request: RequestRow, now: Date): Promise<void> {
  const {
    id: originalInvoiceId,
    sequence: _sequence,
    ...invoice
  } = getOnlyRow(
    await transaction
      .select()
      .from(invoices)
      .where(and(eq(invoices.requestId, request.id), eq(invoices.kind, 'invoice'))),
  );
  await issueDocument(transaction, {
    ...invoice,
    kind: 'credit',
    originalInvoiceId,
    originalInvoiceNumber: invoice.number,
    creditReason: request.refundReason,
    issuedAt: now,
  });
}
