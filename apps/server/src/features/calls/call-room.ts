/** What one party needs to connect its media. */
export interface CallRoomToken {
  iceServers: { urls: string[]; username?: string; credential?: string }[];
  iceTransportPolicy: 'relay' | 'all';
}

export interface CallRoom {
  createRoom(requestId: string): Promise<{ roomId: string }>;
  issueToken(options: { roomId: string; participantId: string; expiresAt: Date }): Promise<CallRoomToken>;
}
