import { once } from 'node:events';
import { vi } from 'vitest';
import { WebSocket, type ClientOptions } from 'ws';
import { WAIT_OPTIONS } from '../call-factories';

/** Opens a WebSocket that ends with its server process. Unlike `openSocket`, it works in concurrent tests. */
export async function openClientSocket(url: string, options?: ClientOptions) {
  const socket = new WebSocket(url, options);
  const messages: Record<string, unknown>[] = [];
  socket.on('message', (data) => messages.push(JSON.parse(data.toString())));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  return {
    socket,
    closeCode,
    sendMessage: (message: unknown) => socket.send(JSON.stringify(message)),
    /** Returns the latest message of `type`, once there is one. */
    waitForMessage: (type: string) =>
      vi.waitUntil(() => messages.findLast((message) => message.type === type), WAIT_OPTIONS),
  };
}
