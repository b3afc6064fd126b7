import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on 127.0.0.1 that collects the messages it receives. */
export async function startSmtpServer(port = 0) {
  const messages: { to: string; source: string }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      text(stream).then((source) => {
        messages.push({ to: session.envelope.rcptTo[0]!.address, source });
        callback();
      }, callback);
    },
  });
  // Fault tests kill clients in the middle of a message.
  smtpServer.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'ECONNRESET' && error.code !== 'EPIPE') throw error;
  });
  await new Promise<void>((resolve) => smtpServer.listen(port, '127.0.0.1', resolve));
  return {
    url: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    messages,
    stopServer: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
