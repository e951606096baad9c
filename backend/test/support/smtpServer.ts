import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Email } from '../../src/adapters/mailer.ts';

export interface LocalSmtpServer {
  port: number;
  emails: Email[];
  stop: () => Promise<void>;
}

/** Receives email on a loopback port; 0 selects a free one. */
export async function startSmtpServer(port: number = 0): Promise<LocalSmtpServer> {
  const emails: Email[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, acknowledge) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        emails.push({ to: session.envelope.rcptTo[0].address, subject, text, html: html || '' });
        acknowledge();
      }, acknowledge);
    },
  });
  // A client that is killed resets its connection, which is reported as an error event.
  smtpServer.on('error', () => undefined);

  const tcpServer = smtpServer.listen(port, '127.0.0.1');
  await once(tcpServer, 'listening');
  return {
    port: (tcpServer.address() as AddressInfo).port,
    emails,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
