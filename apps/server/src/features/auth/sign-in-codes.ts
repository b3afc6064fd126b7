import { randomInt } from 'node:crypto';
import { APP_NAME } from '@reach/contracts/brand';
import { addDuration, HOUR_MS, MINUTE_MS } from '@reach/contracts/durations';
import { ApiError, createFieldError } from '@reach/contracts/errors';
import { and, desc, eq, gt, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { getOnlyRow, runTransaction, type Transaction } from '../../infrastructure/database/database';
import { signInCodes } from '../../infrastructure/database/schema/auth';
import { computeHmac, verifyHmac } from '../../infrastructure/keys';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_CODES_PER_EMAIL_AND_HOUR = 5;
const MAX_FAILED_ATTEMPTS_PER_EMAIL_AND_HOUR = 15;
const MAX_CODES_PER_IP_ADDRESS_AND_HOUR = 200;

type SignInCodeRow = typeof signInCodes.$inferSelect;

/** Locks the address, so that concurrent calls cannot exceed a limit, and returns its last hour's codes, newest first. */
async function lockRecentCodes(transaction: Transaction, emailHash: string, now: Date): Promise<SignInCodeRow[]> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${emailHash}))`);
  return transaction
    .select()
    .from(signInCodes)
    .where(and(eq(signInCodes.emailHash, emailHash), gt(signInCodes.createdAt, addDuration(now, -HOUR_MS))))
    .orderBy(desc(signInCodes.id));
}

/** Emails a new code, which replaces any earlier one. The result does not depend on whether an account exists. */
export async function sendSignInCode(context: ServerContext, email: string, ipAddress: string): Promise<void> {
  const now = context.clock.getNow();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const emailHash = computeHmac(context.keys.signInCode, email);
  const ipAddressHash = computeHmac(context.keys.signInCode, ipAddress);
  const codeHash = computeHmac(context.keys.signInCode, `${email} ${code}`);

  const { id } = await runTransaction(context.database, async (transaction) => {
    const recentCodes = await lockRecentCodes(transaction, emailHash, now);
    const ipAddressCodeCount = await transaction.$count(
      signInCodes,
      and(eq(signInCodes.ipAddressHash, ipAddressHash), gt(signInCodes.createdAt, addDuration(now, -HOUR_MS))),
    );
    if (recentCodes.length >= MAX_CODES_PER_EMAIL_AND_HOUR || ipAddressCodeCount >= MAX_CODES_PER_IP_ADDRESS_AND_HOUR) {
      throw new ApiError('rate_limited', "You've asked for too many codes. Try again in an hour.");
    }
    return getOnlyRow(
      await transaction.insert(signInCodes).values({ emailHash, ipAddressHash, codeHash, createdAt: now }).returning(),
    );
  });

  try {
    await context.mailer.sendMail({
      to: email,
      subject: `${code} is your ${APP_NAME} code`,
      text: `Your ${APP_NAME} code is ${code}.\n\nIt works once, for 10 minutes. If you didn't ask for it, ignore this email.`,
    });
  } catch (err) {
    context.logger.error({ err }, 'Sign-in code was not delivered');
    await context.database.delete(signInCodes).where(eq(signInCodes.id, id));
    throw new ApiError('service_unavailable', 'Try again later');
  }
}

function getUsableCode(recentCodes: SignInCodeRow[], now: Date): SignInCodeRow {
  const failedAttemptCount = recentCodes.reduce((sum, row) => sum + row.failedAttemptCount, 0);
  if (failedAttemptCount >= MAX_FAILED_ATTEMPTS_PER_EMAIL_AND_HOUR) {
    throw createFieldError('code', 'Too many attempts. Try again in an hour.', 'rate_limited');
  }
  const [newestCode] = recentCodes;
  if (!newestCode || newestCode.isUsed || now >= addDuration(newestCode.createdAt, CODE_LIFETIME_MS)) {
    throw createFieldError('code', 'That code has expired. Ask for a new one.', 'invalid_code');
  }
  if (newestCode.failedAttemptCount >= MAX_ATTEMPTS_PER_CODE) {
    throw createFieldError('code', 'Too many attempts. Ask for a new code.', 'rate_limited');
  }
  return newestCode;
}

/** Marks the newest code of `email` as used, or counts a failed attempt and throws. */
export async function consumeSignInCode(context: ServerContext, email: string, code: string): Promise<void> {
  const now = context.clock.getNow();
  const isMatch = await runTransaction(context.database, async (transaction) => {
    const recentCodes = await lockRecentCodes(transaction, computeHmac(context.keys.signInCode, email), now);
    const storedCode = getUsableCode(recentCodes, now);
    const isMatch = verifyHmac(context.keys.signInCode, `${email} ${code}`, storedCode.codeHash);
    await transaction
      .update(signInCodes)
      .set(isMatch ? { isUsed: true } : { failedAttemptCount: storedCode.failedAttemptCount + 1 })
      .where(eq(signInCodes.id, storedCode.id));
    return isMatch;
  });
  if (!isMatch) throw createFieldError('code', "That code isn't right. Check it and try again.", 'invalid_code');
}

/** Deletes the codes that no longer count toward any limit, and returns how many. */
export async function deleteExpiredSignInCodes(context: ServerContext): Promise<number> {
  const result = await context.database
    .delete(signInCodes)
    .where(lte(signInCodes.createdAt, addDuration(context.clock.getNow(), -HOUR_MS)));
  return result.rowCount ?? 0;
}
