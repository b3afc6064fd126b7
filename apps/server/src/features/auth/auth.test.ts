import { describe, expect, test } from 'vitest';
import { callApi, fetchResult, getToken } from '../../../test/api-client';
import { createSeeker, createUniqueName } from '../../../test/factories';
import { createTestContext } from '../../../test/test-context';
import { signInCodes } from '../../infrastructure/database/schema/auth';

const context = await createTestContext({ RATE_LIMIT_PER_MINUTE: '40' });

async function requestCode(email = `${createUniqueName('user')}@example.com`) {
  await fetchResult(context, null, 'POST /v1/auth/codes', { email });
  return { email, code: context.mailer.getLatestCode(email) };
}

function submitCode(credentials) {
  return callApi(context, null, 'POST /v1/auth/sessions', credentials);
}

function submitWrongCodes({ email, code }, attemptCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => submitCode({ email, code: wrongCode })));
}

describe('sign-in codes', () => {
  test('signs in a new address without a user', async () => {
    const response = await submitCode(await requestCode());

    expect(response.body).toEqual({ token: expect.any(String), user: null });
  });

  test('signs in an existing user whatever the case and spacing', async () => {
    const seeker = await createSeeker(context);
    const { email, code } = await requestCode(seeker.email);

    const response = await submitCode({
      email: ` ${email.toUpperCase()} `,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });

    expect(response.body.user).toMatchObject({ id: seeker.id, role: 'seeker' });
  });

  test('stores neither the code nor the address', async () => {
    const { email, code } = await requestCode();

    const storedValues = (await context.database.select().from(signInCodes)).flatMap(Object.values);

    expect(storedValues).not.toContain(code);
    expect(storedValues).not.toContain(email);
  });

  test('accepts a code once', async () => {
    const credentials = await requestCode();

    const responses = await Promise.all([submitCode(credentials), submitCode(credentials)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  test('refuses a code after 10 minutes', async () => {
    const credentials = await requestCode();
    context.clock.advanceTime({ minutes: 10 });

    expect((await submitCode(credentials)).body.error.code).toBe('invalid_code');
  });

  test('refuses the correct code after 5 failed attempts', async () => {
    const credentials = await requestCode();
    await submitWrongCodes(credentials, 5);

    expect((await submitCode(credentials)).body.error.code).toBe('rate_limited');
  });

  test('refuses a new code after 15 failed attempts in an hour', async () => {
    const email = 'failed-attempts@example.com';
    for (let index = 0; index < 3; index++) await submitWrongCodes(await requestCode(email), 5);

    expect((await submitCode(await requestCode(email))).body.error.code).toBe('rate_limited');
  });

  test('sends at most 5 codes to an address in an hour', async () => {
    const email = 'many-codes@example.com';

    await Promise.all(Array.from({ length: 8 }, () => callApi(context, null, 'POST /v1/auth/codes', { email })));

    expect(context.mailer.listMessages(email)).toHaveLength(5);
  });

  test('answers "Try again later" while mail cannot be sent', async () => {
    context.mailer.isAvailable = false;

    const response = await callApi(context, null, 'POST /v1/auth/codes', { email: 'smtp-down@example.com' });

    expect(response.body.error).toEqual({ code: 'service_unavailable', message: 'Try again later' });
  });
});

describe('sessions', () => {
  test('refuses a token after sign-out', async () => {
    const seeker = await createSeeker(context);

    await fetchResult(context, seeker, 'DELETE /v1/auth/sessions/current');

    expect((await callApi(context, seeker, 'GET /v1/me')).status).toBe(401);
  });

  test('refuses a token with an altered signature', async () => {
    const token = getToken(context, await createSeeker(context)).replace(/[^.]+$/, 'A'.repeat(43));

    expect((await callApi(context, { token }, 'GET /v1/me')).status).toBe(401);
  });

  test('refuses a token after 30 days', async () => {
    const token = getToken(context, await createSeeker(context));
    context.clock.advanceTime({ days: 30 });

    expect((await callApi(context, { token }, 'GET /v1/me')).status).toBe(401);
  });

  test('renews a token that is in use', async () => {
    const token = getToken(context, await createSeeker(context));
    context.clock.advanceTime({ days: 20 });
    const renewedToken = (await callApi(context, { token }, 'GET /v1/me')).headers['x-session-token'];
    context.clock.advanceTime({ days: 20 });

    expect((await callApi(context, { token: renewedToken }, 'GET /v1/me')).status).toBe(200);
  });

  test('refuses calls past RATE_LIMIT_PER_MINUTE', async () => {
    const { token } = (await submitCode(await requestCode())).body;

    const responses = await Promise.all(Array.from({ length: 50 }, () => callApi(context, { token }, 'GET /v1/me')));

    expect(responses.filter((response) => response.status === 429)).toHaveLength(10);
  });
});

describe('sign-up', () => {
  test.each([
    ['hasAcceptedTerms', { hasAcceptedTerms: false }],
    ['displayName', { displayName: 'Call 0491 570 006' }],
    ['displayName', { displayName: 'a'.repeat(51) }],
    ['role', { role: 'operator' }],
  ])('names the invalid field %s', async (field, overrides) => {
    const { token } = (await submitCode(await requestCode())).body;

    const response = await callApi(context, { token }, 'POST /v1/me', {
      role: 'seeker',
      displayName: 'trailkid',
      hasAcceptedTerms: true,
      ...overrides,
    });

    expect(Object.keys(response.body.error.fields)).toEqual([field]);
  });

  test('refuses to change the role', async () => {
    const response = await callApi(context, await createSeeker(context), 'POST /v1/me', {
      role: 'creator',
      displayName: 'trailkid',
      hasAcceptedTerms: true,
    });

    expect(response.status).toBe(409);
  });
});
