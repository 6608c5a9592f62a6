import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { buildServer } from '../server/buildServer';
import { readSettings } from '../server/settings';
import { choresInPlace } from './choresInPlace';
import { DATABASE_URL } from './database';
import { checkPortIsFree, expoAnswers, startExpo, writeForwardingPage } from './expo';
import { openMailbox } from './mailbox';
import congress from './sample/data/congress.json' with { type: 'json' };
import { loadSample } from './sample/loadSample';
import { makeRoomForSample } from './sample/makeRoom';
import { walletEnvironment } from './walletKeys';

const SERVER_PORT = Number(process.env.PORT || 3000);
const MAILBOX_PORT = Number(process.env.MAILBOX_PORT || SERVER_PORT + 1);
const EXPO_PORT = Number(process.env.EXPO_PORT || 8081);

const SAMPLE_LOGINS = `Test logins (everyone in the sample congress is invented)
    ${congress.logins.delegate.padEnd(26)}a delegate with stars, chats, meetings and CME hours
    ${congress.logins.newcomer.padEnd(26)}a delegate who has never signed in
    ${congress.logins.rep.padEnd(26)}an exhibitor's rep
    ${congress.logins.staff.padEnd(26)}staff, whose console also shows the workshops' door codes`;

const keptDatabaseNote = (staffEmails: string[]) =>
  `This database holds more than the sample, so it was kept as it is.
  Staff: ${staffEmails.join(', ')}
  For a fresh sample, give DATABASE_URL another database name.`;

const welcome = (logins: string) => `
  Brassard is running. Ctrl-C stops everything.

  In a browser    http://localhost:${EXPO_PORT}
  On a phone      join this machine's network and scan Expo's QR code with Expo Go
                  (an iPhone also needs an Expo account: see docs/phones.md)
  Sign-in codes   are printed here, and shown at http://127.0.0.1:${MAILBOX_PORT}
  The API         http://localhost:${SERVER_PORT}, described at /openapi.json once signed in

  ${logins}
`;

async function run(): Promise<number> {
  // First, so that a second runner stops at a busy port before it touches the first one's database.
  await Promise.all([SERVER_PORT, EXPO_PORT].map(checkPortIsFree));
  const mailer = await openMailbox(MAILBOX_PORT);
  const isEmpty = await makeRoomForSample(DATABASE_URL);
  const settings = readSettings({
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: congress.texts.contact,
    APP_SECRET: randomBytes(32).toString('hex'),
    PUBLIC_URL: `http://localhost:${SERVER_PORT}`,
    FIRST_STAFF_EMAIL: congress.logins.staff,
    LOG_LEVEL: 'warn',
    ...walletEnvironment(),
    ...process.env,
    DATABASE_URL,
  });
  const server = await buildServer({
    settings,
    mailer,
    clock: Date,
    startChores: choresInPlace,
    webRoot: writeForwardingPage(EXPO_PORT),
  });
  await server.listen({ host: settings.HOST, port: SERVER_PORT });
  if (isEmpty) await loadSample({ url: `http://localhost:${SERVER_PORT}`, db: server.db, now: Date.now() });
  const logins = isEmpty
    ? SAMPLE_LOGINS
    : keptDatabaseNote(await server.db('registrants').where({ isStaff: true }).pluck('email'));

  const expo = startExpo(EXPO_PORT, SERVER_PORT);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
  void expoAnswers(EXPO_PORT).then(() => console.log(welcome(logins)));

  // Expo reads Ctrl-C from the keyboard itself, so its end is what stops the rest.
  await once(expo, 'exit');
  await server.close();
  return expo.exitCode ?? 0;
}

function explain({ code, message }: NodeJS.ErrnoException): number {
  console.error(`\nBrassard cannot start.\n${message}`);
  if (code === 'EADDRINUSE')
    console.error('Stop what uses that port, or set PORT, MAILBOX_PORT or EXPO_PORT to a free one.');
  return 1;
}

process.exit(await run().catch(explain));
