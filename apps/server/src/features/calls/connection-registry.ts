import { UNAUTHENTICATED_CLOSE_CODE } from '@reach/contracts/events';
import type { Subscriber } from '../../infrastructure/database/pubsub';
import { sessionRevokedTopic } from '../auth/sessions';
import { requestEventTopic } from '../requests/request-events';
import { roomChangeTopic } from './participation';
import type { SignalingConnection } from './signaling-connection';
import { signalTopic } from './signals';

/** The signaling sockets of this process. */
export class ConnectionRegistry {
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

/** Forwards the messages that any process publishes to the affected sockets of `registry`. */
export function subscribeConnections(registry: ConnectionRegistry, subscriber: Subscriber): void {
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
