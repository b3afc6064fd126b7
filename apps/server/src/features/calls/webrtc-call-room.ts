import { createHmac } from 'node:crypto';
import { getUnixTime } from 'date-fns';
import type { CallRoom, CallRoomToken, CallRoomTokenOptions } from './call-room';

interface TurnSettings {
  /** `turn:` and `turns:` URLs of coturn. */
  turnUrls: string[];
  /** The value of coturn's `static-auth-secret`. */
  turnSecret: string;
}

/** Relays all media through coturn, so that neither party learns the other's IP address. */
export class WebRtcCallRoom implements CallRoom {
  constructor(private readonly settings: TurnSettings) {}

  /** coturn keeps no rooms: the id only names the credentials, to which its per-user quota applies. */
  async createRoom(requestId: string): Promise<{ roomId: string }> {
    return { roomId: requestId };
  }

  /** Issues time-limited credentials in the format of coturn's `use-auth-secret`. */
  async issueToken({ roomId, participantId, expiresAt }: CallRoomTokenOptions): Promise<CallRoomToken> {
    const username = `${getUnixTime(expiresAt)}:${roomId}-${participantId}`;
    const credential = createHmac('sha1', this.settings.turnSecret).update(username).digest('base64');
    return { iceServers: [{ urls: this.settings.turnUrls, username, credential }], iceTransportPolicy: 'relay' };
  }
}
