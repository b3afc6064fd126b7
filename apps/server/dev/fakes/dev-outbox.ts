import { randomUUID } from 'node:crypto';
import type { PushMessage, PushSender } from '../../src/features/notifications/push-sender';
import type { Database } from '../../src/infrastructure/database/database';
import type { Mailer, MailMessage } from '../../src/infrastructure/mail/mailer';
import { DevCollection } from '../dev-collection';

/** Stores emails and push messages for `/dev`, and prints them to the terminal, instead of sending them. */
export class DevOutbox implements Mailer, PushSender {
  readonly mailMessages: DevCollection<Omit<MailMessage, 'attachments'> & { attachmentNames: string[] }>;
  readonly pushMessages: DevCollection<PushMessage>;
  /** While true, messages are dropped. */
  isMuted = false;

  constructor(database: Database) {
    this.mailMessages = new DevCollection(database, 'mail');
    this.pushMessages = new DevCollection(database, 'push');
  }

  async sendMail({ attachments = [], ...message }: MailMessage): Promise<void> {
    if (this.isMuted) return;
    await this.mailMessages.setValue(randomUUID(), {
      ...message,
      attachmentNames: attachments.map((attachment) => attachment.filename),
    });
    console.log(`Email to ${message.to}: ${message.subject}`);
  }

  async sendPushMessages(messages: PushMessage[]): Promise<{ rejectedTokens: string[] }> {
    for (const message of this.isMuted ? [] : messages) {
      await this.pushMessages.setValue(randomUUID(), message);
      console.log(`Push message: ${message.title}`);
    }
    return { rejectedTokens: [] };
  }
}
