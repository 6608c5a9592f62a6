import type { Language } from '@brassard/domain/fields';
import type { FastifyInstance } from 'fastify';
import { readCongressSummary, readOrganiserTexts } from '../congress/queries';
import { translator } from '../locales';
import { sendLetter } from '../mail/sendLetter';

interface OldAddress {
  registrantId: string;
  email: string;
}

declare global {
  namespace GraphileWorker {
    interface Tasks {
      tellOldAddress: OldAddress;
    }
  }
}

/** The new address is left out: the old one may have been a typo, and so a stranger's. */
export async function tellOldAddress(
  server: FastifyInstance,
  { registrantId, email }: OldAddress,
): Promise<void> {
  const { db } = server;
  const [language = 'en'] = await db('delegates').where({ registrantId }).pluck<Language[]>('language');
  const t = translator(language);
  const sender = (await readCongressSummary(db)).name || 'Brassard';
  const { contact } = await readOrganiserTexts(db);
  const sent = await sendLetter(server, {
    to: email,
    language,
    sender,
    subject: t('staff.emailChanged.subject', { congress: sender }),
    heading: t('staff.emailChanged.heading'),
    paragraphs: [t('staff.emailChanged.body')],
    footer: [t('staff.emailChanged.footer'), contact].join('\n').trim(),
  });
  if (!sent) throw new Error('The old address could not be told. The job queue will try again.');
}
