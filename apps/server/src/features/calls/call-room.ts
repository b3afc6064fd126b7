import type { CallToken } from '@reach/contracts/calls';

/** What one party needs to connect its media. */
export type CallRoomToken = Pick<CallToken, 'iceServers' | 'iceTransportPolicy'>;

export interface CallRoomTokenOptions {
  roomId: string;
  participantId: string;
  expiresAt: Date;
}

export interface CallRoom {
  /** Idempotent: every call with the same `requestId` returns the same room. */
  createRoom(requestId: string): Promise<{ roomId: string }>;
  issueToken(options: CallRoomTokenOptions): Promise<CallRoomToken>;
}
