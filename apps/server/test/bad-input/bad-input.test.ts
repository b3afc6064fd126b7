import { beforeEach, describe, expect, test } from 'vitest';
import { createSession } from '../../src/features/auth/sessions';
import { createServer } from '../../src/server';
import { fetchResult, getToken, openSocket } from '../api-client';
import { createJoinedCall } from '../call-factories';
import { createAccount, createCreator, createPendingDm, createUniqueName } from '../factories';
import { readFixture } from '../read-fixture';
import { createAnsweredDm, fetchPlaybackUrl, fetchUploadUrls, putFile } from '../reply-factories';
import { createTestContext } from '../test-context';
import { openConsole } from '../web-client';
import { BAD_VALUES, generateDamagedFiles, generateMutations } from './bad-values';
import { buildValidInputs } from './valid-input';

const PATH_PARAMETER_PATTERN = /:(\w+)(?:\(.*\))?|\*/g;

const context = await createTestContext({ LOG_LEVEL: 'error', RATE_LIMIT_PER_MINUTE: '1000000' });

// Every 500 and every failed socket task is logged as an error, so an empty log means that there was none.
beforeEach(() => {
  context.logLines.length = 0;
});

/** Includes the routes that the OpenAPI document hides. */
async function listRoutesWithInput() {
  const routes = [];
  const app = await createServer(context, async (baseApp) => {
    baseApp.addHook('onRoute', (route) => void routes.push(route));
  });
  await app.ready();
  await app.close();
  return routes.filter(
    ({ method, url, schema }) => method !== 'HEAD' && (schema?.body || schema?.querystring || /[:*]/.test(url)),
  );
}

/** An unpaired surrogate becomes the percent-encoding of invalid UTF-8. */
function encodeValue(value) {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  return encodeURIComponent(text.toWellFormed()).replaceAll('%EF%BF%BD', '%ED%A0%80');
}

function encodeFields(fields = {}) {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  return entries.map(([name, value]) => `${name}=${encodeValue(value)}`).join('&');
}

/** Returns a caller whom the route accepts, so that valid fields reach its handler. */
function createCaller({ method, url, config }, request) {
  if (method === 'POST' && url === '/v1/me') return createSession(context, `${createUniqueName('new')}@example.com`);
  if (method === 'POST' && url === '/v1/me/creator-profile') return createAccount(context, 'creator', 'Mia');
  return config?.access === 'creator' ? request.creator : request.seeker;
}

function buildRouteInputs({ url, schema }, { id, seeker, creator }) {
  const { paymentMethodId, email } = seeker;
  const ownValues = { id, paymentMethodId, email, handle: createUniqueName('new'), creatorHandle: creator.handle };
  const pathValues = { id, handle: creator.handle, version: 'outdated', actionName: 'dismiss' };
  const [validParams] = buildValidInputs(schema?.params, pathValues);
  const parameterNames = [...url.matchAll(PATH_PARAMETER_PATTERN)].map(([, name = '*']) => name);
  const params = validParams ?? Object.fromEntries(parameterNames.map((name) => [name, id]));
  const [query] = buildValidInputs(schema?.querystring, ownValues);
  return buildValidInputs(schema?.body, ownValues).map((body) => ({ params, query, body }));
}

/** Sends every mutation of the route's valid input, and returns the distinct statuses. */
async function sendBadRequests(route) {
  const creator = await createCreator(context, { callEnabled: true, callFee: 5000 });
  const request = await createPendingDm(context, { creator });
  const token = getToken(context, await createCaller(route, request));
  const isForm = !route.url.startsWith('/v1/');

  async function sendInput({ params, query, body }) {
    const path = route.url.replace(PATH_PARAMETER_PATTERN, (_, name = '*') => encodeValue(params[name]));
    const response = await context.app.inject({
      method: route.method,
      url: `${path}?${encodeFields(query)}`,
      cookies: consoleClient.cookies,
      payload: isForm ? encodeFields({ _csrf: consoleClient.getFieldValue('_csrf'), ...body }) : JSON.stringify(body),
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': isForm ? 'application/x-www-form-urlencoded' : 'application/json',
        'idempotency-key': crypto.randomUUID(),
      },
    });
    return response.statusCode;
  }

  const statuses = new Set();
  for (const input of buildRouteInputs(route, request)) {
    for (const part of ['params', 'query', 'body']) {
      const wholeBodies = part === 'body' && input.body && !isForm ? BAD_VALUES : [];
      for (const value of [...wholeBodies, ...generateMutations(input[part])]) {
        statuses.add(await sendInput({ ...input, [part]: value }));
      }
    }
  }
  return [...statuses];
}

