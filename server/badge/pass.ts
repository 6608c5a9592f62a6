import { toIso } from '@brassard/domain/time/clock';
import { addDays } from '@brassard/domain/time/days';
import { formatMinuteOfDay, PROGRAMME_DAY_START_HOUR, venueTime } from '@brassard/domain/time/venueTime';
import type { Language } from '@brassard/domain/fields';
import { formatCongressDates } from '@brassard/domain/congress/formatDates';
import type { FastifyInstance } from 'fastify';
import { readDelegate } from '../account/queries';
import { readCongressSummary } from '../congress/queries';
import { translator } from '../locales';

type FieldKey = 'name' | 'organisation' | 'category' | 'number' | 'congress' | 'dates' | 'venue';

interface PassField {
  key: FieldKey;
  label: string;
  value: string;
}

/** What a badge says, for either wallet. */
export interface Pass extends Record<FieldKey, PassField> {
  serial: string;
  language: Language;
  description: string;
  /** The end of the last programme day, once the congress has one. */
  expiresAt: string | null;
}

export const filled = (...fields: PassField[]): PassField[] => fields.filter(({ value }) => value);

/** The serial stays the same, so that a wallet holds one badge however often it is added. */
async function issueSerial({ db, clock }: FastifyInstance, delegateId: string): Promise<string> {
  await db('walletPasses')
    .insert({ delegateId, issuedAt: toIso(clock.now()) })
    .onConflict()
    .ignore();
  const { serial } = await db('walletPasses').where({ delegateId }).first<{ serial: string }>('serial');
  return serial;
}

export async function issuePass(
  server: FastifyInstance,
  delegateId: string,
  language: Language,
): Promise<Pass> {
  const delegate = await readDelegate(server.db, delegateId);
  const congress = await readCongressSummary(server.db);
  const t = translator(language);
  const field = (key: FieldKey, value: string): PassField => ({ key, label: t(`badge.pass.${key}`), value });
  const description = t('badge.pass.description');
  const dayEnd = formatMinuteOfDay(PROGRAMME_DAY_START_HOUR * 60);

  return {
    serial: await issueSerial(server, delegateId),
    language,
    description,
    expiresAt:
      congress.lastDay && toIso(venueTime(congress.timeZone).instantAt(addDays(congress.lastDay, 1), dayEnd)),
    name: field('name', delegate.name),
    organisation: field('organisation', delegate.organisation),
    category: field('category', t(`badge.categories.${delegate.category}`)),
    number: field('number', delegate.badgeNumber),
    congress: field('congress', congress.name || description),
    dates: field('dates', formatCongressDates(congress, language)),
    venue: field('venue', congress.venueName),
  };
}
