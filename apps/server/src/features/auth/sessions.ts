import { addDuration, DAY_MS } from '@reach/contracts/durations';
import { ApiError } from '@reach/contracts/errors';
import type { User } from '@reach/contracts/users';
import { and, eq, isNull, lte, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { getOnlyRow, runTransaction, type Executor } from '../../infrastructure/database/database';
import { aliasFields, withDriverRows } from '../../infrastructure/database/driver-rows';
import { definePreparedQuery } from '../../infrastructure/database/prepared-query';
import { Topic } from '../../infrastructure/database/pubsub';
import { identities, sessions } from '../../infrastructure/database/schema/auth';
import { users } from '../../infrastructure/database/schema/users';
import type { Session } from '../../infrastructure/http/add-route';
import { createTokenVerifier, signSessionToken, TOKEN_LIFETIME_MS } from './session-tokens';

const TOKEN_RENEWAL_AGE_MS = DAY_MS;

export const sessionRevokedTopic = new Topic<{ sessionId: string }>('session-revoked');

const userColumns = { id: users.id, role: users.role, displayName: users.displayName };

const getSessionQuery = definePreparedQuery((executor) => {
  const query = executor
    .select(aliasFields({ email: identities.email, ...userColumns }))
    .from(sessions)
    .innerJoin(identities, eq(identities.subject, sessions.subject))
    .leftJoin(users, eq(users.authSubject, sessions.subject))
    .where(and(eq(sessions.id, sql.placeholder('sessionId')), isNull(users.suspendedAt)));
  return withDriverRows(executor, query);
});

/** Signs in `email`, which the caller has verified. */
export async function createSession(
  context: ServerContext,
  email: string,
): Promise<{ token: string; user: User | null }> {
  const now = context.clock.getNow();
  return runTransaction(context.database, async (transaction) => {
    const { subject } = getOnlyRow(
      await transaction
        .insert(identities)
        .values({ email })
        .onConflictDoUpdate({ target: identities.email, set: { email } })
        .returning(),
    );
    const [account] = await transaction
      .select({ user: userColumns, suspendedAt: users.suspendedAt })
      .from(users)
      .where(eq(users.authSubject, subject));
    if (account?.suspendedAt) {
      throw new ApiError(
        'account_suspended',
        'This account is suspended. Contact support if you think this is a mistake.',
      );
    }
    const session = getOnlyRow(await transaction.insert(sessions).values({ subject, renewedAt: now }).returning());
    return {
      token: signSessionToken(context.keys.sessionToken, { sessionId: session.id, subject, issuedAt: now }),
      user: account ? { ...account.user, email } : null,
    };
  });
}

/** Returns a function that gives the session of `token`, or undefined when it is invalid, expired or revoked. */
export function createSessionFinder(context: ServerContext): (token: string) => Promise<Session | undefined> {
  const verifyToken = createTokenVerifier(context.keys.sessionToken);
  return async (token) => {
    const claims = verifyToken(token, context.clock.getNow());
    if (!claims) return undefined;
    const [row] = await getSessionQuery(context.database).execute({ sessionId: claims.sessionId });
    if (!row) return undefined;
    const { email, id, role, displayName } = row;
    const user = id === null || role === null || displayName === null ? null : { id, role, displayName, email };
    return { id: claims.sessionId, subject: claims.subject, tokenIssuedAt: claims.issuedAt, email, user };
  };
}

export function isTokenRenewalDue(session: Session, now: Date): boolean {
  return now >= addDuration(session.tokenIssuedAt, TOKEN_RENEWAL_AGE_MS);
}

export async function renewSessionToken(context: ServerContext, session: Session): Promise<string> {
  const now = context.clock.getNow();
  await context.database.update(sessions).set({ renewedAt: now }).where(eq(sessions.id, session.id));
  return signSessionToken(context.keys.sessionToken, {
    sessionId: session.id,
    subject: session.subject,
    issuedAt: now,
  });
}

/** Deletes the sessions that match `condition`, and closes their sockets in every process. */
export async function revokeSessions(executor: Executor, condition: SQL): Promise<void> {
  const revokedSessions = await executor.delete(sessions).where(condition).returning({ sessionId: sessions.id });
  for (const revokedSession of revokedSessions) await sessionRevokedTopic.publishMessage(executor, revokedSession);
}

/** Deletes the sessions whose newest token has expired, and returns how many. */
export async function deleteExpiredSessions(context: ServerContext): Promise<number> {
  const result = await context.database
    .delete(sessions)
    .where(lte(sessions.renewedAt, addDuration(context.clock.getNow(), -TOKEN_LIFETIME_MS)));
  return result.rowCount ?? 0;
}
