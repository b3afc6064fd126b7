import type { WebSocket } from '@fastify/websocket';
import { UNAUTHENTICATED_CLOSE_CODE, type ServerEvent } from '@reach/contracts/events';
import { SERVICE_RESTART_CLOSE_CODE } from '../../infrastructure/http/socket-close-codes';

const HEARTBEAT_INTERVAL_MS = 30_000;

interface Connection {
  socket: WebSocket;
  sessionId: string;
}

/**
 * Drops `socket` when it misses a ping. The first ping has a random delay, because sockets that connect together,
 * as after a restart, would otherwise be pinged together, which delays events.
 */
function startHeartbeat(socket: WebSocket): void {
  let hasAnsweredPing = true;
  let timer = setTimeout(sendPing, Math.random() * HEARTBEAT_INTERVAL_MS);

  function sendPing(): void {
    if (!hasAnsweredPing) return socket.terminate();
    hasAnsweredPing = false;
    socket.ping();
    timer = setTimeout(sendPing, HEARTBEAT_INTERVAL_MS);
  }

  socket.on('pong', () => (hasAnsweredPing = true));
  socket.once('close', () => clearTimeout(timer));
}

/** The authenticated event sockets of this process. */
export class EventConnections {
  private readonly connectionsByUserId = new Map<string, Set<Connection>>();

  addSocket(socket: WebSocket, userId: string, sessionId: string): void {
    const connection = { socket, sessionId };
    const userConnections = this.connectionsByUserId.get(userId) ?? new Set();
    this.connectionsByUserId.set(userId, userConnections.add(connection));
    startHeartbeat(socket);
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

  private *iterateConnections(): Generator<Connection> {
    for (const userConnections of this.connectionsByUserId.values()) yield* userConnections;
  }
}
