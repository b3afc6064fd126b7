import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/database/database';
import { createPlaceholders, definePreparedQuery } from '../../infrastructure/database/prepared-query';
import { ledgerEntries, type LedgerEntryKind } from '../../infrastructure/database/schema/payments';

/** The key derives from the stored attempt, so every replay of a gateway call uses the same one. */
export function getIdempotencyKey(attemptId: string, kind: LedgerEntryKind): string {
  return `${attemptId}:${kind}`;
}

const getInsertEntryQuery = definePreparedQuery((executor) =>
  executor
    .insert(ledgerEntries)
    .values(createPlaceholders(['requestId', 'attemptId', 'kind', 'amount', 'gatewayRef', 'createdAt']))
    .onConflictDoNothing({ target: [ledgerEntries.attemptId, ledgerEntries.kind] }),
);

/** Does nothing if the attempt already has an entry of this kind. */
export async function appendLedgerEntry(
  transaction: Transaction,
  entry: typeof ledgerEntries.$inferInsert,
): Promise<void> {
  await getInsertEntryQuery(transaction).execute(entry);
}

/** Records the void of an attempt's hold. A failed attempt has no hold in the ledger, and gets no entry. */
export async function appendVoidEntry(transaction: Transaction, attemptId: string, now: Date): Promise<void> {
  const [holdEntry] = await transaction
    .select()
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.attemptId, attemptId), eq(ledgerEntries.kind, 'hold')));
  if (holdEntry) await appendLedgerEntry(transaction, { ...holdEntry, kind: 'void', createdAt: now });
}
