import { arrivedLate } from '@brassard/domain/cme/checkIn';
import { countHours, summariseHours } from '@brassard/domain/cme/hours';
import { assess, standing, type Assessed, type KeptAttendance } from '@brassard/domain/cme/record';
import type { Attendee, CmeTotal } from '@brassard/domain/cme/staffSchemas';
import { venueTime } from '@brassard/domain/time/venueTime';
import { readCongressSummary } from '../congress/queries';
import type { Db } from '../database/connect';
import { byPerson, WORKSHOP_FACTS } from './attendanceQueries';
import { selectAttendees } from './attendees';

export interface Contact extends Attendee {
  email: string;
  country: string;
}

export type Counted = Assessed<KeptAttendance>;
type Try = KeptAttendance & { registrantId: string };
type WorkshopFacts = Pick<Try, 'sessionId' | (typeof WORKSHOP_FACTS)[number]>;

/** Few enough that each lot is soon done with, and its memory freed. */
const PEOPLE_AT_A_TIME = 400;

/**
 * The record of everyone who ever tried a door, in the order of their names, a few hundred at a time.
 * People and workshops are read once, and not again with each attendance.
 */
export async function* readAllRecords(db: Db): AsyncGenerator<{ person: Contact; record: Counted[] }[]> {
  const [people, workshops] = await Promise.all([
    selectAttendees(db)
      .whereIn('registrants.id', db('attendances').select('registrantId'))
      .orderBy(['registrants.name', 'registrants.id'])
      .select<Contact[]>(
        'email',
        db.raw(`coalesce(nullif(delegates.country, ''), registrants.country) as country`),
      ),
    db('sessions')
      .whereIn('id', db('attendances').select('sessionId'))
      .select<WorkshopFacts[]>('id as sessionId', ...WORKSHOP_FACTS),
  ]);
  const workshopOf = new Map(workshops.map((workshop) => [workshop.sessionId, workshop]));

  for (let from = 0; from < people.length; from += PEOPLE_AT_A_TIME) {
    const some = people.slice(from, from + PEOPLE_AT_A_TIME);
    const rows = await db('attendances')
      .whereRaw('"registrantId" = any(?)', [some.map(({ registrantId }) => registrantId)])
      .select<Omit<Try, (typeof WORKSHOP_FACTS)[number]>[]>();
    const tries = byPerson(
      rows.flatMap((row) => {
        // A workshop whose first scan came during the export is left for the next one.
        const workshop = workshopOf.get(row.sessionId);
        if (!workshop) return [];
        const { title, start, end, cmeHours, checkInWindowMin } = workshop;
        return { title, start, end, cmeHours, checkInWindowMin, ...row };
      }),
    );
    yield some.map((person) => ({ person, record: standing(assess(tries.get(person.registrantId) ?? [])) }));
  }
}

export function totalOf(record: Counted[]) {
  const confirmed = record.filter(({ status }) => status === 'confirmed');
  return {
    workshops: confirmed.length,
    hasOverlap: confirmed.some(({ overlapsWith }) => overlapsWith.length > 0),
    lateScans: confirmed.filter(arrivedLate).length,
    ...countHours(record),
  };
}

/** Everyone's totals, ready to send. */
export async function totalsJson(_nothing: null, db: Db): Promise<Uint8Array> {
  const totals: CmeTotal[] = [];
  for await (const records of readAllRecords(db)) {
    for (const { person, record } of records) {
      const { registrantId: id, name, organisation, badgeNumber } = person;
      totals.push({ id, name, organisation, badgeNumber, ...totalOf(record) });
    }
  }
  return Buffer.from(JSON.stringify(totals));
}

/** Everyone's confirmed hours and attendances together, for each day of the congress. */
export async function cmeHoursByDay(db: Db): Promise<{ day: string; hours: number; attendances: number }[]> {
  const congress = await readCongressSummary(db);
  const slots = await db('attendances')
    .join('sessions', 'sessions.id', 'sessionId')
    .whereNull('rejection')
    .groupBy('start')
    .select<{ start: string; cmeHours: number; count: number }[]>(
      'start',
      db.raw('sum("cmeHours") as "cmeHours", count(*)'),
    );
  const { days } = summariseHours(
    slots.map((slot) => ({ ...slot, status: 'confirmed', onCertificate: true })),
    congress,
  );
  const { programmeDay } = venueTime(congress.timeZone);
  return days.map(({ day, hours }) => ({
    day,
    hours,
    attendances: slots.reduce(
      (sum, { start, count }) => (programmeDay(start) === day ? sum + count : sum),
      0,
    ),
  }));
}
