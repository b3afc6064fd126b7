import { describe, expect, test } from 'vitest';
import { runQueuedJobs } from '../dev/run-jobs';
import { callApi, fetchResult } from './api-client';
import { createCreator, createSeeker } from './factories';
import { createAnsweredDm } from './reply-factories';
import { createTestContext } from './test-context';

const context = await createTestContext();

const { paths } = await fetchResult(context, null, 'GET /openapi.json');
const routes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { security }]) => ({
    route: `${method.toUpperCase()} ${path}`,
    access: security?.[0]?.bearerToken[0] ?? 'public',
  })),
);

const request = await createAnsweredDm(context);
await fetchResult(context, request.seeker, `POST /v1/requests/${request.id}/block`);
await runQueuedJobs(context);
const unrelatedUsers = { seeker: await createSeeker(context), creator: await createCreator(context) };

/** For each collection, the id of an item that belongs to a party of `request`. */
const OWNED_IDS = {
  requests: request.id,
  invoices: (await fetchResult(context, request.creator, 'GET /v1/invoices')).items[0].id,
  blocks: (await fetchResult(context, request.seeker, 'GET /v1/blocks')).items[0].id,
  'payment-methods': request.seeker.paymentMethodId,
  'card-setups': request.seeker.paymentMethodId,
};

async function getResponseStatus(caller, route) {
  const concreteRoute = route
    .replace(/([\w-]+)\/\{id\}/, (_, collection) => `${collection}/${OWNED_IDS[collection]}`)
    .replace('{handle}', request.creator.handle);
  const body = route.startsWith('GET')
    ? undefined
    : { reason: 'Spam', paymentMethodId: unrelatedUsers.seeker.paymentMethodId };
  return (await callApi(context, caller, concreteRoute, body)).status;
}

function listRoutes(access) {
  return routes
    .filter((entry) => entry.access === access)
    .map((entry) => entry.route)
    .sort();
}

test('only sign-in is open to a signed-out user under /v1', () => {
  expect(listRoutes('public').filter((route) => route.includes('/v1/'))).toEqual([
    'POST /v1/auth/codes',
    'POST /v1/auth/sessions',
  ]);
});

test.each(routes.filter(({ access }) => access !== 'public'))('$route refuses a signed-out user', async ({ route }) => {
  expect(await getResponseStatus(null, route)).toBe(401);
});

describe.each([
  ['seeker', 'creator'],
  ['creator', 'seeker'],
])('a %s', (role, otherRole) => {
  test.each(listRoutes(otherRole))('has the wrong role for %s', async (route) => {
    expect(await getResponseStatus(request[role], route)).toBe(403);
  });

  const itemRoutes = [...listRoutes(role), ...listRoutes('user')].filter((route) => route.includes('{id}'));
  test.each(itemRoutes)("finds nothing of a stranger's at %s", async (route) => {
    expect(await getResponseStatus(unrelatedUsers[role], route)).toBe(404);
  });
});
