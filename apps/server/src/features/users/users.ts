import { ApiError } from '@reach/contracts/errors';
import type { Role } from '@reach/contracts/users';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../infrastructure/database/database';
import { definePreparedQuery } from '../../infrastructure/database/prepared-query';
import { users } from '../../infrastructure/database/schema/users';

export interface Parties {
  seekerId: string;
  creatorId: string;
}

export const isActiveUser = sql<boolean>`(${users.suspendedAt} is null and ${users.deletedAt} is null)`;

const getLockPartiesQuery = definePreparedQuery((executor) =>
  executor
    .select({ isActive: isActiveUser })
    .from(users)
    .where(inArray(users.id, [sql.placeholder('seekerId'), sql.placeholder('creatorId')]))
    .orderBy(users.role)
    .for('no key update'),
);

/**
 * Locks the Creator's row and then the Seeker's, which serializes checkout with other checkouts, blocks,
 * suspensions and deletions. Take these locks before any request's lock.
 */
export async function lockParties(
  transaction: Transaction,
  { seekerId, creatorId }: Parties,
): Promise<{ areBothActive: boolean }> {
  const rows = await getLockPartiesQuery(transaction).execute({ seekerId, creatorId });
  return { areBothActive: rows.every((row) => row.isActive) };
}

/** Takes the lock of `lockParties` on one user, and returns the row. */
export async function lockUser(transaction: Transaction, userId: string): Promise<typeof users.$inferSelect> {
  const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) throw new ApiError('not_found', "We couldn't find this account");
  return user;
}

/** Returns the new user's id. */
export async function createUser(
  executor: Executor,
  user: { authSubject: string; role: Role; displayName: string; createdAt: Date },
): Promise<string> {
  const [row] = await executor.insert(users).values(user).onConflictDoNothing().returning({ id: users.id });
  if (!row) throw new ApiError('conflict', 'You have already signed up');
  return row.id;
}

export async function updateUser(
  executor: Executor,
  userId: string,
  changes: Partial<Pick<typeof users.$inferSelect, 'displayName' | 'suspendedAt' | 'deletedAt'>>,
): Promise<void> {
  await executor.update(users).set(changes).where(eq(users.id, userId));
}
