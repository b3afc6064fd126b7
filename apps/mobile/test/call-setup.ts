import type { Role } from '@reach/contracts/users';
import { waitFor } from '@testing-library/react-native';

import { api } from './render-app';

type BookedCall = Awaited<ReturnType<typeof bookCall>>;

const peerSockets: { terminate: () => void }[] = [];

afterEach(() => peerSockets.splice(0).forEach((socket) => socket.terminate()));

export async function bookCall({ minuteOffset }: { minuteOffset?: number } = {}) {
  const seeker = await api.createSeeker();
  const creator = await api.createCreator({ callEnabled: true });
  const request = await api.bookCall(seeker, creator);
  if (minuteOffset !== undefined) await api.setCallMinute(request, minuteOffset);
  return { ...request, seeker, creator };
}

/** Joins the call from outside the app, through a signaling socket of its own. */
export async function joinAsPeer(call: BookedCall, role: Role) {
  const route = `POST /v1/requests/${call.id}/call/token`;
  const { signalingUrl } = await api.callRoute<{ signalingUrl: string }>(call[role], route);
  const socket = new globalThis.host.WebSocket(signalingUrl);
  const messages: object[] = [];
  socket.on('message', (data: Buffer) => messages.push(JSON.parse(data.toString())));
  peerSockets.push(socket);

  async function waitForMessage(expectedFields: object) {
    const matcher = expect.objectContaining(expectedFields);
    await waitFor(() => expect(messages).toContainEqual(matcher));
    return messages.find((message) => matcher.asymmetricMatch(message));
  }

  await waitForMessage({ type: 'room-state' });
  return { waitForMessage, sendMessage: (message: object) => socket.send(JSON.stringify(message)) };
}
