import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { bindServer } from '../src/http/listener.js';

export type ReceivedEmail = { to: string; subject: string; text: string; html: string; code: string };

export type LocalSmtpServer = { url: string; close: () => Promise<void> };

/** Starts a loopback SMTP server that delivers nothing, and calls `onEmail` before it acknowledges each email. */
export async function startSmtpServer(onEmail: (email: ReceivedEmail) => void): Promise<LocalSmtpServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const to = envelope.rcptTo.map((recipient) => recipient.address).join(', ');
        onEmail({ to, subject, text, html: html || '', code: /\d{6}/.exec(text)?.[0] ?? '' });
        callback();
      }, callback);
    },
  });
  const port = await bindServer(smtpServer.server, 0, '127.0.0.1');
  return {
    url: `smtp://127.0.0.1:${port}`,
    close: () =>
      new Promise((resolve) => {
        smtpServer.close(resolve);
      }),
  };
}
