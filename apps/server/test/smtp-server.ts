import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on 127.0.0.1 that collects the messages it receives. */
export async function startSmtpServer(port = 0) {
  const messages: { to: string; source: string }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      messages.push({ to: session.envelope.rcptTo[0]!.address, source: await text(stream) });
      callback();
    },
  });
  await new Promise<void>((resolve) => smtpServer.listen(port, '127.0.0.1', resolve));
  return {
    url: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    messages,
    stopServer: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
