import type { WebSocket } from '@fastify/websocket';
import {
  CALL_ENDED_CLOSE_CODE,
  CALL_HEARTBEAT_INTERVAL_MS,
  CALL_HEARTBEAT_TIMEOUT_MS,
  CALL_REPLACED_CLOSE_CODE,
  callClientMessageSchema,
  type CallServerMessage,
  type Signal,
} from '@reach/contracts/calls';
import { addDuration, SECOND_MS } from '@reach/contracts/durations';
import { min } from 'date-fns';
import type { RawData } from 'ws';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../infrastructure/database/database';
import {
  INTERNAL_ERROR_CLOSE_CODE,
  POLICY_VIOLATION_CLOSE_CODE,
  SERVICE_RESTART_CLOSE_CODE,
} from '../../infrastructure/http/socket-close-codes';
import { parseSocketMessage } from '../../infrastructure/http/socket-message';
import { lockRequest } from '../requests/request-store';
import { advanceCall } from './call-lifecycle';
import { leaveCall, recordMediaReport, type Participant } from './participation';
import { recordHeartbeat, type Departure } from './presences';
import { removeNonRelayAddresses } from './relay-filter';
import { getNextDeadline, toRoomState } from './room-state';
import { consumeSignal, publishSignal } from './signals';

const CLOCK_CHECK_INTERVAL_MS = SECOND_MS;
/** Nothing is published when the other party's process dies, so the room is also read periodically. */
const MAX_REFRESH_INTERVAL_MS = 15 * SECOND_MS;
const MAX_MESSAGES_PER_HEARTBEAT = 200;
const INTERRUPTION_CLOSE_CODES = [INTERNAL_ERROR_CLOSE_CODE, SERVICE_RESTART_CLOSE_CODE];

/** One party's signaling socket, from the upgrade until its presence has ended. */
export class SignalingConnection {
  private readonly timers: NodeJS.Timeout[];
  /** Database work runs in arrival order, because a candidate is useless before its offer. */
  private lastTask = Promise.resolve();
  private isClosed = false;
  private messageCount = 0;
  private lastPong: { businessTime: Date; systemTimeMs: number };
  private nextRefreshAt: Date | null = null;
  private peerPresenceId: string | null = null;

  constructor(
    private readonly context: ServerContext,
    private readonly socket: WebSocket,
    readonly participant: Participant,
  ) {
    this.lastPong = { businessTime: context.clock.getNow(), systemTimeMs: Date.now() };
    this.timers = [
      setInterval(() => this.checkClock(), CLOCK_CHECK_INTERVAL_MS),
      setInterval(() => this.sendHeartbeat(), CALL_HEARTBEAT_INTERVAL_MS),
    ];
    socket.on('message', (data) => this.handleMessage(data));
    socket.on('pong', () => this.handlePong());
    socket.once('close', () => this.leaveRoom({ leftAt: context.clock.getNow(), isInterrupted: false }));
    this.sendHeartbeat();
    this.refreshRoomState();
  }

  /** Applies any due deadline, then sends the room's state, or closes the socket if it no longer belongs there. */
  refreshRoomState(): void {
    const { requestId, role, presenceId } = this.participant;
    const { database, clock } = this.context;
    this.nextRefreshAt = null;
    this.enqueueTask(async () => {
      if (this.isClosed) return;
      const call = await runTransaction(database, async (transaction) =>
        advanceCall(transaction, await lockRequest(transaction, requestId), clock.getNow()),
      );
      if (!call) return this.closeSocket(CALL_ENDED_CLOSE_CODE);
      const latestPresence = call.presences.findLast((presence) => presence.role === role);
      if (latestPresence?.id !== presenceId) return this.closeSocket(CALL_REPLACED_CLOSE_CODE);

      const roomState = toRoomState(call, this.participant);
      this.peerPresenceId = roomState.peerPresenceId;
      this.nextRefreshAt = min([getNextDeadline(call), addDuration(clock.getNow(), MAX_REFRESH_INTERVAL_MS)]);
      this.sendMessage(roomState);
    });
  }

  deliverSignal(signalId: string): void {
    this.enqueueTask(async () => {
      const signal = await consumeSignal(this.context.database, signalId);
      if (signal) this.sendMessage(signal);
    });
  }

  closeSocket(closeCode: number): void {
    this.socket.close(closeCode);
    this.leaveRoom({
      leftAt: this.context.clock.getNow(),
      isInterrupted: INTERRUPTION_CLOSE_CODES.includes(closeCode),
    });
  }

  /** Resolves when the database work queued so far has finished. */
  waitForTasks(): Promise<void> {
    return this.lastTask;
  }

  private checkClock(): void {
    if (this.nextRefreshAt && this.context.clock.getNow() >= this.nextRefreshAt) this.refreshRoomState();
  }

  private sendHeartbeat(): void {
    if (Date.now() - this.lastPong.systemTimeMs > CALL_HEARTBEAT_TIMEOUT_MS) {
      this.leaveRoom({ leftAt: this.lastPong.businessTime, isInterrupted: false });
      this.socket.terminate();
      return;
    }
    this.messageCount = 0;
    this.socket.ping();
    this.sendMessage({ type: 'heartbeat', serverTimeMs: this.context.clock.getNow().getTime() });
  }

  private countMessage(): void {
    this.messageCount += 1;
    if (this.messageCount > MAX_MESSAGES_PER_HEARTBEAT) this.closeSocket(POLICY_VIOLATION_CLOSE_CODE);
  }

  private handlePong(): void {
    this.countMessage();
    const businessTime = this.context.clock.getNow();
    this.lastPong = { businessTime, systemTimeMs: Date.now() };
    this.enqueueTask(() => recordHeartbeat(this.context.database, this.participant.presenceId, businessTime));
  }

  /** A message that this version does not know is ignored, so that it cannot end a paid call. */
  private handleMessage(data: RawData): void {
    this.countMessage();
    const message = parseSocketMessage(data, callClientMessageSchema);
    if (message?.type === 'media-report') {
      this.enqueueTask(() => recordMediaReport(this.context, this.participant.requestId, message));
    } else if (message) {
      this.enqueueTask(() => this.forwardSignal(message));
    }
  }

  private async forwardSignal(signal: Signal): Promise<void> {
    const { requestId, isRelayOnly } = this.participant;
    const filteredSignal = isRelayOnly ? removeNonRelayAddresses(signal) : signal;
    if (!filteredSignal || !this.peerPresenceId) return;
    await publishSignal(this.context.database, { requestId, presenceId: this.peerPresenceId }, filteredSignal);
  }

  private leaveRoom(departure: Departure): void {
    this.timers.forEach(clearInterval);
    this.enqueueTask(() => leaveCall(this.context, this.participant, departure));
    this.isClosed = true;
  }

  private sendMessage(message: CallServerMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  /** A failed task closes the socket, so that the app reconnects and starts from the stored state. */
  private enqueueTask(runTask: () => Promise<void>): void {
    if (this.isClosed) return;
    this.lastTask = this.lastTask.then(runTask).catch((err: unknown) => {
      this.context.logger.error({ err, requestId: this.participant.requestId }, 'Signaling task failed');
      this.closeSocket(INTERNAL_ERROR_CLOSE_CODE);
    });
  }
}
