import { describe, expect, onTestFinished, test } from 'vitest';
import { START_TIME } from '../../../test/fakes';
import { createTestContext } from '../../../test/test-context';
import { openConsole, verifyEmail, WebClient } from '../../../test/web-client';
import { createServer } from '../../server';

const context = await createTestContext({ PUBLIC_BASE_URL: 'https://reach.example.com' });
const SIGN_IN_PATH = '/operator/sign-in';
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const LIST_PATHS = [
  '/operator',
  '/operator/verification',
  '/operator/suspensions',
  '/operator/payments',
  '/operator/payouts',
  '/operator/audit',
];
const FORM_PATHS = [
  `/operator/reports/${UNKNOWN_ID}/refund`,
  `/operator/verification/${UNKNOWN_ID}/grant-badge`,
  `/operator/suspensions/${UNKNOWN_ID}/restore`,
  `/operator/payouts/${UNKNOWN_ID}`,
  '/operator/payouts/export',
  '/operator/jobs/expire-requests/run',
  '/operator/sign-out',
];

describe('sign-in', () => {
  test("opens the report queue for an Operator's address in any case", async () => {
    const page = await verifyEmail(context, new WebClient(context), SIGN_IN_PATH, ' Operator@Example.com ');

    expect(page.text).toContain('No open reports');
  });

  test('refuses a verified address that is not an Operator', async () => {
    const client = new WebClient(context);

    const page = await verifyEmail(context, client, SIGN_IN_PATH, 'stranger@example.com');

    expect(page.status).toBe(403);
    expect(client.cookies).not.toHaveProperty('operator_session');
  });

  test('answers an Operator and a stranger alike before the code', async () => {
    const client = new WebClient(context);
    await client.openPage(SIGN_IN_PATH);

    const operatorPage = await client.submitForm(SIGN_IN_PATH, { email: 'operator@example.com' });
    const strangerPage = await client.submitForm(SIGN_IN_PATH, { email: 'stranger@example.com' });

    expect(strangerPage.text.replace('stranger@', 'operator@')).toBe(operatorPage.text);
  });

  test('sets a Secure, HttpOnly, SameSite cookie for the console only', async () => {
    const client = new WebClient(context);
    const email = 'operator@example.com';
    await client.openPage(SIGN_IN_PATH);
    await client.submitForm(SIGN_IN_PATH, { email });
    const payload = { email, code: context.mailer.getLatestCode(email), _csrf: client.getFieldValue('_csrf') };

    const response = await context.app.inject({
      method: 'POST',
      url: `${SIGN_IN_PATH}/code`,
      cookies: client.cookies,
      payload,
    });

    expect(response.cookies).toMatchObject([
      { name: 'operator_session', path: '/operator', secure: true, httpOnly: true, sameSite: 'Strict' },
    ]);
  });
});

describe('sessions', () => {
  test.each([...LIST_PATHS, '/operator/jobs', `/operator/reports/${UNKNOWN_ID}`])(
    'GET %s requires one',
    async (path) => {
      const page = await new WebClient(context).openPage(path);

      expect(page.path).toBe(SIGN_IN_PATH);
    },
  );

  test.each(FORM_PATHS)('POST %s requires one', async (path) => {
    const client = new WebClient(context);
    await client.openPage(SIGN_IN_PATH);

    const page = await client.submitForm(path);

    expect(page.path).toBe(SIGN_IN_PATH);
  });

  test('expire after 12 hours', async () => {
    const client = await openConsole(context);

    context.clock.advanceTime({ hours: 12 });

    expect((await client.openPage('/operator')).path).toBe(SIGN_IN_PATH);
  });

  test('cannot be resumed with a copy of the cookie after sign-out', async () => {
    const client = await openConsole(context);
    const token = client.cookies.operator_session;
    await client.submitForm('/operator/sign-out');

    client.cookies.operator_session = token;

    expect((await client.openPage('/operator')).path).toBe(SIGN_IN_PATH);
  });

  test('end when the address leaves OPERATOR_EMAILS', async () => {
    const { cookies } = await openConsole(context);
    const app = await createServer({ ...context, settings: { ...context.settings, OPERATOR_EMAILS: [] } });
    onTestFinished(() => app.close());

    const response = await app.inject({ url: '/operator', cookies });

    expect(response.headers.location).toBe(SIGN_IN_PATH);
  });
});

describe('CSRF protection', () => {
  test.each([...FORM_PATHS, SIGN_IN_PATH, `${SIGN_IN_PATH}/code`])('refuses POST %s without a token', async (path) => {
    const client = await openConsole(context);

    const page = await client.submitForm(path, { _csrf: '' });

    expect(page).toMatchObject({ status: 403, text: expect.stringContaining('This form has expired') });
  });

  test("refuses another browser's token", async () => {
    const client = await openConsole(context);
    const otherClient = await openConsole(context);

    const page = await client.submitForm('/operator/sign-out', { _csrf: otherClient.getFieldValue('_csrf') });

    expect(page.status).toBe(403);
  });
});

describe('URLs', () => {
  test.each([
    ['/operator/verification', [START_TIME, UNKNOWN_ID]],
    ['/operator/suspensions', [START_TIME, UNKNOWN_ID]],
    ['/operator/payments', [START_TIME, UNKNOWN_ID]],
    ['/operator/audit', [1]],
  ])('a later page of %s links to the first', async (path, sortKey) => {
    const client = await openConsole(context);

    const page = await client.openPage(`${path}?cursor=${Buffer.from(JSON.stringify(sortKey)).toString('base64url')}`);

    expect(page.text).toContain('First page');
  });

  test.each(LIST_PATHS)('%s names an invalid cursor', async (path) => {
    const client = await openConsole(context);

    const page = await client.openPage(`${path}?cursor=truncated`);

    expect(page).toMatchObject({ status: 400, text: expect.stringContaining('This is not a valid cursor') });
  });

  test('an unknown report gives a 404 page', async () => {
    const client = await openConsole(context);

    const page = await client.openPage(`/operator/reports/${UNKNOWN_ID}`);

    expect(page).toMatchObject({ status: 404, text: expect.stringContaining("We couldn't find this report") });
  });
});

test('the OpenAPI document omits the console', async () => {
  const response = await context.app.inject('/openapi.json');

  expect(response.body).not.toContain('/operator');
});
