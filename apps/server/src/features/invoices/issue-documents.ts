import { and, eq, sql } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../infrastructure/database/database';
import { creatorProfiles } from '../../infrastructure/database/schema/creators';
import { invoiceCounters, invoices, type InvoiceKind } from '../../infrastructure/database/schema/invoices';
import type { RequestRow } from '../../infrastructure/database/schema/requests';
import { users } from '../../infrastructure/database/schema/users';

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

async function getTimeZone(transaction: Transaction, creatorId: string): Promise<string> {
  const rows = await transaction
    .select({ timeZone: creatorProfiles.timeZone })
    .from(creatorProfiles)
    .where(eq(creatorProfiles.userId, creatorId));
  return getOnlyRow(rows).timeZone;
}

/** Call in the transaction that records the capture of `request`. */
export async function issueInvoice(transaction: Transaction, request: RequestRow, now: Date): Promise<void> {
  const buyer = getOnlyRow(await transaction.select().from(users).where(eq(users.id, request.seekerId)));
  await transaction.insert(invoices).values({
    creatorId: request.creatorId,
    requestId: request.id,
    kind: 'invoice',
    timeZone: await getTimeZone(transaction, request.creatorId),
    number: await allocateNumber(transaction, request.creatorId, 'invoice'),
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
  const { id: originalInvoiceId, ...invoice } = getOnlyRow(
    await transaction
      .select()
      .from(invoices)
      .where(and(eq(invoices.requestId, request.id), eq(invoices.kind, 'invoice'))),
  );
  await transaction.insert(invoices).values({
    ...invoice,
    kind: 'credit',
    timeZone: await getTimeZone(transaction, request.creatorId),
    number: await allocateNumber(transaction, request.creatorId, 'credit'),
    originalInvoiceId,
    creditReason: request.refundReason,
    issuedAt: now,
  });
}
