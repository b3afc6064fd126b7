import type { CallServerMessage, CallToken, RoomState } from '@reach/contracts/calls';
import { MINUTE_MS, SECOND_MS } from '@reach/contracts/durations';
import type { Role } from '@reach/contracts/users';

import { getServerTime, recordServerTime } from '../../../api/server-time';
import type { LocalStream, PeerConnectionState } from '../../../device/call-media';
import { getRemainingMs } from '../../../format/durations';
import { MediaNegotiator } from './media-negotiator';
import { SignalingChannel } from './signaling-channel';

const RETRY_TIMEOUT_MS = 2 * MINUTE_MS;
const MEDIA_TIMEOUT_MS = 15 * SECOND_MS;

export interface TrackState {
  isCameraEnabled: boolean;
  isMicrophoneEnabled: boolean;
}

export interface CallState {
  /** `joining` precedes the first room state; `waiting` is alone in the room; `connecting` negotiates media. */
  status: 'joining' | 'waiting' | 'connecting' | 'connected' | 'retrying';
  room: RoomState | null;
  /** Null unless media is connected. */
  remoteStreamId: string | null;
  remoteTracks: TrackState;
}

/** `failed` follows 2 minutes of retries; `replaced` means that this party joined from another device. */
export type DisconnectReason = 'ended' | 'failed' | 'replaced';

const ENABLED_TRACKS: TrackState = { isCameraEnabled: true, isMicrophoneEnabled: true };

export const INITIAL_CALL_STATE: CallState = {
  status: 'joining',
  room: null,
  remoteStreamId: null,
  remoteTracks: ENABLED_TRACKS,
};

interface CallConnectionOptions {
  role: Role;
  localStream: LocalStream;
  fetchToken: (abortSignal: AbortSignal) => Promise<CallToken>;
  onStateChange: (state: CallState) => void;
  /** Called at most once, and not after `leaveCall`. */
  onDisconnect: (reason: DisconnectReason) => void;
}

