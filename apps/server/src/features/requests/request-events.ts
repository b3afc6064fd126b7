import type { RequestEvent } from '@reach/contracts/events';
import type { Executor } from '../../infrastructure/database/database';
import { Topic } from '../../infrastructure/database/pubsub';
import type { Parties } from '../users/users';

export const requestEventTopic = new Topic<RequestEvent & Parties>('request-event');

/** Sends an event to both parties' sockets; inside a transaction, at commit. */
export async function publishRequestEvent(
  executor: Executor,
  type: RequestEvent['type'],
  request: Parties & { id: string },
): Promise<void> {
  const { id: requestId, seekerId, creatorId } = request;
  await requestEventTopic.publishMessage(executor, { type, requestId, seekerId, creatorId });
}
