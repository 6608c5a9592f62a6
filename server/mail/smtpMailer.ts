import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';
import type { Mailer } from './mailer';

const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

/** Adds our defaults to the address, which may set each of them otherwise. */
export function withSmtpDefaults(address: string): URL {
  const url = new URL(address);
  const defaults = {
    // Nodemailer would wait minutes, while a delegate waits for the answer.
    dnsTimeout: 4000,
    connectionTimeout: 4000,
    greetingTimeout: 4000,
    socketTimeout: 8000,
    // It would also send the password in the clear to a server that offers no STARTTLS.
    requireTLS: url.password !== '' && !THIS_MACHINE.includes(url.hostname),
  };
  for (const [option, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(value));
  }
  return url;
}

/** Each mail has a connection of its own, so a sign-in code never queues behind digests. */
export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport(withSmtpDefaults(SMTP_URL).href, { from: MAIL_FROM });
  return {
    async send({ to, ...content }) {
      await transport.sendMail({ ...content, to: { name: '', address: to } });
    },
  };
}
