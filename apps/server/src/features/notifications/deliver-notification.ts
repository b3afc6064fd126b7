import { APP_NAME } from '@reach/contracts/brand';
import { isNotificationEnabled } from '@reach/contracts/notifications';
import type { Role } from '@reach/contracts/users';
import { and, eq, isNull } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { identities } from '../../infrastructure/database/schema/auth';
import { notifications, type NotificationRow } from '../../infrastructure/database/schema/notifications';
import { users } from '../../infrastructure/database/schema/users';
import type { JobPayloads } from '../../infrastructure/jobs/job-names';
import { getAppLink } from './app-link-page';
import { getBadgeCount } from './badge-count';
import { composeDigest } from './digests';
import type { NotificationContent } from './notification-content';
import { getPreferences } from './preferences';
import { deletePushTokens, listPushTokens } from './push-tokens';
import { composeRequestNotification } from './request-notifications';

interface Recipient {
  id: string;
  role: Role;
  subject: string;
  email: string;
}

function composeNotification(
  { database, clock }: ServerContext,
  { kind, ...notification }: NotificationRow,
): Promise<NotificationContent | undefined> {
  return kind === 'dms_expiring' || kind === 'replies_expiring'
    ? composeDigest(database, { ...notification, kind }, clock.getNow())
    : composeRequestNotification(database, { ...notification, kind }, clock.getNow());
}

async function sendPush(context: ServerContext, recipient: Recipient, content: NotificationContent): Promise<void> {
  const tokens = await listPushTokens(context.database, recipient.subject);
  if (tokens.length === 0) return;
  const { title, body, path } = content;
  const badgeCount = await getBadgeCount(context.database, recipient, context.clock.getNow());
  const { rejectedTokens } = await context.pushSender.sendPushMessages(
    tokens.map((pushToken) => ({ pushToken, title, body, data: { path }, badgeCount })),
  );
  if (rejectedTokens.length > 0) await deletePushTokens(context.database, rejectedTokens);
}

async function sendEmail(context: ServerContext, recipient: Recipient, content: NotificationContent): Promise<void> {
  const paragraphs = [
    content.body,
    `Open ${APP_NAME}: ${getAppLink(context.settings, content.path)}`,
    'To choose which emails you get, go to Account, then Notifications, in the app.',
  ];
  await context.mailer.sendMail({ to: recipient.email, subject: content.title, text: paragraphs.join('\n\n') });
}

/** Sends a notification on one channel, unless it is no longer true, switched off, or for an inactive account. */
export async function deliverNotification(
  context: ServerContext,
  { notificationId, channel }: JobPayloads['deliver-notification'],
): Promise<void> {
  const [row] = await context.database
    .select({
      notification: notifications,
      recipient: { id: users.id, role: users.role, subject: identities.subject, email: identities.email },
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .innerJoin(identities, eq(identities.subject, users.authSubject))
    .where(and(eq(notifications.id, notificationId), isNull(users.suspendedAt), isNull(users.deletedAt)));
  if (!row) return;

  const content = await composeNotification(context, row.notification);
  if (!content) return;
  const preferences = await getPreferences(context.database, row.recipient.subject);
  if (!isNotificationEnabled(preferences, content.topic, channel)) return;

  const sendContent = channel === 'push' ? sendPush : sendEmail;
  await sendContent(context, row.recipient, content);
}
