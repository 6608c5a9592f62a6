import { fileURLToPath } from 'node:url';
import { buildServer } from './buildServer';
import { createSmtpMailer } from './mail/smtpMailer';
import { readSettings } from './settings';

try {
  const settings = readSettings(process.env);
  const server = await buildServer({
    settings,
    mailer: createSmtpMailer(settings),
    clock: Date,
    webRoot: fileURLToPath(new URL('../../app/dist', import.meta.url)),
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  await server.listen({ host: settings.HOST, port: settings.PORT });
} catch (error) {
  process.stderr.write(`Brassard cannot start.\n${error instanceof Error ? error.message : String(error)}\n`);
  process.exit(1);
}
