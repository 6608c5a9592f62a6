import type { Profile } from '@brassard/domain/account/schemas';
import { personAsSeen, type Standing, type Ties } from '@brassard/domain/network/privacy';
import type { Person } from '@brassard/domain/network/schemas';
import { toIso, toMillis } from '@brassard/domain/time/clock';
import { SECOND } from '@brassard/domain/time/durations';
import { batchedRows } from '../../database/batchedRows';
import type { Db } from '../../database/connect';
import { notFound } from '../../refusal';

type Other = Profile & Standing & { id: string };
type Counterpart = Other & Ties & { registrantId: string };

/** A profile is stamped a moment before its transaction commits, so "since" reaches back this far. */
const COMMIT_MARGIN = 10 * SECOND;

export const sinceMargin = (instant: string): string => toIso(toMillis(instant) - COMMIT_MARGIN);

/** Profiles are stamped by the database's clock, which all processes share. */
export const databaseNow = async (db: Db): Promise<string> =>
  (await db.first<{ now: string }>(db.raw('now()'))).now;

const WITHDRAWN = 'select id from registrants where "withdrawnAt" is not null';

export const selectAttending = (db: Db) =>
  db('delegates').where({ profileComplete: true }).whereRaw(`"registrantId" not in (${WITHDRAWN})`);

export const selectDiscoverable = (db: Db) => selectAttending(db).where({ discoverable: true });

/** The same test for a few people, by a look-up for each. */
export const IS_DISCOVERABLE = `discoverable and "profileComplete" and not exists (${WITHDRAWN} and id = "registrantId")`;

const blocks = (blocker: string, blocked: string) =>
  `exists (select from avoidances where ("delegateId", "otherId", kind) = (${blocker}, ${blocked}, 'blocked'))`;

const VIEWER = 'asked."viewerId"';

const accepted = (table: string, columns: string) =>
  `exists (select from ${table} where status = 'accepted'
           and (${columns}) in ((${VIEWER}, other.id), (other.id, ${VIEWER})))`;

/** `offset 0` keeps the plan to one look-up for each person. */
const othersWith = <Row>(moreColumns: string) =>
  batchedRows<{ viewerId: string; ids: string[] }, Row>(
    '"viewerId" uuid, ids uuid[]',
    `select person.* from unnest(asked.ids) as wanted, lateral (
       select other.id, other.name, other.organisation, other.country, role, bio, discoverable,
         to_json(interests) as interests, to_json(goals) as goals ${moreColumns},
         exists (select from introductions where ("delegateId", "toId") = (other.id, ${VIEWER})) as introduced,
         "withdrawnAt" is not null or ${blocks('other.id', VIEWER)} as "outOfReach"
       from delegates as other join registrants on registrants.id = other."registrantId"
       where other.id = wanted offset 0
     ) as person`,
  );

const selectOthers = othersWith<Other>('');

const selectCounterparts = othersWith<Counterpart>(`,
  other."registrantId", "exhibitorId" is not null as "isRep",
  exists (select from delegates join registrants on registrants.id = "registrantId"
          where delegates.id = ${VIEWER} and "exhibitorId" is not null) as "viewerIsRep",
  ${blocks(VIEWER, 'other.id')} as "blockedByViewer",
  ${accepted('connections', '"fromId", "toId"')} as connected,
  ${accepted('meetings', '"organiserId", "inviteeId"')} as "meetingAccepted"`);

/** These people, each once and in the order given, as far as the viewer may see them. */
export async function readPeople(db: Db, viewerId: string, ids: string[]): Promise<Person[]> {
  if (ids.length === 0) return [];
  return (await selectOthers(db, { viewerId, ids: [...new Set(ids)] })).map(personAsSeen);
}

/** Adds to each record the person whom it is about. */
export async function withPeople<Row>(
  db: Db,
  viewerId: string,
  rows: Row[],
  personIdOf: (row: Row, viewerId: string) => string,
): Promise<(Row & { person: Person })[]> {
  const ids = rows.map((row) => personIdOf(row, viewerId));
  const people = new Map((await readPeople(db, viewerId, ids)).map((person) => [person.id, person]));
  return rows.flatMap((row) => {
    const person = people.get(personIdOf(row, viewerId));
    return person ? { person, ...row } : [];
  });
}

/** Someone's whole profile and their ties to the viewer. It is for decisions, never for a reply. */
export async function readCounterpart(db: Db, viewerId: string, otherId: string): Promise<Counterpart> {
  const [counterpart] = await selectCounterparts(db, { viewerId, ids: [otherId] });
  if (!counterpart) throw notFound();
  return counterpart;
}

/** From now on the other one may see this delegate's name and organisation. */
export async function introduce(trx: Db, delegateId: string, toId: string): Promise<void> {
  await trx('introductions').insert({ delegateId, toId }).onConflict().ignore();
}

/** Someone whom the viewer can have come across, and so may hide, block or report, even if blocked by them first. */
export async function readAcquaintance(db: Db, viewerId: string, otherId: string): Promise<Counterpart> {
  const other = await readCounterpart(db, viewerId, otherId);
  if (otherId === viewerId || !(other.discoverable || other.introduced || other.isRep)) throw notFound();
  return other;
}
