import type { Signal } from '@reach/contracts/calls';

import type { IceConfiguration, LocalStream, PeerConnection, PeerConnectionState } from '../../../device/call-media';

type NegotiationSignal = Exclude<Signal, { type: 'track-state' }>;

interface MediaNegotiatorOptions {
  localStream: LocalStream;
  sendSignal: (signal: Signal) => void;
  onStateChange: (state: PeerConnectionState) => void;
  onRemoteStream: (streamId: string) => void;
}

/** Both parties know their two ends of a connection by the same `id`. */
interface MediaConnection {
  id: string;
  peerConnection: PeerConnection;
}

function createIdentifier(): string {
  return Math.random().toString(36).slice(2);
}

/**
 * Keeps one peer connection negotiated with the other party. One side only asks for offers and the other only makes
 * them, so two offers never collide.
 */
export class MediaNegotiator {
  /** Until a token replaces it, no candidate can be gathered. */
  iceConfiguration: IceConfiguration = { iceServers: [], iceTransportPolicy: 'relay' };
  private connection: MediaConnection | null = null;
  private pendingOfferId: string | null = null;
  private lastTask = Promise.resolve();
  private isStopped = false;

  constructor(private readonly options: MediaNegotiatorOptions) {}

  /** Asks for an ICE restart of the current connection, or for a new one if either side has none. */
  requestOffer(): void {
    this.options.sendSignal({ type: 'offer-request', connectionId: this.connection?.id ?? null });
  }

  handleSignal(signal: NegotiationSignal): void {
    this.enqueueTask(() => this.applySignal(signal));
  }

  closeConnection(): void {
    const { connection } = this;
    if (!connection) return;
    this.connection = null;
    connection.peerConnection.close();
    this.options.onStateChange('closed');
  }

  stopNegotiation(): void {
    this.isStopped = true;
    this.closeConnection();
  }

  private async applySignal(signal: NegotiationSignal): Promise<void> {
    switch (signal.type) {
      case 'offer-request':
        return this.sendOffer(signal.connectionId);
      case 'offer':
        return this.answerOffer(signal);
      case 'answer':
        return this.acceptAnswer(signal);
      case 'candidate':
        return this.addCandidate(signal);
      case 'hang-up':
        return this.closeConnection();
    }
  }

  private async sendOffer(remoteConnectionId: string | null): Promise<void> {
    const sharedConnection = this.connection?.id === remoteConnectionId ? this.connection : null;
    sharedConnection?.peerConnection.restartIce(this.iceConfiguration);
    const { id: connectionId, peerConnection } = sharedConnection ?? this.openConnection(createIdentifier());
    const { sdp } = await peerConnection.createOffer();
    this.pendingOfferId = createIdentifier();
    this.options.sendSignal({ type: 'offer', connectionId, offerId: this.pendingOfferId, sdp });
  }

  private async answerOffer({ connectionId, offerId, sdp }: Extract<Signal, { type: 'offer' }>): Promise<void> {
    const { peerConnection } =
      this.connection?.id === connectionId ? this.connection : this.openConnection(connectionId);
    await peerConnection.setRemoteDescription({ type: 'offer', sdp });
    const answer = await peerConnection.createAnswer();
    this.options.sendSignal({ type: 'answer', offerId, sdp: answer.sdp });
  }

  /** Ignores the answer to an offer that a later offer has replaced. */
  private async acceptAnswer({ offerId, sdp }: Extract<Signal, { type: 'answer' }>): Promise<void> {
    if (offerId !== this.pendingOfferId) return;
    this.pendingOfferId = null;
    await this.connection?.peerConnection.setRemoteDescription({ type: 'answer', sdp });
  }

  private async addCandidate({ type, ...candidate }: Extract<Signal, { type: 'candidate' }>): Promise<void> {
    // A candidate of a replaced description is rejected, which does not affect the current one.
    await this.connection?.peerConnection.addIceCandidate(candidate).catch(() => undefined);
  }

  private openConnection(id: string): MediaConnection {
    const { localStream, sendSignal, onStateChange, onRemoteStream } = this.options;
    const isCurrent = (): boolean => this.connection?.id === id;
    this.closeConnection();
    const peerConnection = localStream.createPeerConnection({
      iceConfiguration: this.iceConfiguration,
      // Gathering starts before the description has been sent, so candidates wait behind that task.
      onIceCandidate: (candidate) =>
        this.enqueueTask(() => {
          if (isCurrent()) sendSignal({ type: 'candidate', ...candidate });
        }),
      onConnectionStateChange: (state) => {
        if (isCurrent()) onStateChange(state);
      },
      onRemoteStream: (streamId) => {
        if (isCurrent()) onRemoteStream(streamId);
      },
    });
    this.connection = { id, peerConnection };
    return this.connection;
  }

  /** Runs negotiation steps one at a time. A failed step discards the connection, so the next offer starts a new one. */
  private enqueueTask(runTask: () => Promise<void> | void): void {
    this.lastTask = this.lastTask
      .then(() => (this.isStopped ? undefined : runTask()))
      .catch(() => {
        this.closeConnection();
        this.options.onStateChange('failed');
      });
  }
}
