import { randomInt } from 'node:crypto';
import type { CreatorProfileChanges } from '@reach/contracts/creators';
import type { PaidRequest } from '@reach/contracts/requests';
import type { Role } from '@reach/contracts/users';
import { eq } from 'drizzle-orm';
import { saveTestCard } from '../dev/fakes/save-test-card';
import type { CardBehavior } from '../dev/fakes/test-cards';
import { createTokenVerifier } from '../src/features/auth/session-tokens';
import { createSession } from '../src/features/auth/sessions';
import { suspendUser } from '../src/features/moderation/suspension';
import { lockRequest, transitionRequest } from '../src/features/requests/request-store';
import { runTransaction } from '../src/infrastructure/database/database';
import { paymentAttempts } from '../src/infrastructure/database/schema/payments';
import { callApi, fetchResult } from './api-client';
import type { TestContext } from './test-context';

export const VALID_ABN = '51824753556';
export const PAYOUT_DETAILS = { accountName: 'Example Holdings', bsb: '062000', accountNumber: '12345678' };
export const ALWAYS_AVAILABLE = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, startMinute: 0, endMinute: 1440 }));

export type TestSeeker = Awaited<ReturnType<typeof createSeeker>>;
export type TestCreator = Awaited<ReturnType<typeof createCreator>>;

interface TestParties {
  seeker: TestSeeker;
  creator: TestCreator;
}

/** A request with the accounts of its two parties. */
export type TestRequest = Omit<PaidRequest, 'seeker' | 'creator'> & TestParties;

/** Returns letters only, because a run of digits in a handle would be refused as a phone number. */
export function createUniqueName(prefix: string) {
  return `${prefix}_${Array.from({ length: 10 }, () => 'bcdfghjkmnpqrstvwxz'[randomInt(19)]).join('')}`;
}

export async function createAccount(context: TestContext, role: Role, displayName: string) {
  const email = `${createUniqueName(role)}@example.com`;
  const { token } = await createSession(context, email);
  const { sessionId, subject } = createTokenVerifier(context.keys.sessionToken)(token, context.clock.getNow())!;
  const user = await fetchResult(context, { token }, 'POST /v1/me', { role, displayName, hasAcceptedTerms: true });
  return { id: user.id as string, email, displayName, sessionId, subject };
}

export async function createSeeker(
  context: TestContext,
  { displayName = 'trailkid', cardBehavior = 'approve' }: { displayName?: string; cardBehavior?: CardBehavior } = {},
) {
  const account = await createAccount(context, 'seeker', displayName);
  const card = await saveTestCard(context, account.id, cardBehavior);
  return { ...account, paymentMethodId: card.id };
}

export function buildCreatorProfile(overrides: Record<string, unknown> = {}) {
  return {
    handle: createUniqueName('creator'),
    category: 'athlete',
    bio: 'Marathoner and coach.',
    timeZone: 'Australia/Sydney',
    gstRegistered: false,
    payout: PAYOUT_DETAILS,
    ...overrides,
  };
}

/** With `callEnabled`, the Creator is available at all times. */
export async function createCreator(
  context: TestContext,
  {
    displayName = 'Mia Runs',
    handle = createUniqueName('creator'),
    ...changes
  }: CreatorProfileChanges & { displayName?: string } = {},
) {
  const account = await createAccount(context, 'creator', displayName);
  await fetchResult(context, account, 'POST /v1/me/creator-profile', buildCreatorProfile({ handle }));
  const profile = await fetchResult(context, account, 'PATCH /v1/me/creator-profile', changes);
  if (changes.callEnabled) await fetchResult(context, account, 'PUT /v1/me/availability', { ranges: ALWAYS_AVAILABLE });
  return { ...account, handle, dmFee: profile.dmFee as number, callFee: profile.callFee as number };
}

/** Submits a DM, or a call when `input` has a `callStart`, and returns the response. */
export function submitRequest(
  context: TestContext,
  { seeker, creator, ...input }: TestParties & Record<string, unknown>,
) {
  return callApi(context, seeker, 'POST /v1/requests', {
    type: input.callStart ? 'call' : 'dm',
    creatorHandle: creator.handle,
    body: 'How do I pace my first marathon?',
    expectedFee: input.callStart ? creator.callFee : creator.dmFee,
    paymentMethodId: seeker.paymentMethodId,
    ...input,
  });
}

type RequestOptions = Partial<TestParties> & { body?: string; callStart?: string };

async function createRequest(context: TestContext, options: RequestOptions): Promise<TestRequest> {
  const seeker = options.seeker ?? (await createSeeker(context));
  const creator = options.creator ?? (await createCreator(context, { callEnabled: options.callStart !== undefined }));
  const { status, body } = await submitRequest(context, { ...options, seeker, creator });
  if (status !== 200) throw new Error(`Request was refused: status=${status}, body=${JSON.stringify(body)}`);
  return { ...body, seeker, creator };
}

export function createPendingDm(context: TestContext, options: Omit<RequestOptions, 'callStart'> = {}) {
  return createRequest(context, options);
}

/** The default `callStart` is two days after the clock's start time. */
export function createScheduledCall(context: TestContext, options: RequestOptions = {}) {
  return createRequest(context, { callStart: '2027-01-13T00:00:00.000Z', ...options });
}

/** Moves a request to `answered` or `completed` without a video or a call, for tests of what follows. */
export function markDelivered(context: TestContext, request: Pick<PaidRequest, 'id' | 'type'>) {
  const status = request.type === 'dm' ? 'answered' : 'completed';
  return runTransaction(context.database, async (transaction) =>
    transitionRequest(transaction, await lockRequest(transaction, request.id), { status }, context.clock.getNow()),
  );
}

/** Returns the request as its Seeker sees it now. */
export function reloadRequest(context: TestContext, request: Pick<TestRequest, 'id' | 'seeker'>): Promise<PaidRequest> {
  return fetchResult(context, request.seeker, `GET /v1/requests/${request.id}`);
}

/** Returns the gateway's status of every hold placed for `seeker`, oldest first. */
export async function listHoldStatuses(context: TestContext, seeker: { id: string }) {
  const attempts = await context.database.select().from(paymentAttempts).where(eq(paymentAttempts.seekerId, seeker.id));
  const references = new Set(attempts.map((attempt) => attempt.id));
  const holds = await context.paymentGateway.listHolds();
  return holds.filter((hold) => references.has(hold.reference)).map((hold) => hold.status);
}

export function suspendAccount(context: TestContext, account: { id: string }) {
  return runTransaction(context.database, (transaction) =>
    suspendUser(transaction, account.id, context.clock.getNow()),
  );
}
