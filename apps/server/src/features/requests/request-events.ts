import type { RequestEvent } from '@reach/contracts/events';
import type { Executor } from '../../infrastructure/database/database';
import { Topic } from '../../infrastructure/database/pubsub';
import type { Parties } from '../users/users';

export const requestEventTopic = new Topic<RequestEvent & Parties>('request-event');

type EventSubject = Parties & { id: string };

/** Sends an event for each request to both of its parties' sockets; inside a transaction, at commit. */
export async function publishRequestEvents(
  executor: Executor,
  type: RequestEvent['type'],
  requests: EventSubject[],
): Promise<void> {
  const events = requests.map(({ id: requestId, seekerId, creatorId }) => ({ type, requestId, seekerId, creatorId }));
  await requestEventTopic.publishMessages(executor, events);
}

export async function publishRequestEvent(
  executor: Executor,
  type: RequestEvent['type'],
  request: EventSubject,
): Promise<void> {
  await publishRequestEvents(executor, type, [request]);
}
