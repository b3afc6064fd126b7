export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

export interface Mailer {
  /** Rejects when the message was not accepted for delivery. The error never contains the recipient. */
  sendMail(message: MailMessage): Promise<void>;
}
