import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { addDays } from '@brassard/domain/time/days';
import { venueTime } from '@brassard/domain/time/venueTime';
import { connect } from '../../server/database/connect';
import { createTestDatabase } from './database';
import { createFactories } from './factories';
import { freePort } from './freePort';
import { TEST_SETTINGS } from './settings';
import { startSmtpInbox } from './smtpInbox';

const ENTRY = `${import.meta.dirname}/../../server/dist/main.js`;

/** One process of what `npm start` runs. What it prints goes to `output` if given, else to the console. */
export async function startServerProcess(settings: Record<string, string>, output?: string[]) {
  const PORT = settings.PORT ?? (await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  const child = spawn(process.execPath, [ENTRY], {
    env: { ...process.env, ...TEST_SETTINGS, HOST: '127.0.0.1', PORT, PUBLIC_URL: url, ...settings },
    stdio: output ? 'pipe' : ['ignore', 'inherit', 'inherit'],
  });
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text) => output?.push(String(text)));
  const exited = once(child, 'exit');
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);

  while (!(await fetch(`${url}/health`).catch(() => undefined))?.ok) {
    if (child.exitCode !== null) throw new Error('The server did not start. Has `npm run build` run?');
    await pause(50);
  }

  async function stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    process.off('exit', kill);
    child.kill(signal);
    await exited;
  }
  return { url, child, stop };
}

/** A zone in which it is now that hour, so that a test has the same day ahead whenever it runs. */
function zoneAt(hour: number): string {
  const hoursEast = ((hour - new Date().getUTCHours() + 36) % 24) - 12;
  // These zones count the other way round.
  return `Etc/GMT${hoursEast > 0 ? '-' : '+'}${Math.abs(hoursEast)}`;
}

export type ReleaseServer = Awaited<ReturnType<typeof startReleaseServer>>;

/** The release build on an empty database of its own, sending real mail to `mails`. */
export async function startReleaseServer(settings: Record<string, string> = {}, hour = 9) {
  const [database, inbox] = await Promise.all([createTestDatabase(), startSmtpInbox()]);
  const server = await startServerProcess({ DATABASE_URL: database.url, SMTP_URL: inbox.url, ...settings });
  const db = connect(database.url);
  const make = createFactories(db, Date);
  const time = venueTime(zoneAt(hour));
  const today = time.calendarDay(Date.now());

  return {
    url: server.url,
    child: server.child,
    databaseUrl: database.url,
    mails: inbox.mails,
    db,
    make,
    time,
    today,
    /** When the venue's clocks show this time, today or some days on. */
    at: (clock: string, daysOn = 0) => time.instantAt(addDays(today, daysOn), clock),
    /** Sets up a four-day congress that is on its second day. */
    setUp: () =>
      make.congress({
        name: 'Sample Congress',
        timeZone: time.timeZone,
        firstDay: addDays(today, -1),
        lastDay: addDays(today, 2),
      }),
    async stop() {
      await Promise.all([server.stop(), db.destroy(), inbox.stop()]);
      await database.drop();
    },
  };
}
