import { expect, test } from 'vitest';
import { callApi, fetchResult } from '../../../test/api-client';
import { createCreator, createScheduledCall, createSeeker } from '../../../test/factories';
import { createTestContext } from '../../../test/test-context';
import { updateUser } from '../users/users';

const context = await createTestContext();
const seeker = await createSeeker(context);
const runner = await createCreator(context, { handle: 'mia_runs', displayName: 'Mia Runs', callEnabled: true });
const chef = await createCreator(context, { handle: 'oldchef', displayName: 'Chef Théo', category: 'content_creator' });
await fetchResult(context, chef, 'PATCH /v1/me/creator-profile', { handle: 'bakes' });
await createCreator(context, { handle: 'amira', displayName: '100% Amira 田中太郎', category: 'journalist' });
const suspendedCreator = await createCreator(context, { handle: 'mia_fake', displayName: 'Mia Runs' });
await updateUser(context.database, suspendedCreator.id, { suspendedAt: context.clock.getNow() });

function searchCreators(parameters) {
  return fetchResult(context, seeker, `GET /v1/creators?${new URLSearchParams(parameters)}`);
}

test.each([
  [{}, ['amira', 'bakes', 'mia_runs']],
  [{ query: '  @MIA_runs ' }, ['mia_runs']],
  [{ query: 'm' }, ['mia_runs']],
  [{ query: 'th' }, ['bakes']],
  [{ query: 'chef   THÉO' }, ['bakes']],
  [{ query: 'theo' }, ['bakes']],
  [{ query: 'mir' }, ['amira']],
  [{ query: '00%' }, ['amira']],
  [{ query: '%' }, ['amira']],
  [{ query: '_' }, ['mia_runs']],
  [{ query: '太郎' }, ['amira']],
  [{ query: '中' }, ['amira']],
  [{ query: '郎太' }, []],
  [{ query: '0%' }, ['amira']],
  [{ query: '___' }, []],
  [{ query: 'mia', category: 'journalist' }, []],
  [{ category: 'journalist' }, ['amira']],
])('search %o finds %o', async (parameters, expectedHandles) => {
  const { items } = await searchCreators(parameters);

  expect(items.map((item) => item.handle).sort()).toEqual(expectedHandles);
});

test('pages through every result once', async () => {
  const firstPage = await searchCreators({ limit: 2 });

  const lastPage = await searchCreators({ limit: 2, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...lastPage.items].map((item) => item.handle).sort()).toEqual([
    'amira',
    'bakes',
    'mia_runs',
  ]);
  expect(lastPage.nextCursor).toBeNull();
});

test('finds a profile by its former handle', async () => {
  expect((await fetchResult(context, seeker, 'GET /v1/creators/oldchef')).handle).toBe('bakes');
});

test("hides a suspended Creator's profile", async () => {
  expect((await callApi(context, seeker, 'GET /v1/creators/mia_fake')).status).toBe(404);
});

test('shows the next three open slots on a profile', async () => {
  await createScheduledCall(context, { creator: runner, callStart: '2027-01-12T00:15:00Z' });

  const { nextSlots } = await fetchResult(context, seeker, 'GET /v1/creators/mia_runs');

  expect(nextSlots).toEqual(['2027-01-12T00:00:00.000Z', '2027-01-12T00:30:00.000Z', '2027-01-12T00:45:00.000Z']);
});