/** One party's side of a call: keeps signaling and media connected until the call ends or retries run out. */
export class CallConnection {
  private readonly channel: SignalingChannel;
  private readonly negotiator: MediaNegotiator;
  private room: RoomState | null = null;
  private mediaStatus: 'pending' | 'connected' | 'failing' = 'pending';
  private isSignalingFailing = false;
  private hasLeft = false;
  private remoteStreamId: string | null = null;
  private remoteTracks = ENABLED_TRACKS;
  private localTracks = ENABLED_TRACKS;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;
  private mediaTimeout: ReturnType<typeof setTimeout> | undefined;
  private endTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: CallConnectionOptions) {
    this.channel = new SignalingChannel({
      fetchToken: options.fetchToken,
      onToken: ({ iceServers, iceTransportPolicy }) => {
        this.negotiator.iceConfiguration = { iceServers, iceTransportPolicy };
      },
      onMessage: (message) => this.handleMessage(message),
      onFailure: () => {
        this.isSignalingFailing = true;
        // The forecast assumed that this party stays, and the server now counts them as absent.
        this.room = this.room && { ...this.room, feeSecuredAt: null };
        this.publishState();
      },
      onRefusal: (reason) => this.abortCall(reason),
    });
    this.negotiator = new MediaNegotiator({
      localStream: options.localStream,
      sendSignal: (signal) => this.channel.sendMessage(signal),
      onStateChange: (state) => this.handleMediaState(state),
      onRemoteStream: (streamId) => {
        this.remoteStreamId = streamId;
        this.publishState();
      },
    });
  }

  /** Call it again after a network change, which leaves the previous socket dead without closing it. */
  joinCall(): void {
    if (!this.hasLeft) void this.channel.openSocket();
  }

  setLocalTracks(tracks: TrackState): void {
    this.localTracks = tracks;
    this.channel.sendMessage({ type: 'track-state', ...tracks });
  }

  leaveCall(): void {
    this.hasLeft = true;
    for (const timeout of [this.retryTimeout, this.mediaTimeout, this.endTimeout]) clearTimeout(timeout);
    this.channel.sendMessage({ type: 'hang-up' });
    this.channel.closeSocket();
    this.negotiator.stopNegotiation();
  }

  private abortCall(reason: DisconnectReason): void {
    this.leaveCall();
    this.options.onDisconnect(reason);
  }

  private handleMessage(message: CallServerMessage): void {
    switch (message.type) {
      case 'heartbeat':
        recordServerTime(message.serverTimeMs);
        return this.scheduleEnd();
      case 'room-state':
        return this.handleRoomState(message);
      case 'track-state':
        this.remoteTracks = message;
        return this.publishState();
      default:
        return this.negotiator.handleSignal(message);
    }
  }

  private handleRoomState(room: RoomState): void {
    const hasNewSocket = room.presenceId !== this.room?.presenceId || room.peerPresenceId !== this.room.peerPresenceId;
    this.room = room;
    this.isSignalingFailing = false;
    if (hasNewSocket && room.peerPresenceId) this.synchronizeWithPeer();
    this.scheduleEnd();
    this.publishState();
  }

  /** Repeats everything that was lost while either party had no socket. */
  private synchronizeWithPeer(): void {
    this.channel.sendMessage({ type: 'track-state', ...this.localTracks });
    if (this.mediaStatus === 'connected') this.channel.sendMessage({ type: 'media-report', result: 'connected' });
    this.negotiateMedia();
  }

  private negotiateMedia(): void {
    if (this.options.role === 'seeker') this.negotiator.requestOffer();
    this.restartMediaTimeout();
  }

  private restartMediaTimeout(): void {
    clearTimeout(this.mediaTimeout);
    this.mediaTimeout = setTimeout(() => this.handleMediaTimeout(), MEDIA_TIMEOUT_MS);
  }

  private handleMediaTimeout(): void {
    if (this.mediaStatus === 'connected' || !this.room?.peerPresenceId) return;
    this.mediaStatus = 'failing';
    this.channel.sendMessage({ type: 'media-report', result: 'failed' });
    // An ICE restart cannot repair every failure, so the Seeker's next request is for a new connection.
    if (this.options.role === 'seeker') this.negotiator.closeConnection();
    this.negotiateMedia();
    this.publishState();
  }

  private handleMediaState(state: PeerConnectionState): void {
    if (this.hasLeft) return;
    const wasConnected = this.mediaStatus === 'connected';
    if (state === 'connected') {
      this.mediaStatus = 'connected';
      this.channel.sendMessage({ type: 'media-report', result: 'connected' });
    } else if (state === 'disconnected' || state === 'failed') {
      this.mediaStatus = 'failing';
      if (wasConnected) this.negotiateMedia();
    } else if (wasConnected) {
      this.mediaStatus = 'pending';
      this.restartMediaTimeout();
    }
    this.publishState();
  }

  /** A TURN allocation outlives its credentials, so the app hangs up at `endsAt` even without the server. */
  private scheduleEnd(): void {
    if (!this.room?.endsAt) return;
    clearTimeout(this.endTimeout);
    this.endTimeout = setTimeout(() => this.abortCall('ended'), getRemainingMs(this.room.endsAt, getServerTime()));
  }

  private getStatus(): CallState['status'] {
    if (this.isSignalingFailing) return 'retrying';
    if (this.mediaStatus === 'connected') return 'connected';
    if (!this.room) return 'joining';
    if (!this.room.peerPresenceId) return 'waiting';
    return this.mediaStatus === 'failing' ? 'retrying' : 'connecting';
  }

  private publishState(): void {
    const status = this.getStatus();
    // Media does not pass through the API server, so an outage there is no reason to end a working call.
    if (status === 'retrying' && this.mediaStatus !== 'connected') {
      this.retryTimeout ??= setTimeout(() => this.abortCall('failed'), RETRY_TIMEOUT_MS);
    } else {
      clearTimeout(this.retryTimeout);
      this.retryTimeout = undefined;
    }
    const remoteStreamId = this.mediaStatus === 'connected' ? this.remoteStreamId : null;
    this.options.onStateChange({ status, room: this.room, remoteStreamId, remoteTracks: this.remoteTracks });
  }
}
