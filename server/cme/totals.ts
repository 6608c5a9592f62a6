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

/** The record of everyone who ever tried a door, by name. */
export const readAllRecords = async (db: Db): Promise<(AttendanceRecord & Contact)[][]> =>
  recordsByPerson(
    await selectAttendances(db)
      .select('email', db.raw(`coalesce(nullif(delegates.country, ''), registrants.country) as country`))
      .orderBy(['registrants.name', 'registrants.id']),
  );

export const readTotals = async (db: Db): Promise<(CmeTotal & Contact)[]> =>
  (await readAllRecords(db)).flatMap((record) => {
    const [person] = record;
    if (!person) return [];
    const confirmed = record.filter(({ status }) => status === 'confirmed');
    return {
      ...person,
      id: person.registrantId,
      ...countHours(record),
      workshops: confirmed.length,
      hasOverlap: confirmed.some(({ overlapsWith }) => overlapsWith.length > 0),
      lateScans: confirmed.filter(arrivedLate).length,
    };
  });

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
