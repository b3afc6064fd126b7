import {
  CALL_ENDED_CLOSE_CODE,
  CALL_HEARTBEAT_TIMEOUT_MS,
  CALL_REPLACED_CLOSE_CODE,
  callServerMessageSchema,
  type CallClientMessage,
  type CallServerMessage,
  type CallToken,
} from '@reach/contracts/calls';
import { SECOND_MS } from '@reach/contracts/durations';

import { hasErrorCode } from '../../../api/errors';

/** There is no backoff, because every second without a socket is paid time. */
const RECONNECT_DELAY_MS = SECOND_MS;

type RefusalReason = 'ended' | 'replaced';

interface SignalingChannelOptions {
  fetchToken: (abortSignal: AbortSignal) => Promise<CallToken>;
  onToken: (token: CallToken) => void;
  onMessage: (message: CallServerMessage) => void;
  /** The socket was lost or could not be opened, and another attempt follows. */
  onFailure: () => void;
  /** The server will not accept this party again, so no attempt follows. */
  onRefusal: (reason: RefusalReason) => void;
}

/** The call's WebSocket. Reconnects, with a new token each time, until it is closed. */
export class SignalingChannel {
  private socket: WebSocket | undefined;
  private tokenAbortController: AbortController | undefined;
  /** Either the heartbeat timeout or the delay before the next attempt. */
  private timeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: SignalingChannelOptions) {}

  /** Replaces any current socket. Never rejects. */
  async openSocket(): Promise<void> {
    this.closeSocket();
    const abortController = new AbortController();
    this.tokenAbortController = abortController;
    this.restartHeartbeatTimeout();
    try {
      const token = await this.options.fetchToken(abortController.signal);
      if (abortController.signal.aborted) return;
      this.options.onToken(token);
      this.socket = new WebSocket(token.signalingUrl);
      this.socket.onmessage = ({ data }) => this.handleMessage(data);
      this.socket.onclose = ({ code }) => this.handleClose(code);
    } catch (error) {
      if (abortController.signal.aborted) return;
      if (hasErrorCode(error, 'request_closed')) this.handleRefusal('ended');
      else this.handleFailure();
    }
  }

  /** Drops `message` while there is no socket. Each side repeats its state after a reconnection. */
  sendMessage(message: CallClientMessage): void {
    if (this.socket?.readyState === WebSocket.OPEN) this.socket.send(JSON.stringify(message));
  }

  closeSocket(): void {
    clearTimeout(this.timeout);
    this.tokenAbortController?.abort();
    if (!this.socket) return;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
  }

  private restartHeartbeatTimeout(): void {
    clearTimeout(this.timeout);
    this.timeout = setTimeout(() => this.handleFailure(), CALL_HEARTBEAT_TIMEOUT_MS);
  }

  private handleMessage(json: string): void {
    this.restartHeartbeatTimeout();
    // A newer server can send message types that this version does not know.
    const { data: message } = callServerMessageSchema.safeParse(JSON.parse(json));
    if (message) this.options.onMessage(message);
  }

  private handleClose(closeCode: number | undefined): void {
    if (closeCode === CALL_ENDED_CLOSE_CODE) this.handleRefusal('ended');
    else if (closeCode === CALL_REPLACED_CLOSE_CODE) this.handleRefusal('replaced');
    else this.handleFailure();
  }

  private handleRefusal(reason: RefusalReason): void {
    this.closeSocket();
    this.options.onRefusal(reason);
  }

  private handleFailure(): void {
    this.closeSocket();
    this.timeout = setTimeout(() => void this.openSocket(), RECONNECT_DELAY_MS);
    this.options.onFailure();
  }
}
