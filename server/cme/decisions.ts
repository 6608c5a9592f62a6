import type { Addition, AttendanceChange, Decision } from '@brassard/domain/cme/staffSchemas';
import type { StaffAction } from '@brassard/domain/staff/actions';
import { toIso } from '@brassard/domain/time/clock';
import type { Knex } from 'knex';
import type { Caller } from '../auth/tokens';
import type { Db } from '../database/connect';
import { notFound, Refusal } from '../refusal';
import { logStaffAction } from '../staff/log';
import { readRecord, writeWithHistory, type AttendanceRecord } from './attendanceQueries';
import { selectBadgeHolder } from './attendees';
import { tellAttendance } from './tellAttendee';
import { holdSession } from './workshops';

type StaffChange = Pick<Decision, 'id' | 'reason'> & { action: Exclude<AttendanceChange['action'], 'scan'> };
type Seat = Pick<Addition, 'registrantId' | 'sessionId'>;

/** Who decides, when, and in which transaction. */
interface Desk {
  trx: Db;
  staff: Caller;
  now: number;
}

const LOGGED_AS: Record<StaffChange['action'], StaffAction> = {
  add: 'attendanceAdded',
  reject: 'attendanceRejected',
  restore: 'attendanceRestored',
  allowOverlap: 'overlapAllowed',
};
const CONFIRMED = { rejection: null, staffNote: '' };

const wasApplied = async (trx: Db, id: string) =>
  Boolean(await trx('attendanceChanges').where({ id }).first());

const findStanding = async (trx: Db, { registrantId, sessionId }: Seat) =>
  (await readRecord(trx, registrantId)).find((one) => one.sessionId === sessionId);

async function readStanding(trx: Db, seat: Seat): Promise<AttendanceRecord> {
  const attendance = await findStanding(trx, seat);
  if (!attendance) throw notFound();
  return attendance;
}

async function apply({ trx, staff, now }: Desk, seat: Seat, write: Knex.QueryBuilder, change: StaffChange) {
  await writeWithHistory(trx, write, {
    ...change,
    staffId: staff.registrantId,
    staffName: staff.name,
    at: toIso(now),
  });
  const attendance = await readStanding(trx, seat);
  await logStaffAction(trx, staff, LOGGED_AS[change.action], `${attendance.name} · ${attendance.title}`, {
    reason: change.reason,
  });
  await tellAttendance(trx, attendance, now);
  return attendance;
}

/** Staff vouch for what they saw, so neither the window nor the capacity stands in their way. */
export async function addAttendance(
  desk: Desk,
  { id, reason, ...seat }: Addition,
): Promise<AttendanceRecord> {
  const { trx, now } = desk;
  await holdSession(trx, { id: seat.sessionId, isWorkshop: true });
  if (await wasApplied(trx, id)) return readStanding(trx, seat);

  const holder = await selectBadgeHolder(trx).where('registrants.id', seat.registrantId);
  if (!holder) throw notFound();
  if (holder.withdrawnAt) throw new Refusal(409, 'cme.errors.registration_withdrawn');
  const earlier = await findStanding(trx, seat);
  if (earlier?.status === 'confirmed') throw new Refusal(409, 'cme.errors.already_checked_in');

  const write =
    earlier?.rejection === 'byStaff'
      ? trx('attendances').where({ id: earlier.id }).update(CONFIRMED)
      : trx('attendances').insert({
          id,
          ...seat,
          source: 'staff',
          scannedAt: toIso(now),
          receivedAt: toIso(now),
        });
  return apply(desk, seat, write, { id, reason, action: 'add' });
}

/** Null when the attendance is already as the decision would leave it. */
function effectOf(
  { action, reason }: Decision,
  { status, rejection, allowedWith, overlapsWith }: AttendanceRecord,
) {
  switch (action) {
    case 'reject':
      return rejection === 'byStaff' ? null : { rejection: 'byStaff', staffNote: reason };
    case 'restore':
      return status === 'confirmed' ? null : CONFIRMED;
    case 'allowOverlap':
      return overlapsWith.length === 0
        ? null
        : { allowedWith: [...allowedWith, ...overlapsWith.map(({ id }) => id)] };
  }
}

/** Acts on the try that stands, which is a newer one if the delegate scanned again since staff looked. */
export async function decideAttendance(
  desk: Desk,
  id: string,
  decision: Decision,
): Promise<AttendanceRecord> {
  const { trx } = desk;
  const seat = await trx('attendances').where({ id }).first<Seat | undefined>('registrantId', 'sessionId');
  if (!seat) throw notFound();
  await holdSession(trx, { id: seat.sessionId });

  const attendance = await readStanding(trx, seat);
  const effect = effectOf(decision, attendance);
  if (!effect || (await wasApplied(trx, decision.id))) return attendance;
  return apply(desk, seat, trx('attendances').where({ id: attendance.id }).update(effect), decision);
}
