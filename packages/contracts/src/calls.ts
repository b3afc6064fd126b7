import { z } from 'zod';
import { addDuration, MINUTE_MS, SECOND_MS } from './durations';
import { defineEndpoint, idParamsSchema, timestampSchema } from './endpoint';
import { CALL_DURATION_MS, CALL_START_GRACE_PERIOD_MS } from './limits';

const JOIN_WINDOW_MS = 5 * MINUTE_MS;

export const CALL_HEARTBEAT_INTERVAL_MS = 3 * SECOND_MS;
/** Either side treats a signaling socket as dead after this long without a heartbeat. */
export const CALL_HEARTBEAT_TIMEOUT_MS = 10 * SECOND_MS;

/** The close code of a signaling socket whose request is no longer scheduled. */
export const CALL_ENDED_CLOSE_CODE = 4410;
/** The close code of a signaling socket whose party has joined through a newer one. */
export const CALL_REPLACED_CLOSE_CODE = 4409;

/** Returns the first instant at which a party can join. */
export function getJoinOpenTime(callStart: Date): Date {
  return addDuration(callStart, -JOIN_WINDOW_MS);
}

/** Returns the instant at which the room closes: the end of a started call, otherwise the Creator's deadline. */
export function getRoomCloseTime(callStart: Date, startedAt: Date | null): Date {
  return startedAt ? addDuration(startedAt, CALL_DURATION_MS) : addDuration(callStart, CALL_START_GRACE_PERIOD_MS);
}

const callTokenSchema = z.object({
  /** Holds a short-lived signature. Opening it as a WebSocket joins the call. */
  signalingUrl: z.string(),
  iceServers: z.array(
    z.object({ urls: z.array(z.string()), username: z.string().optional(), credential: z.string().optional() }),
  ),
  iceTransportPolicy: z.enum(['relay', 'all']),
});
export type CallToken = z.output<typeof callTokenSchema>;

export const createCallTokenEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/requests/:id/call/token',
  summary: 'Get the signaling URL and ICE configuration of a call that is open for joining',
  access: 'user',
  params: idParamsSchema,
  response: callTokenSchema,
});

const identifierSchema = z.string().max(64);

/** A message that the server forwards to the other party. The Seeker asks for offers, and the Creator makes them. */
const signalSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('offer-request'), connectionId: identifierSchema.nullable() }),
  z.object({ type: z.literal('offer'), connectionId: identifierSchema, offerId: identifierSchema, sdp: z.string() }),
  z.object({ type: z.literal('answer'), offerId: identifierSchema, sdp: z.string() }),
  z.object({
    type: z.literal('candidate'),
    candidate: z.string().max(1024),
    sdpMid: identifierSchema.nullable(),
    sdpMLineIndex: z.int().nullable(),
  }),
  z.object({ type: z.literal('track-state'), isCameraEnabled: z.boolean(), isMicrophoneEnabled: z.boolean() }),
  z.object({ type: z.literal('hang-up') }),
]);
export type Signal = z.output<typeof signalSchema>;

const mediaReportSchema = z.object({ type: z.literal('media-report'), result: z.enum(['connected', 'failed']) });
export type MediaReport = z.output<typeof mediaReportSchema>;

export const callClientMessageSchema = z.union([signalSchema, mediaReportSchema]);
export type CallClientMessage = z.output<typeof callClientMessageSchema>;

const roomStateSchema = z.object({
  type: z.literal('room-state'),
  startedAt: timestampSchema.nullable(),
  endsAt: timestampSchema.nullable(),
  /** Identifies the recipient's socket, so it changes with every reconnection. */
  presenceId: z.string(),
  /** Identifies the other party's socket. Null while they are absent. */
  peerPresenceId: z.string().nullable(),
  havePartiesMet: z.boolean(),
  /** Whether the call is refunded if nobody joins or leaves from now on. */
  isRefundExpected: z.boolean(),
  /** Until when the recipient must stay for that outcome to hold. Null when leaving changes nothing. */
  stayUntil: timestampSchema.nullable(),
  /** From when the Creator can leave and still be paid. Null while a refund is expected. */
  feeSecuredAt: timestampSchema.nullable(),
});
export type RoomState = z.output<typeof roomStateSchema>;

/** An app cannot observe WebSocket pings, so each comes with this message. */
const heartbeatSchema = z.object({ type: z.literal('heartbeat'), serverTimeMs: z.int() });

export const callServerMessageSchema = z.union([roomStateSchema, heartbeatSchema, signalSchema]);
export type CallServerMessage = z.output<typeof callServerMessageSchema>;
