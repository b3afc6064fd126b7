import type { Page, PageQuery } from '@reach/contracts/pagination';
import { and, desc, eq, getTableColumns, lt, ne } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { runTransaction, type Executor, type Transaction } from '../../infrastructure/database/database';
import { auditEntries, type AuditAction, type AuditEntryRow } from '../../infrastructure/database/schema/operator';
import { users } from '../../infrastructure/database/schema/users';
import { createPage, decodeCursor } from '../../infrastructure/http/pagination';

export const AUDIT_ACTION_LABELS: Record<AuditAction, string> = {
  'sign-in': 'Signed in',
  'sign-out': 'Signed out',
  'view-report': 'Report viewed',
  dismiss: 'Report dismissed',
  refund: 'Refund started',
  'remove-reply': 'Reply removed',
  suspend: 'Account suspended',
  restore: 'Account restored',
  'grant-badge': 'Badge granted',
  'refuse-badge': 'Badge refused',
  'remove-badge': 'Badge removed',
  'run-job': 'Job queued',
  'export-payouts': 'Payouts exported',
  'record-payout': 'Payout recorded',
};

type NewAuditEntry = Omit<typeof auditEntries.$inferInsert, 'createdAt'>;
export type AuditListEntry = AuditEntryRow & { displayName: string | null; customerNumber: number | null };

export async function appendAuditEntry(executor: Executor, entry: NewAuditEntry, now: Date): Promise<void> {
  await executor.insert(auditEntries).values({ ...entry, createdAt: now });
}

/** Commits `applyAction` and its audit entry together, or neither. */
export async function runAuditedAction(
  context: ServerContext,
  entry: NewAuditEntry,
  applyAction: (transaction: Transaction, now: Date) => Promise<void>,
): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const now = context.clock.getNow();
    await applyAction(transaction, now);
    await appendAuditEntry(transaction, entry, now);
  });
}

export async function listAuditEntries(
  executor: Executor,
  { cursor, limit }: PageQuery,
): Promise<Page<AuditListEntry>> {
  const sortKey = decodeCursor(cursor, z.tuple([z.int()]));
  const rows = await executor
    .select({ ...getTableColumns(auditEntries), displayName: users.displayName, customerNumber: users.customerNumber })
    .from(auditEntries)
    .leftJoin(users, eq(users.id, auditEntries.userId))
    .where(sortKey && lt(auditEntries.id, sortKey[0]))
    .orderBy(desc(auditEntries.id))
    .limit(limit + 1);
  return createPage(rows, { limit, getSortKey: (row) => [row.id], toItem: (row) => row });
}

/** Returns the actions taken on a report, oldest first. */
export async function listReportHistory(executor: Executor, reportId: string): Promise<AuditEntryRow[]> {
  return executor
    .select()
    .from(auditEntries)
    .where(and(eq(auditEntries.reportId, reportId), ne(auditEntries.action, 'view-report')))
    .orderBy(auditEntries.id);
}
