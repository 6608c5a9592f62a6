import { once } from 'node:events';
import { createServer } from 'node:http';
import { CODE_LENGTH } from '@brassard/domain/account/signInRules';
import escapeHtml from 'escape-html';
import type { Mail, Mailer } from '../server/mail/mailer';

const MAILS_KEPT = 200;
const SIGN_IN_CODE = new RegExp(`^\\d{${CODE_LENGTH}}$`, 'm');

type ReceivedMail = Mail & { code: string | undefined; time: string };

const article = ({ to, subject, text, code, time }: ReceivedMail) => `<article>
<small>${time} · to ${escapeHtml(to)}</small>
<h2>${escapeHtml(subject)}</h2>
${code ? `<code>${code}</code>` : `<p>${escapeHtml(text)}</p>`}
</article>`;

const page = (mails: ReceivedMail[]) => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width">
<meta http-equiv="refresh" content="5">
<title>Brassard mailbox</title>
<style>
body { max-width: 560px; margin: auto; padding: 16px; background: #FCFAFB; color: #21161D; font: 16px/1.5 system-ui }
article { margin: 12px 0; padding: 16px; border: 1px solid #E9E4E7; border-radius: 16px; background: white }
h2 { margin: 0; font-size: 16px }
small { color: #665F64 }
p { white-space: pre-line; overflow-wrap: anywhere }
code { color: #86305F; font-size: 36px; font-weight: 700; letter-spacing: 6px; user-select: all }
</style>
<h1>Brassard mailbox</h1>
${mails.map(article).join('') || '<p>Nothing yet. Ask for a sign-in code in the app, and it arrives here.</p>'}
</html>`;

/** Takes the place of a mail server: codes are printed, and every mail shows on a page for this machine only. */
export async function openMailbox(port: number): Promise<Mailer> {
  let mails: ReceivedMail[] = [];
  const server = createServer((_request, response) =>
    response.setHeader('content-type', 'text/html; charset=utf-8').end(page(mails)),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    async send(mail) {
      const code = SIGN_IN_CODE.exec(mail.text)?.[0];
      if (code) console.log(`Sign-in code for ${mail.to}: ${code}`);
      mails = [{ ...mail, code, time: new Date().toLocaleTimeString() }, ...mails].slice(0, MAILS_KEPT);
    },
  };
}
