import { tz } from '@date-fns/tz';
import { formatAmount, formatPrice } from '@reach/contracts/money';
import type { RefundReason } from '@reach/contracts/requests';
import { format, formatDistanceStrict } from 'date-fns';
import { and, eq, ne, or } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../../infrastructure/database/database';
import { creatorProfiles } from '../../infrastructure/database/schema/creators';
import { notifications, type RequestNotificationKind } from '../../infrastructure/database/schema/notifications';
import { replies } from '../../infrastructure/database/schema/replies';
import { requests, type RequestRow } from '../../infrastructure/database/schema/requests';
import { users } from '../../infrastructure/database/schema/users';
import { isCallReminderStale, type CallReminderKind } from './call-reminders';
import type { NotificationContent } from './notification-content';

// The body and the seller's details are not selected, so no notification can contain them.
const requestColumns = {
  id: requests.id,
  status: requests.status,
  fee: requests.fee,
  expiresAt: requests.expiresAt,
  callStart: requests.callStart,
  paymentStatus: requests.paymentStatus,
  cardDeclinedAt: requests.cardDeclinedAt,
  refundReason: requests.refundReason,
};

interface RequestState extends Pick<RequestRow, keyof typeof requestColumns> {
  otherPartyName: string;
  /** For the Creator's notifications only. */
  creatorTimeZone: string;
  replyPlayedAt: Date | null;
  replyRemovedAt: Date | null;
}

/** Undefined when the notification is no longer true. */
type Composition = Omit<NotificationContent, 'path'> | undefined;

/** "Wed 13 Jan, 11:00 am" */
function formatCallStart(callStart: Date, timeZone: string): string {
  return format(callStart, 'EEE d MMM, h:mm aaa', { in: tz(timeZone) });
}

function composeRequestCreated(request: RequestState, now: Date): Composition {
  const { status, otherPartyName, callStart, expiresAt } = request;
  const price = formatPrice(request.fee);
  if (status === 'scheduled' && callStart && callStart > now) {
    const body = `${formatCallStart(callStart, request.creatorTimeZone)}. You earn ${price} once the call is done.`;
    return { topic: 'new_requests', title: `${otherPartyName} booked a call`, body };
  }
  if (status === 'pending' && expiresAt && expiresAt > now) {
    const body = `Reply within ${formatDistanceStrict(expiresAt, now)} to earn ${price}.`;
    return { topic: 'new_requests', title: `New DM from ${otherPartyName}`, body };
  }
  return undefined;
}

function composeReplyReady(request: RequestState): Composition {
  if (request.refundReason || request.cardDeclinedAt || request.replyPlayedAt || request.replyRemovedAt)
    return undefined;
  return {
    topic: 'new_replies',
    title: `${request.otherPartyName} replied`,
    body: 'Your video reply is ready to watch.',
  };
}

function composeRefunded({ refundReason, paymentStatus, fee, otherPartyName }: RequestState): Composition {
  if (!refundReason) return undefined;
  const causes: Record<RefundReason, string> = {
    declined: `${otherPartyName} couldn't take your request.`,
    expired: `${otherPartyName} didn't reply within 7 days.`,
    cancelled: `Your request to ${otherPartyName} was cancelled.`,
    creator_no_show: `${otherPartyName} didn't join your call.`,
    call_failed: `Your call with ${otherPartyName} didn't work.`,
    payment_failed: `Your card was declined, so your request to ${otherPartyName} was closed.`,
    creator_refund: `${otherPartyName} refunded your request.`,
    operator_refund: `Our support team refunded your request to ${otherPartyName}.`,
  };
  const outcome =
    paymentStatus === 'refunded'
      ? 'Your bank may take a few days to show it.'
      : "We released the hold, so you weren't charged.";
  return { topic: 'payments', title: `${formatAmount(fee)} refunded`, body: `${causes[refundReason]} ${outcome}` };
}

function composeCardNeeded({ cardDeclinedAt, status, fee, otherPartyName }: RequestState): Composition {
  if (!cardDeclinedAt) return undefined;
  const callPurpose = status === 'scheduled' ? 'to keep your call with' : 'for your call with';
  const purpose = status === 'answered' ? 'to unlock your reply from' : callPurpose;
  const body = `Your card was declined. Pay ${formatAmount(fee)} with another card ${purpose} ${otherPartyName}.`;
  return { topic: 'payments', title: 'Another card is needed', body };
}

function composeCallCancelled({ callStart, creatorTimeZone, otherPartyName }: RequestState, now: Date): Composition {
  if (!callStart || callStart <= now) return undefined;
  const body = `It was booked for ${formatCallStart(callStart, creatorTimeZone)}. You don't need to join.`;
  return { topic: 'calls', title: `Your call with ${otherPartyName} was cancelled`, body };
}

function composeCallReminder(kind: CallReminderKind, request: RequestState, now: Date): Composition {
  const { status, callStart, otherPartyName } = request;
  if (status !== 'scheduled' || !callStart || isCallReminderStale(kind, callStart, now)) return undefined;
  const remainingTime = formatDistanceStrict(
    callStart,
    now,
    kind === 'call_upcoming' ? { unit: 'hour' } : { unit: 'minute', roundingMethod: 'ceil' },
  );
  return {
    topic: 'calls',
    title: `Your call with ${otherPartyName} starts in ${remainingTime}`,
    body: 'You can join from 5 minutes before the start.',
  };
}

const COMPOSERS: Record<RequestNotificationKind, (request: RequestState, now: Date) => Composition> = {
  request_created: composeRequestCreated,
  reply_ready: composeReplyReady,
  refunded: composeRefunded,
  card_needed: composeCardNeeded,
  call_cancelled: composeCallCancelled,
  call_upcoming: (request, now) => composeCallReminder('call_upcoming', request, now),
  call_starting: (request, now) => composeCallReminder('call_starting', request, now),
};

/** Composes from the request's current state. Returns undefined when the notification is no longer true. */
export async function composeRequestNotification(
  executor: Executor,
  { id, kind }: { id: string; kind: RequestNotificationKind },
  now: Date,
): Promise<NotificationContent | undefined> {
  const isOtherParty = and(
    or(eq(users.id, requests.seekerId), eq(users.id, requests.creatorId)),
    ne(users.id, notifications.userId),
  );
  const request = getOnlyRow(
    await executor
      .select({
        ...requestColumns,
        otherPartyName: users.displayName,
        creatorTimeZone: creatorProfiles.timeZone,
        replyPlayedAt: replies.playedAt,
        replyRemovedAt: replies.removedAt,
      })
      .from(notifications)
      .innerJoin(requests, eq(requests.id, notifications.requestId))
      .innerJoin(users, isOtherParty)
      .innerJoin(creatorProfiles, eq(creatorProfiles.userId, requests.creatorId))
      .leftJoin(replies, eq(replies.requestId, requests.id))
      .where(eq(notifications.id, id)),
  );
  const composition = COMPOSERS[kind](request, now);
  return composition && { ...composition, path: `requests/${request.id}` };
}
