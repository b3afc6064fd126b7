import { CALL_HEARTBEAT_TIMEOUT_MS } from '@reach/contracts/calls';
import type { Role } from '@reach/contracts/users';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Executor, type Transaction } from '../../infrastructure/database/database';
import { callPresences } from '../../infrastructure/database/schema/calls';
import type { Presence } from './call-rules';

export type StoredPresence = Presence & { id: string };

export interface Departure {
  leftAt: Date;
  isInterrupted: boolean;
}

const hasTimedOut = sql`${callPresences.heartbeatAt} < now() - ${CALL_HEARTBEAT_TIMEOUT_MS} * interval '1 millisecond'`;

/** A presence whose process died has no `leftAt`, and was interrupted at its last heartbeat. */
const effectiveLeftAt: SQL<Date | null> =
  sql`coalesce(${callPresences.leftAt}, case when ${hasTimedOut} then ${callPresences.lastSeenAt} end)`.mapWith(
    callPresences.leftAt,
  );

const effectiveIsInterrupted = sql<boolean>`${callPresences.isInterrupted} or (${callPresences.leftAt} is null and ${hasTimedOut})`;

/** Returns the presences of both parties, earliest first. */
export function listCallPresences(executor: Executor, requestId: string): Promise<StoredPresence[]> {
  const { id, role, joinedAt } = callPresences;
  return executor
    .select({ id, role, joinedAt, leftAt: effectiveLeftAt, isInterrupted: effectiveIsInterrupted })
    .from(callPresences)
    .where(eq(callPresences.requestId, requestId))
    .orderBy(joinedAt, callPresences.leftAt);
}

/** Ends the party's previous presence, so that a party's presences never overlap. Returns the id of the new one. */
export async function startPresence(
  transaction: Transaction,
  { requestId, role }: { requestId: string; role: Role },
  now: Date,
): Promise<string> {
  await transaction
    .update(callPresences)
    .set({ leftAt: sql`coalesce(${effectiveLeftAt}, ${now})`, isInterrupted: effectiveIsInterrupted })
    .where(and(eq(callPresences.requestId, requestId), eq(callPresences.role, role), isNull(callPresences.leftAt)));
  const rows = await transaction
    .insert(callPresences)
    .values({ requestId, role, joinedAt: now, lastSeenAt: now })
    .returning({ id: callPresences.id });
  return getOnlyRow(rows).id;
}

function isOpenPresence(presenceId: string): SQL | undefined {
  return and(eq(callPresences.id, presenceId), isNull(callPresences.leftAt));
}

export async function recordHeartbeat(executor: Executor, presenceId: string, now: Date): Promise<void> {
  await executor
    .update(callPresences)
    .set({ lastSeenAt: now, heartbeatAt: sql`now()` })
    .where(isOpenPresence(presenceId));
}

export async function endPresence(transaction: Transaction, presenceId: string, departure: Departure): Promise<void> {
  await transaction.update(callPresences).set(departure).where(isOpenPresence(presenceId));
}
