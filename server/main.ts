import { fileURLToPath } from 'node:url';
import { SECOND } from '@brassard/domain/time/durations';
import { buildServer } from './buildServer';
import { choresInThread } from './chores/inThread';
import { createSmtpMailer } from './mail/smtpMailer';
import { readSettings } from './settings';

const DRAIN_DEADLINE = 25 * SECOND;

try {
  const settings = readSettings(process.env);
  const server = await buildServer({
    settings,
    mailer: createSmtpMailer(settings),
    clock: Date,
    startChores: () => choresInThread(new URL('choreThread.js', import.meta.url), settings.DATABASE_URL),
    webRoot: fileURLToPath(new URL('../../app/dist', import.meta.url)),
  });
  // Not `once`: npm passes on a signal that its whole process group has already had.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(() => process.exit(1), DRAIN_DEADLINE).unref();
      void server.close();
    });
  }
  await server.listen({ host: settings.HOST, port: settings.PORT }).catch((cause: Error) => {
    throw new Error(`HOST, PORT: ${cause.message}`, { cause });
  });
} catch (error) {
  process.stderr.write(`Brassard cannot start.\n${error instanceof Error ? error.message : String(error)}\n`);
  process.exit(1);
}
