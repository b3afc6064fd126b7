import { ApiError } from '@reach/contracts/errors';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/database/database';
import { users } from '../../infrastructure/database/schema/users';

/** Takes the lock of `lockParties` on one user, and returns the row. */
export async function lockUser(transaction: Transaction, userId: string): Promise<typeof users.$inferSelect> {
  const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) throw new ApiError('not_found', "We couldn't find this account");
  return user;
}
