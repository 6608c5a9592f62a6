import { expect, onTestFinished, test } from 'vitest';
import { startSmtpInbox } from '../../test/support/smtpInbox';
import { createSmtpMailer, withSmtpDefaults } from './smtpMailer';

test.each([
  ['smtp://user:secret@mail.example.org:587', 'true'],
  ['smtp://user:secret@mail.example.org:587?requireTLS=false', 'false'],
  ['smtp://user:secret@localhost:25', 'false'],
  ['smtp://relay.example.org:25', 'false'],
])('for %s, requireTLS is %s', (address, required) => {
  expect(withSmtpDefaults(address).searchParams.get('requireTLS')).toBe(required);
});

test('a server without STARTTLS gets mail only when TLS is not required', async () => {
  const inbox = await startSmtpInbox();
  onTestFinished(inbox.stop);
  const sendBy = (SMTP_URL) =>
    createSmtpMailer({ SMTP_URL, MAIL_FROM: 'congress@example.org' }).send({
      to: 'ada@example.org',
      subject: 'Code',
      text: 'Code',
      html: 'Code',
    });

  await expect(sendBy(`${inbox.url}?requireTLS=true`)).rejects.toThrow(/TLS/);
  await sendBy(inbox.url);
  expect(inbox.mails).toHaveLength(1);
});
