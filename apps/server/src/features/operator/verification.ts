import { ApiError } from '@reach/contracts/errors';
import type { Page, PageQuery } from '@reach/contracts/pagination';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../infrastructure/database/database';
import { creatorProfiles } from '../../infrastructure/database/schema/creators';
import { createPage, decodeCursor, instantAndIdCursorSchema } from '../../infrastructure/http/pagination';
import { setCreatorProfileColumns } from '../creators/creator-profiles';
import { selectUserSummary, type UserSummary } from './user-summary';

export interface VerificationRequest {
  creator: UserSummary;
  handle: string;
  publicAccountUrl: string;
  requestedAt: Date;
}

const { userId, verificationRequestedAt } = creatorProfiles;

export async function countVerificationRequests(executor: Executor): Promise<number> {
  return executor.$count(creatorProfiles, isNotNull(verificationRequestedAt));
}

/** Lists the undecided requests, oldest first. */
export async function listVerificationRequests(
  executor: Executor,
  { cursor, limit }: PageQuery,
): Promise<Page<VerificationRequest>> {
  const sortKey = decodeCursor(cursor, instantAndIdCursorSchema);
  const rows = await executor
    .select({
      creator: selectUserSummary(userId),
      handle: creatorProfiles.handle,
      publicAccountUrl: sql<string>`${creatorProfiles.verificationUrl}`,
      requestedAt: sql`${verificationRequestedAt}`.mapWith(verificationRequestedAt),
    })
    .from(creatorProfiles)
    .where(
      and(isNotNull(verificationRequestedAt), sortKey && sql`(${verificationRequestedAt}, ${userId}) > ${sortKey}`),
    )
    .orderBy(verificationRequestedAt, userId)
    .limit(limit + 1);
  return createPage(rows, { limit, getSortKey: (row) => [row.requestedAt, row.creator.id], toItem: (row) => row });
}

/**
 * Decides the request that was made at `requestedAt`. Throws `conflict` if the Creator has since changed their name,
 * handle or link, because the Operator has not checked the new one.
 */
export async function decideVerification(
  transaction: Transaction,
  { creatorId, requestedAt, isGranted }: { creatorId: string; requestedAt: Date; isGranted: boolean },
  now: Date,
): Promise<void> {
  const [profile] = await transaction
    .select()
    .from(creatorProfiles)
    .where(and(eq(userId, creatorId), eq(verificationRequestedAt, requestedAt)))
    .for('no key update');
  if (!profile) throw new ApiError('conflict', 'This request has changed or was already decided');

  await setCreatorProfileColumns(transaction, creatorId, {
    verificationRequestedAt: null,
    verificationUrl: isGranted ? profile.verificationUrl : null,
    verifiedAt: isGranted ? now : null,
  });
}
