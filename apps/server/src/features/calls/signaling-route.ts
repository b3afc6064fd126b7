import { ApiError } from '@reach/contracts/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerContext } from '../../context';
import type { Subscriber } from '../../infrastructure/database/pubsub';
import { verifySignedUrl } from '../../infrastructure/http/signed-url';
import { SERVICE_RESTART_CLOSE_CODE } from '../../infrastructure/http/socket-close-codes';
import { ConnectionRegistry, subscribeConnections } from './connection-registry';
import { joinCall, SIGNALING_ROUTE, type Participant, type SignalingParams } from './participation';
import { SignalingConnection } from './signaling-connection';

export function registerSignalingRoute(app: FastifyInstance, context: ServerContext, subscriber: Subscriber): void {
  const registry = new ConnectionRegistry();
  subscribeConnections(registry, subscriber);

  // The join precedes the upgrade, so a refusal is an HTTP error, and an open socket always has a stored presence.
  async function joinBeforeUpgrade(request: FastifyRequest<{ Params: SignalingParams }>): Promise<void> {
    verifySignedUrl(context, request.url);
    if (!request.ws) throw new ApiError('validation_failed', 'Open this address as a WebSocket');
    request.setDecorator('participant', await joinCall(context, request.params));
  }

  app.decorateRequest('participant', null);
  app.get<{ Params: SignalingParams }>(
    SIGNALING_ROUTE,
    { websocket: true, schema: { hide: true }, preHandler: joinBeforeUpgrade },
    (socket, request) => {
      const connection = new SignalingConnection(context, socket, request.getDecorator<Participant>('participant'));
      registry.addConnection(connection);
      socket.once('close', () => void connection.waitForTasks().then(() => registry.removeConnection(connection)));
    },
  );

  app.addHook('preClose', async () => {
    const connections = registry.listConnections();
    for (const connection of connections) connection.closeSocket(SERVICE_RESTART_CLOSE_CODE);
    await Promise.all(connections.map((connection) => connection.waitForTasks()));
  });
}
