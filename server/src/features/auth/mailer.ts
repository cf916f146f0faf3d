import { createTransport } from 'nodemailer';

/** Below the app's 10 s request timeout, so that it receives the failure. */
const SMTP_TIMEOUT_MS = 8000;
const ADDRESS_PATTERN = /\S+@\S+/g;

export type EmailContent = { subject: string; text: string; html: string };

export type Mailer = { send: (recipient: string, content: EmailContent) => Promise<void> };

/** SMTP servers quote the recipient in their replies, and `error.message` is logged. */
function redactAddresses(error: unknown): Error {
  return new Error(String(error).replace(ADDRESS_PATTERN, '<address>'));
}

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(recipient, content) {
      await transport.sendMail({ ...content, from: sender, to: recipient }).catch((error: unknown) => {
        throw redactAddresses(error);
      });
    },
  };
}
