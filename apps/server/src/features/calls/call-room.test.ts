import { createCallTokenEndpoint } from '@reach/contracts/calls';
import { describe, expect, test } from 'vitest';
import { directCallRoom } from '../../../dev/fakes/direct-call-room';
import { testCallRoom } from '../../../test/fakes';
import { WebRtcCallRoom } from './webrtc-call-room';

const TOKEN_OPTIONS = { roomId: 'room', participantId: 'seeker', expiresAt: new Date('2027-01-13T00:25:00.000Z') };
const webRtcCallRoom = new WebRtcCallRoom({ turnUrls: ['turn:127.0.0.1:3478'], turnSecret: 'test-secret' });

describe.each([
  ['WebRtcCallRoom', webRtcCallRoom],
  ['directCallRoom', directCallRoom],
  ['testCallRoom', testCallRoom],
])('the CallRoom contract: %s', (_name, callRoom) => {
  test('returns the same room for the same request', async () => {
    expect(await callRoom.createRoom('request-a')).toEqual(await callRoom.createRoom('request-a'));
  });

  test('returns another room for another request', async () => {
    expect(await callRoom.createRoom('request-a')).not.toEqual(await callRoom.createRoom('request-b'));
  });

  test('issues a token that the app accepts', async () => {
    const token = { signalingUrl: 'ws://127.0.0.1', ...(await callRoom.issueToken(TOKEN_OPTIONS)) };

    expect(createCallTokenEndpoint.response.parse(token)).toEqual(token);
  });

  test('gives TURN credentials exactly when the policy is relay', async () => {
    const { iceServers, iceTransportPolicy } = await callRoom.issueToken(TOKEN_OPTIONS);

    expect(iceServers.some((server) => server.username && server.credential)).toBe(iceTransportPolicy === 'relay');
  });
});

test("WebRtcCallRoom issues relay-only credentials in coturn's format", async () => {
  expect(await webRtcCallRoom.issueToken(TOKEN_OPTIONS)).toEqual({
    iceTransportPolicy: 'relay',
    iceServers: [
      { urls: ['turn:127.0.0.1:3478'], username: '1799799900:room-seeker', credential: 'IUcUkpTeJw09baytk9YjASqrNq4=' },
    ],
  });
});
