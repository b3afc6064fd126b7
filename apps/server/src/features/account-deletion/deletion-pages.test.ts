import { describe, expect, test } from 'vitest';
import { callApi } from '../../../test/api-client';
import { createSeeker } from '../../../test/factories';
import { createTestContext } from '../../../test/test-context';
import { verifyEmail, WebClient } from '../../../test/web-client';

const context = await createTestContext();

describe('the web page', () => {
  test('deletes the account of an address typed with capitals and spaces', async () => {
    const seeker = await createSeeker(context);

    const page = await verifyEmail(
      context,
      new WebClient(context),
      '/delete-account',
      ` ${seeker.email.toUpperCase()} `,
    );

    expect(page.text).toContain('Your account has been deleted');
    expect((await callApi(context, seeker, 'GET /v1/me')).status).toBe(401);
  });

  test('deletes nothing with the code of another address', async () => {
    const seeker = await createSeeker(context);
    const client = new WebClient(context);
    await client.submitForm('/delete-account', { email: 'other@example.com' });
    const code = context.mailer.getLatestCode('other@example.com');

    const page = await client.submitForm('/delete-account/code', { email: seeker.email, code });

    expect(page.status).toBe(400);
    expect((await callApi(context, seeker, 'GET /v1/me')).status).toBe(200);
  });

  test('says so when a verified address has no account', async () => {
    const page = await verifyEmail(context, new WebClient(context), '/delete-account', 'nobody@example.com');

    expect(page.text).toContain('There is no account for nobody@example.com');
  });

  test('shows an invalid address again with its error', async () => {
    const client = new WebClient(context);

    const page = await client.submitForm('/delete-account', { email: 'mia@example' });

    expect(page.text).toContain('Enter a valid email address');
    expect(client.getFieldValue('email')).toBe('mia@example');
  });

  test.each(['/terms', '/privacy', '/support'])('is linked from %s', async (path) => {
    const page = await new WebClient(context).openPage(path);

    expect(page.source).toContain('href="/delete-account"');
  });
});
