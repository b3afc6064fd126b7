import { ApiError } from '@reach/contracts/errors';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/database/database';
import { sessions } from '../../infrastructure/database/schema/auth';
import { revokeSessions } from '../auth/sessions';
import { closeEndedCalls } from '../calls/call-lifecycle';
import { cancelOpenRequests } from '../requests/end-open-requests';
import { PARTY_COLUMNS } from '../requests/request-view';
import { lockUser, updateUser } from '../users/users';

/** Signs the user out everywhere, hides a Creator's profile, and refunds every open request. */
export async function suspendUser(transaction: Transaction, userId: string, now: Date): Promise<void> {
  const { authSubject, role, suspendedAt } = await lockUser(transaction, userId);
  if (!authSubject) throw new ApiError('conflict', 'This account has been deleted');
  if (suspendedAt) throw new ApiError('conflict', 'This account is already suspended');

  await updateUser(transaction, userId, { suspendedAt: now });
  const isOwnRequest = eq(PARTY_COLUMNS[role], userId);
  await closeEndedCalls(transaction, isOwnRequest, now);
  await cancelOpenRequests(transaction, isOwnRequest, now);
  await revokeSessions(transaction, eq(sessions.subject, authSubject));
}

/** Lets the user sign in again. The requests that the suspension ended stay refunded. */
export async function restoreUser(transaction: Transaction, userId: string): Promise<void> {
  const { suspendedAt } = await lockUser(transaction, userId);
  if (!suspendedAt) throw new ApiError('conflict', "This account isn't suspended");
  await updateUser(transaction, userId, { suspendedAt: null });
}
