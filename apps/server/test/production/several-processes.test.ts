import { sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { signInCodes } from '../../src/infrastructure/database/schema/auth';
import { createFileDeployment } from './file-deployment';
import {
  bookCall,
  callServer,
  fetchBody,
  joinParties,
  openEventSocket,
  playReply,
  sendDm,
  setRequestColumns,
  signUpParties,
  signUpUser,
  submitRequest,
  uploadReply,
} from './user-actions';

const deployment = await createFileDeployment();

let firstApi;
let secondApi;
let worker;
beforeAll(async () => {
  const environment = { RATE_LIMIT_PER_MINUTE: '20', TRUSTED_PROXIES: '127.0.0.1' };
  [firstApi, secondApi, worker] = await Promise.all(
    ['api', 'api', 'worker'].map((role) => deployment.startServer({ ...environment, PROCESS_ROLE: role })),
  );
});

/** Makes `callCount` concurrent calls, alternating between the two processes. */
function callBothProcesses(callCount, sendCall) {
  return Promise.all(Array.from({ length: callCount }, (_, index) => sendCall([firstApi, secondApi][index % 2])));
}

function countAccepted(responses) {
  return responses.filter((response) => response.status < 300).length;
}

test('processes that start together on an empty database apply each migration once', async () => {
  const { rows } = await deployment.database.execute(
    sql`select distinct count(*)::int as "runCount" from drizzle.__drizzle_migrations group by hash`,
  );

  expect(rows).toEqual([{ runCount: 1 }]);
});

test('a worker process serves no API', () => {
  expect(worker.apiUrl).toBeUndefined();
});

test('an event reaches a socket on the other process', async () => {
  const parties = await signUpParties(deployment, firstApi);
  const creatorSocket = await openEventSocket(secondApi, parties.creator);

  const requestId = await sendDm(firstApi, parties);

  expect(await creatorSocket.waitForMessage('request.created')).toEqual({ type: 'request.created', requestId });
});

test('signing out closes a socket on the other process', async () => {
  const seeker = await signUpUser(deployment, firstApi, 'seeker');
  const socket = await openEventSocket(secondApi, seeker);

  await fetchBody(firstApi, seeker, 'DELETE /v1/auth/sessions/current');

  expect(await socket.closeCode).toBe(4401);
});

test('an offer larger than a NOTIFY payload reaches the party on the other process', async () => {
  const parties = await signUpParties(deployment, firstApi);
  const requestId = await bookCall(firstApi, parties);
  await setRequestColumns(deployment, requestId, { callStart: new Date() });
  const { creator, seeker } = await joinParties({ creator: firstApi, seeker: secondApi }, parties, requestId);
  const offer = { type: 'offer', connectionId: 'first', offerId: 'first', sdp: 'a=rtcp-mux\r\n'.repeat(1000) };

  creator.sendMessage(offer);

  expect(await seeker.waitForMessage('offer')).toEqual(offer);
});

test('a reply uploaded through one process plays through the other', async () => {
  const parties = await signUpParties(deployment, firstApi);
  const requestId = await sendDm(firstApi, parties);

  await uploadReply(firstApi, parties, requestId);

  expect(await playReply(secondApi, parties, requestId)).toBe('video/mp4');
});

test('the worker process voids the hold of a DM that an API process declined', async () => {
  const parties = await signUpParties(deployment, firstApi);
  const requestId = await sendDm(firstApi, parties);

  await fetchBody(secondApi, parties.creator, `POST /v1/requests/${requestId}/decline`);

  await expect.poll(async () => (await deployment.processor.listHoldStatuses()).at(-1)).toBe('voided');
});

test('one idempotency key sent to both processes creates one request', async () => {
  const parties = await signUpParties(deployment, firstApi);

  const requestIds = await callBothProcesses(6, (api) => sendDm(api, parties, { idempotencyKey: 'same-key' }));

  expect(new Set(requestIds).size).toBe(1);
});

test('the inbox limit holds across processes', async () => {
  const parties = await signUpParties(deployment, firstApi);
  await fetchBody(firstApi, parties.creator, 'PATCH /v1/me/creator-profile', { dmActiveLimit: 1 });

  const responses = await callBothProcesses(8, (api) => submitRequest(api, parties));

  expect(countAccepted(responses)).toBe(1);
});

test('the limit of sign-in codes holds across processes', async () => {
  const responses = await callBothProcesses(8, (api) =>
    callServer(api, null, 'POST /v1/auth/codes', { email: 'limited@example.com' }),
  );

  expect(countAccepted(responses)).toBe(5);
});

test('the API rate limit of 20 calls, sign-up included, holds across processes', async () => {
  const seeker = await signUpUser(deployment, firstApi, 'seeker');

  const responses = await callBothProcesses(30, (api) => callServer(api, seeker, 'GET /v1/me'));

  expect(countAccepted(responses)).toBe(19);
});

test("sign-in limits count the address that a trusted proxy forwards, and not the proxy's", async () => {
  await deployment.database.delete(signInCodes);

  await Promise.all(
    ['192.0.2.1', '192.0.2.2'].map((clientAddress) =>
      fetch(firstApi.resolveUrl('/v1/auth/codes'), {
        method: 'POST',
        headers: { 'content-type': 'application/json', 'x-forwarded-for': clientAddress },
        body: JSON.stringify({ email: 'proxied@example.com' }),
      }),
    ),
  );

  expect(await deployment.database.selectDistinct({ hash: signInCodes.ipAddressHash }).from(signInCodes)).toHaveLength(
    2,
  );
});
