import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';
import type { Mailer } from './mailer';

/** Each mail has a connection of its own, so a sign-in code never queues behind digests. */
export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const url = new URL(SMTP_URL);
  // Nodemailer would wait minutes, while a delegate waits for the answer. The address may set longer times.
  for (const [option, ms] of Object.entries({
    dnsTimeout: 4000,
    connectionTimeout: 4000,
    greetingTimeout: 4000,
    socketTimeout: 8000,
  })) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(ms));
  }
  const transport = createTransport(url.href, { from: MAIL_FROM });
  return {
    async send({ to, ...content }) {
      await transport.sendMail({ ...content, to: { name: '', address: to } });
    },
  };
}
