import { expect, test } from 'vitest';
import { startSmtpServer } from '../../../test/smtp-server';
import { createSmtpMailer } from './smtp-mailer';

const MESSAGE = { to: 'seeker@example.com', subject: 'Your code', text: 'Your code is 123456.' };

test('delivers a message over SMTP', async ({ onTestFinished }) => {
  const smtpServer = await startSmtpServer();
  onTestFinished(smtpServer.stopServer);

  await createSmtpMailer({ smtpUrl: smtpServer.url, from: 'hello@example.com' }).sendMail(MESSAGE);

  expect(smtpServer.messages).toEqual([
    { to: 'seeker@example.com', source: expect.stringContaining('Your code is 123456.') },
  ]);
});

test('rejects without naming the recipient when the server is down', async () => {
  const smtpServer = await startSmtpServer();
  await smtpServer.stopServer();

  const delivery = createSmtpMailer({ smtpUrl: smtpServer.url, from: 'hello@example.com' }).sendMail(MESSAGE);

  await expect(delivery).rejects.toThrow(/^SMTP delivery failed: code=\w+, responseCode=undefined$/);
});
