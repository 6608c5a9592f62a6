import { assess, standing, type Assessed, type KeptAttendance } from '@brassard/domain/cme/record';
import type { AttendanceChange, Attendee } from '@brassard/domain/cme/staffSchemas';
import { groupBy } from '@brassard/domain/groupBy';
import type { TFunction } from 'i18next';
import type { Knex } from 'knex';
import { batched } from '../database/batched';
import type { Db } from '../database/connect';
import { notFound } from '../refusal';
import { selectAttendees } from './attendees';

type AttendanceRow = KeptAttendance & Attendee;
export type AttendanceRecord = Assessed<AttendanceRow>;

/** What an attendance takes from its workshop. */
export const WORKSHOP_FACTS = ['title', 'start', 'end', 'cmeHours', 'checkInWindowMin'] as const;

/**
 * Narrow it by person, never by workshop: overlaps show only among all of someone's attendances.
 * `offset 0` keeps a plan to one look-up for each row, where a plain join may read a whole table.
 */
const selectAttendances = (db: Db): Knex.QueryBuilder =>
  selectAttendees(db)
    .join('attendances', 'attendances.registrantId', 'registrants.id')
    .joinRaw('cross join lateral (select * from sessions where id = "sessionId" offset 0) as workshop')
    .select('attendances.*', 'delegates.id as delegateId')
    .select(WORKSHOP_FACTS);

export const byPerson = <Row extends { registrantId: string }>(rows: Row[]): Map<string, Row[]> =>
  groupBy(rows, ({ registrantId }) => registrantId);

/** Every try of one person, those that a later one replaced too. */
const readTries = batched(async (db, registrantIds: string[]) => {
  const { rows } = await db
    .raw<{ rows: AttendanceRow[] }>(
      'select tries.* from unnest(?::uuid[]) as person, lateral (? offset 0) as tries',
      [[...new Set(registrantIds)], selectAttendances(db).whereRaw('registrants.id = person')],
    )
    .options({ name: 'tries' });
  const tries = byPerson(rows);
  return (registrantId): AttendanceRecord[] => assess(tries.get(registrantId) ?? []);
});

export const readRecord = async (db: Db, registrantId: string): Promise<AttendanceRecord[]> =>
  standing(await readTries(db, registrantId));

export async function readAttendance(db: Db, registrantId: string, id: string): Promise<AttendanceRecord> {
  const attendance = (await readTries(db, registrantId)).find((one) => one.id === id);
  if (!attendance) throw notFound();
  return attendance;
}

export async function readAttendanceList(db: Db, sessionId: string): Promise<AttendanceRecord[]> {
  const rows: AttendanceRow[] = await selectAttendances(db)
    .whereIn('registrants.id', db('attendances').where({ sessionId }).select('registrantId'))
    .orderBy('registrants.name');
  return [...byPerson(rows).values()].flatMap((tries) =>
    standing(assess(tries)).filter((one) => one.sessionId === sessionId),
  );
}

/** All that happened between one person and one workshop, oldest first, whichever try it happened to. */
export const readHistory = (db: Db, attendanceId: string): Promise<AttendanceChange[]> =>
  db('attendanceChanges')
    .join('attendances', 'attendances.id', 'attendanceId')
    .whereIn(
      ['registrantId', 'sessionId'],
      db('attendances').where({ id: attendanceId }).select('registrantId', 'sessionId'),
    )
    .orderBy('position')
    .select<AttendanceChange[]>('attendanceChanges.*');

type ChangeRow = Pick<AttendanceChange, 'action' | 'at'> & Partial<AttendanceChange & { staffId: string }>;

/** Runs an insert or update of one attendance and notes it in the history, as one statement. */
export async function writeWithHistory(trx: Db, write: Knex.QueryBuilder, change: ChangeRow): Promise<void> {
  await trx('attendanceChanges')
    .with('written', write.returning(['id', 'rejection']))
    .insert({
      ...change,
      attendanceId: trx('written').select('id'),
      rejection: trx('written').select('rejection'),
    });
}

export const reasonFor = (t: TFunction, { rejection, staffNote }: KeptAttendance): string | null =>
  rejection && t(`cme.rejections.${rejection}`, { note: staffNote });

export const withReason = (t: TFunction, attendance: AttendanceRecord) => ({
  reason: reasonFor(t, attendance),
  ...attendance,
});
