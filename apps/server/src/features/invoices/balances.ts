import { getSignedAmounts, type Amounts, type InvoiceKind } from '@reach/contracts/earnings';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../infrastructure/database/database';
import { creatorBalances } from '../../infrastructure/database/schema/invoices';

export async function addDocumentToBalance(
  transaction: Transaction,
  document: Amounts & { creatorId: string; kind: InvoiceKind },
): Promise<void> {
  const { total } = getSignedAmounts(document);
  await transaction
    .insert(creatorBalances)
    .values({ creatorId: document.creatorId, payableAmount: total })
    .onConflictDoUpdate({
      target: creatorBalances.creatorId,
      set: { payableAmount: sql`${creatorBalances.payableAmount} + ${total}` },
    });
}

/** Subtracts `amount` from the balance. Returns false, and changes nothing, if the balance is lower than `amount`. */
export async function debitBalance(transaction: Transaction, creatorId: string, amount: number): Promise<boolean> {
  const { rowCount } = await transaction
    .update(creatorBalances)
    .set({ payableAmount: sql`${creatorBalances.payableAmount} - ${amount}` })
    .where(and(eq(creatorBalances.creatorId, creatorId), gte(creatorBalances.payableAmount, amount)));
  return rowCount === 1;
}

/** Returns invoices less credits and payouts, which is negative when a refund follows the payout of its sale. */
export async function getPayableAmount(executor: Executor, creatorId: string): Promise<number> {
  const [balance] = await executor.select().from(creatorBalances).where(eq(creatorBalances.creatorId, creatorId));
  return balance?.payableAmount ?? 0;
}
