import type { RequestStatus } from '@reach/contracts/requests';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { getOnlyRow } from '../../infrastructure/database/database';
import type { RequestNotificationKind } from '../../infrastructure/database/schema/notifications';
import { requests, type RequestRow } from '../../infrastructure/database/schema/requests';
import type { JobPayloads } from '../../infrastructure/jobs/job-names';
import { enqueueNotifications } from './enqueue-notifications';

type RequestChange = JobPayloads['notify-request-change'];

interface NotificationEvent {
  kind: RequestNotificationKind;
  userId: string;
  /** Null when the event does not apply to the request. */
  eventAt: Date | null;
}

function findStatusTime(request: RequestRow, status: RequestStatus): Date | null {
  const entry = request.statusHistory.find((historyEntry) => historyEntry.status === status);
  return entry ? new Date(entry.changedAt) : null;
}

function listNotificationEvents(request: RequestRow, change: RequestChange['change']): NotificationEvent[] {
  const { seekerId, creatorId } = request;
  switch (change) {
    case 'created':
      return [{ kind: 'request_created', userId: creatorId, eventAt: request.createdAt }];
    case 'answered':
      return [{ kind: 'reply_ready', userId: seekerId, eventAt: findStatusTime(request, 'answered') }];
    case 'card_declined':
      return [{ kind: 'card_needed', userId: seekerId, eventAt: request.cardDeclinedAt }];
    case 'refunded': {
      const callCancelledAt = request.type === 'call' ? findStatusTime(request, 'cancelled') : null;
      return [
        { kind: 'refunded', userId: seekerId, eventAt: findStatusTime(request, 'refunded') },
        { kind: 'call_cancelled', userId: creatorId, eventAt: callCancelledAt },
      ];
    }
  }
}

export async function notifyRequestChange(context: ServerContext, { requestId, change }: RequestChange): Promise<void> {
  const request = getOnlyRow(await context.database.select().from(requests).where(eq(requests.id, requestId)));
  const candidates = listNotificationEvents(request, change).flatMap(({ kind, userId, eventAt }) =>
    eventAt ? [{ kind, userId, eventAt, requestId }] : [],
  );
  await enqueueNotifications(context.database, candidates);
}
