import path from 'node:path';
import { HOUR_MS } from '@reach/contracts/durations';
import type { Role } from '@reach/contracts/users';
import { eq } from 'drizzle-orm';
import { vi } from 'vitest';
import { SAMPLE_VIDEO } from '../../dev/demo/sample-media';
import { requests } from '../../src/infrastructure/database/schema/requests';
import { openClientSocket, WAIT_OPTIONS } from '../client-socket';
import { ALWAYS_AVAILABLE, buildCreatorProfile, createUniqueName } from '../factories';
import { putFile } from '../reply-factories';
import type { Deployment } from './deployment';
import type { ServerProcess } from './server-process';

export type Parties = Awaited<ReturnType<typeof signUpParties>>;
type Caller = { token: string } | null;

/** Calls `route`, such as "GET /v1/me", over HTTP. Without `idempotencyKey`, each call has a new one. */
export async function callServer(server: ServerProcess, caller: Caller, route: string, input?: object) {
  const [method, url] = route.split(' ');
  const { idempotencyKey = crypto.randomUUID(), ...payload } = input ?? {};
  const response = await fetch(server.resolveUrl(url), {
    method,
    body: input && JSON.stringify(payload),
    headers: {
      'content-type': 'application/json',
      'idempotency-key': idempotencyKey,
      ...(caller && { authorization: `Bearer ${caller.token}` }),
    },
  });
  const text = await response.text();
  return { status: response.status, body: text ? JSON.parse(text) : null };
}

/** Returns the response's body, and throws unless its status is 2xx. */
export function getSuccessBody({ status, body }: Awaited<ReturnType<typeof callServer>>) {
  if (status >= 300) throw new Error(`API call failed: status=${status}, body=${JSON.stringify(body)}`);
  return body;
}

export async function fetchBody(...parameters: Parameters<typeof callServer>) {
  return getSuccessBody(await callServer(...parameters));
}

/** Signs in with the code that the SMTP server received, and creates the user. */
export async function signUpUser(deployment: Deployment, server: ServerProcess, role: Role) {
  const email = `${createUniqueName(role)}@example.com`;
  await fetchBody(server, null, 'POST /v1/auth/codes', { email });
  const [, code] = deployment.smtp.messages.find(({ to }) => to === email)!.source.match(/^Subject: (\d{6}) /m)!;
  const { token } = await fetchBody(server, null, 'POST /v1/auth/sessions', { email, code });
  const { id } = await fetchBody(server, { token }, 'POST /v1/me', {
    role,
    displayName: 'Mia',
    hasAcceptedTerms: true,
  });
  return { id, email, token };
}

/** Signs up a Seeker with a working card, and a Creator who takes DMs and calls at all times. */
export async function signUpParties(deployment: Deployment, server: ServerProcess) {
  const creator = await signUpUser(deployment, server, 'creator');
  const { handle } = await fetchBody(server, creator, 'POST /v1/me/creator-profile', buildCreatorProfile());
  await fetchBody(server, creator, 'PATCH /v1/me/creator-profile', { callEnabled: true });
  await fetchBody(server, creator, 'PUT /v1/me/availability', { ranges: ALWAYS_AVAILABLE });

  const seeker = await signUpUser(deployment, server, 'seeker');
  const setup = await fetchBody(server, seeker, 'POST /v1/card-setups', { returnUrl: 'reach://cards' });
  await deployment.processor.tokenizer.enterCard(path.posix.basename(setup.url), 'approve');
  const card = await fetchBody(server, seeker, `POST /v1/card-setups/${setup.id}/complete`);
  return { creator: { ...creator, handle }, seeker: { ...seeker, paymentMethodId: card.id } };
}

/** Submits a DM, or whatever `overrides` makes of it, and returns the response. */
export function submitRequest(server: ServerProcess, { seeker, creator }: Parties, overrides: object = {}) {
  return callServer(server, seeker, 'POST /v1/requests', {
    type: 'dm',
    creatorHandle: creator.handle,
    body: 'How do I pace my first marathon?',
    expectedFee: 5000,
    paymentMethodId: seeker.paymentMethodId,
    ...overrides,
  });
}

/** Returns the id of a new pending DM. */
export async function sendDm(...parameters: Parameters<typeof submitRequest>): Promise<string> {
  return getSuccessBody(await submitRequest(...parameters)).id;
}

/** Returns the id of a new call that starts in about 30 hours. */
export async function bookCall(server: ServerProcess, parties: Parties): Promise<string> {
  const callStart = new Date((Math.floor(Date.now() / HOUR_MS) + 30) * HOUR_MS);
  return getSuccessBody(await submitRequest(server, parties, { type: 'call', expectedFee: 15_000, callStart })).id;
}

/** The production clock cannot be moved, so a test moves a request's instants instead. */
export async function setRequestColumns({ database }: Deployment, requestId: string, columns: object) {
  await database.update(requests).set(columns).where(eq(requests.id, requestId));
}

export function fetchRequest(server: ServerProcess, { seeker }: Parties, requestId: string) {
  return fetchBody(server, seeker, `GET /v1/requests/${requestId}`);
}

export async function fetchUploadUrl(server: ServerProcess, { creator }: Parties, requestId: string) {
  const { videoUploadUrl } = await fetchBody(server, creator, `POST /v1/requests/${requestId}/reply/upload-url`);
  return server.resolveUrl(videoUploadUrl);
}

export async function uploadReply(server: ServerProcess, parties: Parties, requestId: string) {
  return putFile(await fetchUploadUrl(server, parties, requestId), SAMPLE_VIDEO);
}

export async function fetchPlaybackUrl(server: ServerProcess, { seeker }: Parties, requestId: string) {
  const { url } = await fetchBody(server, seeker, `POST /v1/requests/${requestId}/reply/playback-url`);
  return server.resolveUrl(url);
}

/** Plays the reply as the Seeker, and returns the response's content type. */
export async function playReply(server: ServerProcess, parties: Parties, requestId: string) {
  const response = await fetch(await fetchPlaybackUrl(server, parties, requestId));
  return (await response.blob()).type;
}

export async function openEventSocket(server: ServerProcess, { token }: NonNullable<Caller>, options?: object) {
  const client = await openClientSocket(server.resolveUrl('/v1/events'), options);
  client.sendMessage({ type: 'authenticate', token });
  await client.waitForMessage('ready');
  return client;
}

export async function joinCall(server: ServerProcess, caller: NonNullable<Caller>, requestId: string) {
  const { signalingUrl } = await fetchBody(server, caller, `POST /v1/requests/${requestId}/call/token`);
  const client = await openClientSocket(server.resolveUrl(signalingUrl));
  return { ...client, firstRoomState: await client.waitForMessage('room-state') };
}

/** Joins each party to the call through the process that `servers` gives for its role, and waits until they meet. */
export async function joinParties(servers: Record<Role, ServerProcess>, parties: Parties, requestId: string) {
  const creator = await joinCall(servers.creator, parties.creator, requestId);
  const seeker = await joinCall(servers.seeker, parties.seeker, requestId);
  await vi.waitUntil(
    async () => (await creator.waitForMessage('room-state')).peerPresenceId === seeker.firstRoomState.presenceId,
    WAIT_OPTIONS,
  );
  return { creator, seeker };
}
