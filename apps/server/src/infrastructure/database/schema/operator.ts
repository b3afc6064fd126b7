import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const operatorSessions = pgTable('operator_sessions', {
  /** The HMAC of the cookie's value. */
  tokenHash: text('token_hash').primaryKey(),
  operatorEmail: text('operator_email').notNull(),
  expiresAt: instant('expires_at').notNull(),
});

export type AuditAction =
  | 'sign-in'
  | 'sign-out'
  | 'view-report'
  | 'dismiss'
  | 'refund'
  | 'remove-reply'
  | 'suspend'
  | 'restore'
  | 'grant-badge'
  | 'refuse-badge'
  | 'remove-badge'
  | 'run-job'
  | 'export-payouts'
  | 'record-payout';

/** Holds ids and amounts, never a user's name or content. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint('id', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    operatorEmail: text('operator_email').notNull(),
    action: text('action').$type<AuditAction>().notNull(),
    // Not foreign keys, so that an entry takes no lock on the rows that it names.
    userId: uuid('user_id'),
    reportId: uuid('report_id'),
    /** An amount or a job name. */
    detail: text('detail'),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [index().on(table.reportId)],
);
export type AuditEntryRow = typeof auditEntries.$inferSelect;
