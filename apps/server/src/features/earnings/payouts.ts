import type { Payout } from '@reach/contracts/earnings';
import { ApiError, createFieldError } from '@reach/contracts/errors';
import { formatAmount } from '@reach/contracts/money';
import type { Page, PageQuery } from '@reach/contracts/pagination';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { BATCH_SIZE, iterateRowsById } from '../../infrastructure/database/batches';
import { getOnlyRow, type Executor, type Transaction } from '../../infrastructure/database/database';
import { creatorProfiles } from '../../infrastructure/database/schema/creators';
import { creatorBalances } from '../../infrastructure/database/schema/invoices';
import { payouts, type PayoutRow } from '../../infrastructure/database/schema/payouts';
import { users } from '../../infrastructure/database/schema/users';
import { createPage, decodeCursor, instantAndIdCursorSchema } from '../../infrastructure/http/pagination';
import { CREATOR_NOT_FOUND_MESSAGE } from '../creators/public-creator';
import { debitBalance, getPayableAmount } from '../invoices/balances';

export interface PayableCreator {
  id: string;
  handle: string;
  displayName: string;
  suspendedAt: Date | null;
  deletedAt: Date | null;
  /** The encrypted payout details. */
  payoutRef: string | null;
  payableAmount: number;
}

function selectPayableCreators(
  executor: Executor,
  afterId: string | undefined,
  limit: number,
): Promise<PayableCreator[]> {
  return executor
    .select({
      id: creatorBalances.creatorId,
      handle: creatorProfiles.handle,
      displayName: users.displayName,
      suspendedAt: users.suspendedAt,
      deletedAt: users.deletedAt,
      payoutRef: creatorProfiles.payoutRef,
      payableAmount: creatorBalances.payableAmount,
    })
    .from(creatorBalances)
    .innerJoin(users, eq(users.id, creatorBalances.creatorId))
    .innerJoin(creatorProfiles, eq(creatorProfiles.userId, creatorBalances.creatorId))
    .where(and(sql`${creatorBalances.payableAmount} > 0`, afterId ? gt(creatorBalances.creatorId, afterId) : undefined))
    .orderBy(creatorBalances.creatorId)
    .limit(limit);
}

/** Lists the Creators who are owed money, including suspended and deleted ones. */
export async function listPayableCreators(
  executor: Executor,
  { cursor, limit }: PageQuery,
): Promise<Page<PayableCreator>> {
  const [afterId] = decodeCursor(cursor, z.tuple([z.uuid()])) ?? [];
  const rows = await selectPayableCreators(executor, afterId, limit + 1);
  return createPage(rows, { limit, getSortKey: (row) => [row.id], toItem: (row) => row });
}

/** Yields every row of `listPayableCreators` in constant memory. */
export function iteratePayableCreators(executor: Executor): AsyncGenerator<PayableCreator> {
  return iterateRowsById((afterId) => selectPayableCreators(executor, afterId, BATCH_SIZE));
}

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
