import type { WebSocket } from '@fastify/websocket';
import { authenticateMessageSchema, EVENTS_PATH, UNAUTHENTICATED_CLOSE_CODE } from '@reach/contracts/events';
import type { RawData } from 'ws';
import type { Feature } from '../../context';
import { INTERNAL_ERROR_CLOSE_CODE, POLICY_VIOLATION_CLOSE_CODE } from '../../infrastructure/http/socket-close-codes';
import { parseSocketMessage } from '../../infrastructure/http/socket-message';
import { createSessionFinder, sessionRevokedTopic } from '../auth/sessions';
import { requestEventTopic } from '../requests/request-events';
import { EventConnections } from './event-connections';

const AUTHENTICATION_TIMEOUT_MS = 10_000;

export const eventsFeature: Feature = {
  registerRoutes(app, context, subscriber) {
    const findSession = createSessionFinder(context);
    const connections = new EventConnections();

    subscriber.addMessageListener(requestEventTopic, ({ seekerId, creatorId, ...event }) => {
      connections.sendEvent(seekerId, event);
      connections.sendEvent(creatorId, event);
    });
    subscriber.addMessageListener(sessionRevokedTopic, ({ sessionId }) => connections.closeSessionSockets(sessionId));
    subscriber.addReconnectListener(() => connections.closeAllSockets());

    async function authenticateSocket(socket: WebSocket, data: RawData): Promise<void> {
      const message = parseSocketMessage(data, authenticateMessageSchema);
      const session = message && (await findSession(message.token));
      if (!session?.user) socket.close(UNAUTHENTICATED_CLOSE_CODE);
      else if (socket.readyState === socket.OPEN) connections.addSocket(socket, session.user.id, session.id);
    }

    app.get(EVENTS_PATH, { websocket: true, schema: { hide: true } }, (socket, request) => {
      const timeoutTimer = setTimeout(
        () => socket.close(POLICY_VIOLATION_CLOSE_CODE),
        AUTHENTICATION_TIMEOUT_MS,
      ).unref();
      socket.once('message', (data) => {
        clearTimeout(timeoutTimer);
        authenticateSocket(socket, data).catch((err: unknown) => {
          request.log.error({ err }, 'Socket authentication failed');
          socket.close(INTERNAL_ERROR_CLOSE_CODE);
        });
      });
    });
  },
};
