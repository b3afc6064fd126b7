import type { NotificationChannel, NotificationTopic } from '@reach/contracts/notifications';
import { index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { identities, sessions } from './auth';
import { instant } from './columns';
import { requests } from './requests';
import { createUserIdColumn } from './users';

/** A notification about one request. */
export type RequestNotificationKind =
  'request_created' | 'reply_ready' | 'refunded' | 'card_needed' | 'call_cancelled' | 'call_upcoming' | 'call_starting';

/** A notification about all of a Creator's items whose deadlines are close together. */
export type DigestKind = 'dms_expiring' | 'replies_expiring';

/** Records that a notification was enqueued. Its text is composed at delivery and never stored. */
export const notifications = pgTable(
  'notifications',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: createUserIdColumn('user_id'),
    kind: text('kind').$type<RequestNotificationKind | DigestKind>().notNull(),
    /** The instant of the reported change, or the call's start, or a digest's earliest deadline. */
    eventAt: instant('event_at').notNull(),
    /** Null for a digest. */
    requestId: uuid('request_id').references(() => requests.id),
  },
  (table) => [
    unique('notifications_event_unique')
      .on(table.userId, table.kind, table.eventAt, table.requestId)
      .nullsNotDistinct(),
    index().on(table.eventAt),
  ],
);
export type NotificationRow = typeof notifications.$inferSelect;

/** Sign-out, suspension and account deletion delete the session, and with it the token. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    sessionId: uuid('session_id')
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    pushToken: text('push_token').notNull(),
  },
  (table) => [index().on(table.pushToken)],
);

/** Account deletion deletes the identity, and with it these rows. */
export const notificationOptOuts = pgTable(
  'notification_opt_outs',
  {
    subject: uuid('subject')
      .notNull()
      .references(() => identities.subject, { onDelete: 'cascade' }),
    topic: text('topic').$type<NotificationTopic>().notNull(),
    channel: text('channel').$type<NotificationChannel>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subject, table.topic, table.channel] })],
);
