import { arrivedLate } from '@brassard/domain/cme/checkIn';
import { countHours, summariseHours } from '@brassard/domain/cme/hours';
import type { CmeTotal } from '@brassard/domain/cme/staffSchemas';
import { venueTime } from '@brassard/domain/time/venueTime';
import { readCongressSummary } from '../congress/queries';
import type { Db } from '../database/connect';
import { recordsByPerson, selectAttendances, type AttendanceRecord } from './attendanceQueries';

interface Contact {
  email: string;
  country: string;
}

export type ContactRecord = AttendanceRecord & Contact;

/** Few enough that scans at the doors do not wait for a large congress's export. */
const PEOPLE_AT_A_TIME = 400;

/** Turns the record of everyone who ever tried a door into rows, in the order of their names. */
export async function mapAllRecords<Row>(db: Db, rowsOf: (record: ContactRecord[]) => Row[]): Promise<Row[]> {
  const order = ['registrants.name', 'registrants.id'];
  const ids = await db('registrants')
    .whereIn('id', db('attendances').select('registrantId'))
    .orderBy(order)
    .pluck<string[]>('id');
  const rows: Row[] = [];
  for (let from = 0; from < ids.length; from += PEOPLE_AT_A_TIME) {
    const tries = selectAttendances(db)
      .select('email', db.raw(`coalesce(nullif(delegates.country, ''), registrants.country) as country`))
      .whereIn('attendances.registrantId', ids.slice(from, from + PEOPLE_AT_A_TIME))
      .orderBy(order);
    rows.push(...recordsByPerson<ContactRecord>(await tries).flatMap(rowsOf));
  }
  return rows;
}

export function totalOf(record: ContactRecord[]): (CmeTotal & Contact)[] {
  const confirmed = record.filter(({ status }) => status === 'confirmed');
  return record.slice(0, 1).map(({ registrantId, name, organisation, badgeNumber, email, country }) => ({
    id: registrantId,
    name,
    organisation,
    badgeNumber,
    email,
    country,
    workshops: confirmed.length,
    hasOverlap: confirmed.some(({ overlapsWith }) => overlapsWith.length > 0),
    lateScans: confirmed.filter(arrivedLate).length,
    ...countHours(record),
  }));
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
