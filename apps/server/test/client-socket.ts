import { once } from 'node:events';
import { vi } from 'vitest';
import { WebSocket, type ClientOptions } from 'ws';

export const WAIT_OPTIONS = { timeout: 20_000, interval: 10 };

/** Opens a WebSocket that collects its JSON messages. Unlike `openSocket`, it works in concurrent tests. */
export async function openClientSocket(url: string, options?: ClientOptions) {
  const socket = new WebSocket(url, options);
  const messages: Record<string, unknown>[] = [];
  socket.on('message', (data) => messages.push(JSON.parse(data.toString())));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  const listMessages = (type: string) => messages.filter((message) => message.type === type);
  await once(socket, 'open');
  return {
    socket,
    messages,
    listMessages,
    closeCode,
    sendMessage: (message: unknown) => socket.send(JSON.stringify(message)),
    /** Returns the latest message of `type`, once there is one. */
    waitForMessage: (type: string) => vi.waitUntil(() => listMessages(type).at(-1), WAIT_OPTIONS),
  };
}