function assertNoServerError(statuses) {
  expect(context.logLines).toEqual([]);
  expect(statuses).not.toEqual([]);
  expect(Math.max(...statuses)).toBeLessThan(500);
}

const consoleClient = await openConsole(context);

test.each(await listRoutesWithInput())('$method $url gives no 500 for bad input', async (route) => {
  assertNoServerError(await sendBadRequests(route));
});

test.each(['authorization', 'cookie', 'range', 'if-range', 'if-match', 'if-modified-since', 'host'])(
  'a bad %s header gives no 500',
  async (headerName) => {
    const urls = ['/v1/me', '/operator', await fetchPlaybackUrl(context, await createAnsweredDm(context))];
    const values = ['', '%', 'Bearer a.b.c', 'operator_session=%00', 'bytes=9-1', `bytes=${'9'.repeat(30)}-`];

    const responses = await Promise.all(
      urls.flatMap((url) => values.map((value) => context.app.inject({ url, headers: { [headerName]: value } }))),
    );

    assertNoServerError(responses.map((response) => response.statusCode));
  },
);

describe('a damaged upload gives no 500', () => {
  async function uploadFiles(files, fetchUrl) {
    const responses = await Promise.all(files.map(async (file) => putFile(await fetchUrl(), file)));
    return responses.map((response) => response.status);
  }

  async function fetchNewUploadUrls() {
    return fetchUploadUrls(context, await createPendingDm(context));
  }

  test.each(['tagged-rotated.mov', 'fragmented-opus.mp4'])('as a video made from %s', async (fileName) => {
    const files = generateDamagedFiles(readFixture(fileName), 15);

    assertNoServerError(await uploadFiles(files, async () => (await fetchNewUploadUrls()).videoUploadUrl));
  });

  test('as a poster', async () => {
    const files = generateDamagedFiles(readFixture('tagged-rotated.jpg'), 10);

    assertNoServerError(await uploadFiles(files, async () => (await fetchNewUploadUrls()).posterUploadUrl));
  });

  test('as an avatar', async () => {
    const { url } = await fetchResult(context, await createCreator(context), 'POST /v1/me/avatar/upload-url');

    assertNoServerError(await uploadFiles(generateDamagedFiles(readFixture('tagged-rotated.jpg'), 10), () => url));
  });
});

test('the event socket refuses every bad first message as unauthenticated', async () => {
  const messages = [...BAD_VALUES, ...generateMutations({ type: 'authenticate', token: 'a.b.c' })];

  const closeCodes = await Promise.all(
    messages.map(async (message) => {
      const client = await openSocket(`${context.baseUrl}/v1/events`);
      client.sendMessage(message);
      return client.closeCode;
    }),
  );

  expect(new Set(closeCodes)).toEqual(new Set([4401]));
});

test.each([
  { type: 'offer-request', connectionId: 'first' },
  { type: 'offer', connectionId: 'first', offerId: 'first', sdp: 'v=0' },
  { type: 'answer', offerId: 'first', sdp: 'v=0' },
  { type: 'candidate', candidate: 'candidate:1 1 udp 1 192.0.2.1 3478 typ relay', sdpMid: '0', sdpMLineIndex: 0 },
  { type: 'track-state', isCameraEnabled: true, isMicrophoneEnabled: true },
  { type: 'media-report', result: 'connected' },
])('a call continues after every bad $type message', async (validMessage) => {
  const { creator, seeker } = await createJoinedCall(context);

  [...generateMutations(validMessage), undefined, null, { type: 'hang-up' }].forEach(creator.sendMessage);

  expect(await seeker.waitForMessage('hang-up')).toEqual({ type: 'hang-up' });
  expect(context.logLines).toEqual([]);
});
