import type { Page, PageQuery } from '@reach/contracts/pagination';
import { and, eq, gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { BATCH_SIZE, iterateRowsById } from '../../infrastructure/database/batches';
import type { Executor } from '../../infrastructure/database/database';
import { creatorProfiles } from '../../infrastructure/database/schema/creators';
import { creatorBalances } from '../../infrastructure/database/schema/invoices';
import { users } from '../../infrastructure/database/schema/users';
import { createPage, decodeCursor } from '../../infrastructure/http/pagination';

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
