import { randomUUID } from 'node:crypto';
import type { Delegate } from '@brassard/domain/account/schemas';
import type { Session } from '@brassard/domain/agenda/schemas';
import type { CongressSummary, Hall, OrganiserTexts, Stage, Track } from '@brassard/domain/congress/schemas';
import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { toIso, toMillis, type Clock, type Instant } from '@brassard/domain/time/clock';
import { HOUR } from '@brassard/domain/time/durations';
import { readDelegate } from '../../server/account/queries';
import { issueToken } from '../../server/auth/tokens';
import type { Db } from '../../server/database/connect';

export type TestDelegate = Delegate & { token: string };
type Registrant = Pick<
  Delegate,
  'id' | 'email' | 'name' | 'category' | 'badgeNumber' | 'exhibitorId' | 'isStaff'
>;
type SessionFields = Partial<Omit<Session, 'start' | 'end'>> & { start?: Instant; end?: Instant };

/** Puts sample rows straight into a test's database. Whatever a test leaves out gets a harmless value. */
export function createFactories(db: Db, clock: Clock) {
  async function insert<Row>(table: string, fields: object): Promise<Row> {
    const [row] = await db(table).insert(fields).returning('*');
    return row as Row;
  }

  function registrant({ email, name = 'Sample Delegate', badgeNumber, ...rest }: Partial<Registrant> = {}) {
    const unique = randomUUID().slice(0, 8);
    return insert<Registrant>('registrants', {
      ...rest,
      name,
      email: email ?? `${unique}@example.org`,
      badgeNumber: badgeNumber ?? `T-${unique}`,
    });
  }

  return {
    registrant,
    congress: (fields: Partial<CongressSummary & OrganiserTexts>) => db('congress').update(fields),
    track: (name: string, colour = '#86305F') => insert<Track>('tracks', { name, colour }),
    hall: (name: string, fields: Partial<Hall> = {}) => insert<Hall>('halls', { name, ...fields }),
    stage: (name: string, fields: Partial<Stage> = {}) => insert<Stage>('stages', { name, ...fields }),

    session: ({ start = clock.now() + HOUR, end = toMillis(start) + HOUR, ...rest }: SessionFields = {}) =>
      insert<Session>('sessions', { title: 'Sample session', ...rest, start: toIso(start), end: toIso(end) }),

    exhibitor: ({ booths = [], ...rest }: Partial<Exhibitor> = {}) =>
      insert<Exhibitor>('exhibitors', { name: 'Sample Firm', ...rest, booths: JSON.stringify(booths) }),

    star: (delegate: { id: string }, session: { id: string }) =>
      insert('agendaItems', { delegateId: delegate.id, sessionId: session.id, addedAt: toIso(clock.now()) }),

    /** Someone who has signed in and finished their profile. */
    async delegate(fields: Partial<Delegate> = {}): Promise<TestDelegate> {
      const { email, category, badgeNumber, exhibitorId, isStaff, ...profile } = fields;
      const { id: registrantId, name } = await registrant({
        email,
        name: profile.name,
        category,
        badgeNumber,
        exhibitorId,
        isStaff,
      });
      const { id } = await insert<Delegate>('delegates', {
        registrantId,
        name,
        profileComplete: true,
        ...profile,
      });
      return { ...(await readDelegate(db, id)), token: await issueToken(db, id, clock.now()) };
    },
  };
}
