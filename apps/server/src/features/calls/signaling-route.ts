import { ApiError } from '@reach/contracts/errors';
import { UNAUTHENTICATED_CLOSE_CODE } from '@reach/contracts/events';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerContext } from '../../context';
import type { Subscriber } from '../../infrastructure/database/pubsub';
import { verifySignedUrl } from '../../infrastructure/http/signed-url';
import { sessionRevokedTopic } from '../auth/sessions';
import { requestEventTopic } from '../requests/request-events';
import { joinCall, roomChangeTopic, SIGNALING_ROUTE, type Participant, type SignalingParams } from './participation';
import { SignalingConnection } from './signaling-connection';
import { signalTopic } from './signals';

const SERVICE_RESTART_CLOSE_CODE = 1012;

/** The signaling sockets of this process. */
class ConnectionRegistry {
  private readonly connectionsByRequestId = new Map<string, SignalingConnection[]>();

  addConnection(connection: SignalingConnection): void {
    const { requestId } = connection.participant;
    this.connectionsByRequestId.set(requestId, [...this.listRoomConnections(requestId), connection]);
  }

  removeConnection(connection: SignalingConnection): void {
    const { requestId } = connection.participant;
    const remainingConnections = this.listRoomConnections(requestId).filter((other) => other !== connection);
    if (remainingConnections.length > 0) this.connectionsByRequestId.set(requestId, remainingConnections);
    else this.connectionsByRequestId.delete(requestId);
  }

  listRoomConnections(requestId: string): SignalingConnection[] {
    return this.connectionsByRequestId.get(requestId) ?? [];
  }

  listConnections(): SignalingConnection[] {
    return [...this.connectionsByRequestId.values()].flat();
  }
}

function subscribeConnections(registry: ConnectionRegistry, subscriber: Subscriber): void {
  const refreshRoom = ({ requestId }: { requestId: string }): void => {
    for (const connection of registry.listRoomConnections(requestId)) connection.refreshRoomState();
  };
  subscriber.addMessageListener(roomChangeTopic, refreshRoom);
  subscriber.addMessageListener(requestEventTopic, refreshRoom);
  subscriber.addReconnectListener(() => {
    for (const connection of registry.listConnections()) connection.refreshRoomState();
  });
  subscriber.addMessageListener(signalTopic, ({ requestId, presenceId, signalId }) => {
    const connections = registry.listRoomConnections(requestId);
    connections.find(({ participant }) => participant.presenceId === presenceId)?.deliverSignal(signalId);
  });
  subscriber.addMessageListener(sessionRevokedTopic, ({ sessionId }) => {
    for (const connection of registry.listConnections()) {
      if (connection.participant.sessionId === sessionId) connection.closeSocket(UNAUTHENTICATED_CLOSE_CODE);
    }
  });
}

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
