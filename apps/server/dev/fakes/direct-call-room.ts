import type { CallRoom } from '../../src/features/calls/call-room';

/** Connects the two parties directly, so that video flows without a TURN server. It does not hide IP addresses. */
export const directCallRoom: CallRoom = {
  createRoom: async (requestId) => ({ roomId: `direct-${requestId}` }),
  issueToken: async () => ({ iceServers: [], iceTransportPolicy: 'all' }),
};
