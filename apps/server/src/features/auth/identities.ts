import { eq } from 'drizzle-orm';
import type { Executor, Transaction } from '../../infrastructure/database/database';
import { identities, sessions } from '../../infrastructure/database/schema/auth';
import { revokeSessions } from './sessions';

export async function findSubject(executor: Executor, email: string): Promise<string | undefined> {
  const [identity] = await executor.select().from(identities).where(eq(identities.email, email));
  return identity?.subject;
}

/** Revokes every session of `subject` and deletes its email address, which can then sign up again. */
export async function deleteIdentity(transaction: Transaction, subject: string): Promise<void> {
  await revokeSessions(transaction, eq(sessions.subject, subject));
  await transaction.delete(identities).where(eq(identities.subject, subject));
}
