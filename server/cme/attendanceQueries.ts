import { assess, standing, type Assessed, type KeptAttendance } from '@brassard/domain/cme/record';
import type { AttendanceChange, Attendee } from '@brassard/domain/cme/staffSchemas';
import type { TFunction } from 'i18next';
import type { Knex } from 'knex';
import type { Db } from '../database/connect';
import { notFound } from '../refusal';
import { selectAttendees } from './attendees';

type AttendanceRow = KeptAttendance & Attendee;
export type AttendanceRecord = Assessed<AttendanceRow>;

/** Narrow it by person, never by workshop: overlaps show only among all of someone's attendances. */
export const selectAttendances = (db: Db): Knex.QueryBuilder =>
  selectAttendees(db)
    .join('attendances', 'attendances.registrantId', 'registrants.id')
    .join('sessions', 'sessions.id', 'attendances.sessionId')
    .select('attendances.*', 'delegates.id as delegateId')
    .select('title', 'start', 'end', 'cmeHours', 'checkInWindowMin');

/** The attendances that stand, as one list for each person. */
export function recordsByPerson<Row extends AttendanceRow>(rows: Row[]): Assessed<Row>[][] {
  const byPerson = new Map<string, Row[]>();
  for (const row of rows) byPerson.set(row.registrantId, [...(byPerson.get(row.registrantId) ?? []), row]);
  return [...byPerson.values()].map((tries) => standing(assess(tries)));
}

/** Every try of one person, those that a later one replaced too. */
const readTries = async (db: Db, registrantId: string): Promise<AttendanceRecord[]> =>
  assess<AttendanceRow>(await selectAttendances(db).where('registrants.id', registrantId));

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
  return recordsByPerson(rows).flatMap((record) => record.filter((one) => one.sessionId === sessionId));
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

export const withReason = (t: TFunction, attendance: AttendanceRecord) => ({
  ...attendance,
  reason: attendance.rejection && t(`cme.rejections.${attendance.rejection}`, { note: attendance.staffNote }),
});
