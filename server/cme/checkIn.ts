import {
  REFUSAL_STATUS,
  refusalOf,
  rejectionOf,
  WRONG_CODE_WINDOW,
  type ScanRefusal,
} from '@brassard/domain/cme/checkIn';
import { isFinal } from '@brassard/domain/cme/record';
import type { Scan } from '@brassard/domain/cme/schemas';
import { toIso, toMillis } from '@brassard/domain/time/clock';
import { MINUTE, SECOND } from '@brassard/domain/time/durations';
import type { Db } from '../database/connect';
import { Refusal } from '../refusal';
import { readAttendance, readRecord, writeWithHistory, type AttendanceRecord } from './attendanceQueries';
import { holdDoor, readPrecedents, type Arrival, type HeldDoor } from './scanQueries';
import { tellAttendance, tellResult } from './tellAttendee';

function tooManyWrongCodes(since: string, now: number): Refusal {
  const wait = toMillis(since) + WRONG_CODE_WINDOW - now;
  return new Refusal(429, 'cme.errors.too_many_wrong_codes', {
    minutes: Math.ceil(wait / MINUTE),
    retryAfterSeconds: Math.ceil(wait / SECOND),
  });
}

async function keepRefusal(
  trx: Db,
  arrival: Arrival,
  door: HeldDoor | undefined,
  refusal: ScanRefusal,
  now: number,
): Promise<ScanRefusal> {
  const [isNews] = await trx('refusedScans')
    .insert({ ...arrival, refusal, at: toIso(now) }, ['id'])
    .onConflict()
    .ignore();
  if (!isNews || arrival.source === 'live') return refusal;

  const record = await readRecord(trx, arrival.registrantId);
  const settled = record.find((one) => one.sessionId === door?.sessionId && isFinal(one));
  if (settled) await tellAttendance(trx, settled, now);
  else {
    await tellResult(
      trx,
      arrival.registrantId,
      (t) => ({
        sessionId: door?.sessionId ?? null,
        title: door?.title ?? t('cme.unknownWorkshop'),
        confirmed: false,
        cmeHours: 0,
        reason: t(`cme.errors.${refusal}`),
      }),
      now,
    );
  }
  return refusal;
}

/** A refusal is returned, not thrown, so that its trace is committed. */
async function decide(trx: Db, registrantId: string, scan: Scan, now: number): Promise<ScanRefusal | null> {
  const { id, code, scannedAt } = scan;
  const queued = Boolean(scannedAt);
  const arrival: Arrival = { id, registrantId, source: queued ? 'queued' : 'live' };
  const door = await holdDoor(trx, code);
  const { made, refusedAs, limitedSince, ...known } = await readPrecedents(
    trx,
    arrival,
    door?.sessionId ?? null,
    now,
  );
  if (made && (made.toldInInbox || !queued)) return null;

  if (made && isFinal(made)) await trx('attendances').where({ id }).update({ toldInInbox: true });
  else {
    if (refusedAs) return refusedAs;
    // A right code is turned away too, or guessing could simply go on.
    if (limitedSince) throw tooManyWrongCodes(limitedSince, now);
    if (!door) return keepRefusal(trx, arrival, door, 'unknown_code', now);
    const facts = { ...known, now, scannedAt };
    const refusal = refusalOf(facts);
    if (refusal) return keepRefusal(trx, arrival, door, refusal, now);

    const row = {
      ...arrival,
      sessionId: door.sessionId,
      scannedAt: toIso(scannedAt ?? now),
      receivedAt: toIso(now),
      rejection: rejectionOf(door, facts),
      toldInInbox: queued,
    };
    // A live scan that was held up on its way here is judged afresh when it comes again with the phone's time.
    const write = made ? trx('attendances').where({ id }).update(row) : trx('attendances').insert(row);
    await writeWithHistory(trx, write, { action: 'scan', at: toIso(now) });
  }
  if (queued) await tellAttendance(trx, await readAttendance(trx, registrantId, id), now);
  return null;
}

/** Decides a scan, once however often it is sent. The result of a queued one also goes to the inbox. */
export async function checkIn(
  db: Db,
  registrantId: string,
  scan: Scan,
  now: number,
): Promise<AttendanceRecord> {
  const refusal = await db.transaction((trx) => decide(trx, registrantId, scan, now));
  if (refusal) throw new Refusal(REFUSAL_STATUS[refusal], `cme.errors.${refusal}`);
  return readAttendance(db, registrantId, scan.id);
}
