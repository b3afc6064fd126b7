import { randomBytes } from 'node:crypto';
import { addDuration, HOUR_MS } from '@reach/contracts/durations';
import { ApiError } from '@reach/contracts/errors';
import { and, eq, gt, inArray, lte } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { operatorSessions } from '../../infrastructure/database/schema/operator';
import { computeHmac } from '../../infrastructure/keys';
import { runAuditedAction } from './audit-log';

const SESSION_LIFETIME_MS = 12 * HOUR_MS;

function hashToken(context: ServerContext, token: string): string {
  return computeHmac(context.keys.cookie, token);
}

/** Signs in `operatorEmail`, which the caller has verified, and returns the session's token. */
export async function createOperatorSession(context: ServerContext, operatorEmail: string): Promise<string> {
  if (!context.settings.OPERATOR_EMAILS.includes(operatorEmail)) {
    throw new ApiError('forbidden', "This email address doesn't have access to the console");
  }
  const token = randomBytes(32).toString('base64url');
  await runAuditedAction(context, { operatorEmail, action: 'sign-in' }, async (transaction, now) => {
    const expiresAt = addDuration(now, SESSION_LIFETIME_MS);
    await transaction.delete(operatorSessions).where(lte(operatorSessions.expiresAt, now));
    await transaction
      .insert(operatorSessions)
      .values({ tokenHash: hashToken(context, token), operatorEmail, expiresAt });
  });
  return token;
}

/** Returns undefined if `token` is unknown or expired, or its address is no longer in `OPERATOR_EMAILS`. */
export async function findOperatorEmail(context: ServerContext, token: string): Promise<string | undefined> {
  const [session] = await context.database
    .select()
    .from(operatorSessions)
    .where(
      and(
        eq(operatorSessions.tokenHash, hashToken(context, token)),
        gt(operatorSessions.expiresAt, context.clock.getNow()),
        inArray(operatorSessions.operatorEmail, context.settings.OPERATOR_EMAILS),
      ),
    );
  return session?.operatorEmail;
}

export async function deleteOperatorSession(
  context: ServerContext,
  token: string,
  operatorEmail: string,
): Promise<void> {
  await runAuditedAction(context, { operatorEmail, action: 'sign-out' }, async (transaction) => {
    await transaction.delete(operatorSessions).where(eq(operatorSessions.tokenHash, hashToken(context, token)));
  });
}
