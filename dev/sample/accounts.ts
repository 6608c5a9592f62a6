import type { Track } from '@brassard/domain/congress/schemas';
import { toIso } from '@brassard/domain/time/clock';
import { DAY } from '@brassard/domain/time/durations';
import { v5 as uuidOfName } from 'uuid';
import { admitFirstStaff } from '../../server/auth/firstStaff';
import { issueToken } from '../../server/auth/tokens';
import type { Db } from '../../server/database/connect';
import { chance } from './chance';
import { createClient, type Client } from './client';
import { finder, people, splitList } from './content';
import congress from './data/congress.json' with { type: 'json' };

/** A running server, its empty database and the time on its clock. */
export interface Target {
  url: string;
  db: Db;
  now: number;
}

const personWith = finder(people, ({ email }) => email);

/** Ids decide the order of matches with one score, which is thus the same at every start. */
const accountId = (email: string) => uuidOfName(`mailto:${email}`, uuidOfName.URL);

export async function signInFirstStaff({ url, db, now }: Target, email: string): Promise<Client> {
  await admitFirstStaff(db, email);
  const { name } = personWith(email);
  const [registrant] = await db('registrants').where({ email }).update({ name }, ['id']);
  if (!registrant) throw new Error('The sample congress needs a database without staff of its own.');
  const id = accountId(email);
  await db('delegates').insert({ id, registrantId: registrant.id, name });
  return createClient(url, await issueToken(db, id, now));
}

/** Most people first sign in on the eve of the congress or on its first day. */
const DAYS_SINCE_SIGN_IN = [0, 0, 1, 1, 1, 1, 1, 1, 1, 1, 2, 2, 2, 2, 2, 3, 3, 3, 4, 4, 5, 6];

export async function addPastSignIns({ db, now }: Target, tracks: Track[]): Promise<void> {
  const registrantWith = finder(await db('registrants'), ({ email }) => email);
  const track = finder(tracks, ({ name }) => name);
  const accounts = people
    .filter(({ role }) => role)
    .map(({ email, role, interests, goals, bio, discoverable }) => {
      const { id, name, organisation, country } = registrantWith(email);
      const daysAgo = DAYS_SINCE_SIGN_IN[Math.floor(chance(email) * DAYS_SINCE_SIGN_IN.length)] ?? 0;
      return {
        id: accountId(email),
        registrantId: id,
        name,
        organisation,
        country,
        role,
        bio,
        interests: splitList(interests).map((interest) => track(interest).id),
        goals: splitList(goals),
        discoverable: discoverable === 'yes',
        profileComplete: true,
        // Hundreds of digests would bury the sign-in codes in the mailbox.
        mailDigest: Object.values(congress.logins).includes(email),
        createdAt: toIso(now - daysAgo * DAY),
      };
    });
  await db('delegates').insert(accounts).onConflict('registrantId').merge();
}

interface Actor extends Client {
  id: string;
}

/** Gives a phone to anyone who has signed in, by name. */
export async function actAs({ url, db, now }: Target, name: string): Promise<Actor> {
  const { id } = await db('delegates').where({ name }).first<{ id: string }>('id');
  return { id, ...createClient(url, await issueToken(db, id, now)) };
}
