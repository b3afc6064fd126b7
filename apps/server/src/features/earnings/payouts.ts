import type { Payout } from '@reach/contracts/earnings';
import { ApiError, createFieldError } from '@reach/contracts/errors';
import { formatAmount } from '@reach/contracts/money';
import type { Page, PageQuery } from '@reach/contracts/pagination';
import { and, desc, eq, sql } from 'drizzle-orm';
import { getOnlyRow, type Executor, type Transaction } from '../../infrastructure/database/database';
import { creatorProfiles } from '../../infrastructure/database/schema/creators';
import { payouts, type PayoutRow } from '../../infrastructure/database/schema/payouts';
import { createPage, decodeCursor, instantAndIdCursorSchema } from '../../infrastructure/http/pagination';
import { CREATOR_NOT_FOUND_MESSAGE } from '../creators/public-creator';
import { debitBalance, getPayableAmount } from '../invoices/balances';

async function assertSamePayout(transaction: Transaction, payout: PayoutRow): Promise<void> {
  const recordedPayout = getOnlyRow(await transaction.select().from(payouts).where(eq(payouts.id, payout.id)));
  if (recordedPayout.creatorId !== payout.creatorId || recordedPayout.amount !== payout.amount) {
    throw new ApiError(
      'idempotency_conflict',
      `This form already recorded a payout of ${formatAmount(recordedPayout.amount)}. Reload the page to record another.`,
    );
  }
}

/**
 * Records a payout, or returns `isNew: false` if `payout.id` is already recorded. Throws `validation_failed` if
 * `payout.amount` exceeds what is owed; the error must roll `transaction` back.
 */
export async function recordPayout(transaction: Transaction, payout: PayoutRow): Promise<{ isNew: boolean }> {
  if (!Number.isSafeInteger(payout.amount) || payout.amount <= 0) {
    throw createFieldError('amount', 'Enter an amount above $0');
  }
  if ((await transaction.$count(creatorProfiles, eq(creatorProfiles.userId, payout.creatorId))) === 0) {
    throw new ApiError('not_found', CREATOR_NOT_FOUND_MESSAGE);
  }
  const { rowCount } = await transaction.insert(payouts).values(payout).onConflictDoNothing();
  if (rowCount === 0) {
    await assertSamePayout(transaction, payout);
    return { isNew: false };
  }
  if (!(await debitBalance(transaction, payout.creatorId, payout.amount))) {
    const owedAmount = Math.max(0, await getPayableAmount(transaction, payout.creatorId));
    throw createFieldError('amount', `That is more than the ${formatAmount(owedAmount)} owed to this creator`);
  }
  return { isNew: true };
}

export async function listPayouts(
  executor: Executor,
  creatorId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Payout>> {
  const sortKey = decodeCursor(cursor, instantAndIdCursorSchema);
  const rows = await executor
    .select()
    .from(payouts)
    .where(and(eq(payouts.creatorId, creatorId), sortKey && sql`(${payouts.paidAt}, ${payouts.id}) < ${sortKey}`))
    .orderBy(desc(payouts.paidAt), desc(payouts.id))
    .limit(limit + 1);
  return createPage(rows, {
    limit,
    getSortKey: (row) => [row.paidAt, row.id],
    toItem: ({ id, amount, reference, paidAt }) => ({ id, amount, reference, paidAt: paidAt.toISOString() }),
  });
}
