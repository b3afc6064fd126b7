import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/database';
import { sessions } from '../../infrastructure/database/schema/auth';
import { pushTokens } from '../../infrastructure/database/schema/notifications';

/** Also removes `pushToken` from any other session, so that a phone gets nothing for its previous account. */
export async function registerPushToken(executor: Executor, sessionId: string, pushToken: string): Promise<void> {
  await executor
    .delete(pushTokens)
    .where(and(eq(pushTokens.pushToken, pushToken), ne(pushTokens.sessionId, sessionId)));
  await executor
    .insert(pushTokens)
    .values({ sessionId, pushToken })
    .onConflictDoUpdate({ target: pushTokens.sessionId, set: { pushToken } });
}

export async function listPushTokens(executor: Executor, subject: string): Promise<string[]> {
  const rows = await executor
    .select({ pushToken: pushTokens.pushToken })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
    .where(eq(sessions.subject, subject));
  return rows.map((row) => row.pushToken);
}

export async function deletePushTokens(executor: Executor, tokens: string[]): Promise<void> {
  await executor.delete(pushTokens).where(inArray(pushTokens.pushToken, tokens));
}
