import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(options: { smtpUrl: string; from: string }): Mailer {
  const transport = createTransport({
    url: options.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(message) {
      await transport
        .sendMail({ ...message, from: options.from })
        .catch((error: { code?: string; responseCode?: number }) => {
          // The SMTP server's own message usually quotes the recipient's address.
          throw new Error(`SMTP delivery failed: code=${error.code}, responseCode=${error.responseCode}`);
        });
    },
  };
}
