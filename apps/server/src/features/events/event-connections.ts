import type { WebSocket } from '@fastify/websocket';
import { UNAUTHENTICATED_CLOSE_CODE, type ServerEvent } from '@reach/contracts/events';
import { SERVICE_RESTART_CLOSE_CODE } from '../../infrastructure/http/socket-close-codes';

interface Connection {
  socket: WebSocket;
  sessionId: string;
  hasAnsweredPing: boolean;
}

/** The authenticated event sockets of this process. */
export class EventConnections {
  private readonly connectionsByUserId = new Map<string, Set<Connection>>();

  addSocket(socket: WebSocket, userId: string, sessionId: string): void {
    const connection = { socket, sessionId, hasAnsweredPing: true };
    const userConnections = this.connectionsByUserId.get(userId) ?? new Set();
    this.connectionsByUserId.set(userId, userConnections.add(connection));
    socket.on('pong', () => (connection.hasAnsweredPing = true));
    socket.once('close', () => {
      userConnections.delete(connection);
      if (userConnections.size === 0) this.connectionsByUserId.delete(userId);
    });
    socket.send(JSON.stringify({ type: 'ready' } satisfies ServerEvent));
  }

  sendEvent(userId: string, event: ServerEvent): void {
    for (const { socket } of this.connectionsByUserId.get(userId) ?? []) socket.send(JSON.stringify(event));
  }

  closeSessionSockets(sessionId: string): void {
    for (const connection of this.iterateConnections()) {
      if (connection.sessionId === sessionId) connection.socket.close(UNAUTHENTICATED_CLOSE_CODE);
    }
  }

  /** Makes every client authenticate again and refetch. */
  closeAllSockets(): void {
    for (const { socket } of this.iterateConnections()) socket.close(SERVICE_RESTART_CLOSE_CODE);
  }

  /** Pings every socket, and drops those that did not answer the previous ping. */
  sendHeartbeats(): void {
    for (const connection of this.iterateConnections()) {
      if (connection.hasAnsweredPing) connection.socket.ping();
      else connection.socket.terminate();
      connection.hasAnsweredPing = false;
    }
  }

  private *iterateConnections(): Generator<Connection> {
    for (const userConnections of this.connectionsByUserId.values()) yield* userConnections;
  }
}
