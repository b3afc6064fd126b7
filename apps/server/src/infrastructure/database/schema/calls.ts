import type { Signal } from '@reach/contracts/calls';
import type { Role } from '@reach/contracts/users';
import { sql } from 'drizzle-orm';
import { boolean, index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { requests } from './requests';

/** Created when the first party asks to join, or when the call closes without either. */
export const callSessions = pgTable('call_sessions', {
  requestId: uuid('request_id')
    .primaryKey()
    .references(() => requests.id),
  /** Null when nobody asked to join. */
  roomId: text('room_id'),
  isRelayOnly: boolean('is_relay_only').notNull().default(true),
  startedAt: instant('started_at'),
  endedAt: instant('ended_at'),
  noShow: text('no_show', { enum: ['none', 'seeker', 'creator'] })
    .notNull()
    .default('none'),
  hasMediaConnected: boolean('has_media_connected').notNull().default(false),
  hasMediaFailed: boolean('has_media_failed').notNull().default(false),
});
export type CallSessionRow = typeof callSessions.$inferSelect;

/** One row for each signaling socket. */
export const callPresences = pgTable(
  'call_presences',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    requestId: uuid('request_id')
      .notNull()
      .references(() => callSessions.requestId),
    role: text('role').$type<Role>().notNull(),
    joinedAt: instant('joined_at').notNull(),
    /** Null while the socket is open, and after its process died. */
    leftAt: instant('left_at'),
    /** Whether a shutdown or a fault of the server ended the presence. Stored together with `leftAt`. */
    isInterrupted: boolean('is_interrupted').notNull().default(false),
    /** The business time of the last heartbeat. */
    lastSeenAt: instant('last_seen_at').notNull(),
    /** The database's system time of the last heartbeat, which decides whether the socket is alive. */
    heartbeatAt: instant('heartbeat_at')
      .notNull()
      .default(sql`now()`),
  },
  (table) => [index().on(table.requestId)],
);

/** A signal on its way to the process that holds the recipient's socket. SDP is too large for NOTIFY. */
export const callSignals = pgTable('call_signals', {
  id: uuid('id').primaryKey().defaultRandom(),
  signal: json('signal').$type<Signal>().notNull(),
  /** System time. */
  createdAt: instant('created_at')
    .notNull()
    .default(sql`now()`),
});
