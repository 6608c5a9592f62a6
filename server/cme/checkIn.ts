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
import { batched } from '../database/batched';
import type { Db } from '../database/connect';
import { Refusal } from '../refusal';
import { readAttendance, readRecord, type AttendanceRecord } from './attendanceQueries';
import {
  holdDoors,
  saveScans,
  withPrecedents,
  type Arrival,
  type HeldDoor,
  type JudgedScan,
  type Precedents,
} from './scanQueries';
import { tellAttendance, tellResult } from './tellAttendee';

interface ReceivedScan {
  arrival: Arrival;
  scan: Scan;
  now: number;
}

interface Case extends ReceivedScan {
  door: HeldDoor | undefined;
  precedents: Precedents;
}

/** A refusal is returned, not thrown, so that its trace is committed. `told` is a scan whose sender has its result. */
type Verdict = Refusal | 'judged' | 'told';

const refusedAs = (refusal: ScanRefusal) => new Refusal(REFUSAL_STATUS[refusal], `cme.errors.${refusal}`);

function tooManyWrongCodes(since: string, now: number): Refusal {
  const wait = toMillis(since) + WRONG_CODE_WINDOW - now;
  return new Refusal(429, 'cme.errors.too_many_wrong_codes', {
    minutes: Math.ceil(wait / MINUTE),
    retryAfterSeconds: Math.ceil(wait / SECOND),
  });
}

async function keepRefusal(trx: Db, { arrival, door, now }: Case, refusal: ScanRefusal): Promise<Refusal> {
  const [isNews] = await trx('refusedScans')
    .insert({ ...arrival, refusal, at: toIso(now) }, ['id'])
    .onConflict()
    .ignore();
  if (!isNews || arrival.source === 'live') return refusedAs(refusal);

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
  return refusedAs(refusal);
}

/** A new attendance is added to `unsaved`, and takes its seat from those judged after it. */
async function decide(trx: Db, scanCase: Case, unsaved: JudgedScan[]): Promise<Verdict> {
  const { arrival, scan, door, precedents, now } = scanCase;
  const { id, scannedAt } = scan;
  const { made, earlier, limitedSince } = precedents;
  const queued = arrival.source === 'queued';
  if (made && (made.toldInInbox || !queued)) return 'told';
  if (made && isFinal(made)) {
    await trx('attendances').where({ id }).update({ toldInInbox: true });
    return 'judged';
  }

  if (precedents.refusedAs) return refusedAs(precedents.refusedAs);
  // A right code is turned away too, or guessing could simply go on.
  if (limitedSince) return tooManyWrongCodes(limitedSince, now);
  if (!door) return keepRefusal(trx, scanCase, 'unknown_code');
  const refusal = refusalOf({ now, scannedAt, earlier });
  if (refusal) return keepRefusal(trx, scanCase, refusal);

  const { sessionId } = door;
  const justSeated = unsaved.filter((one) => one.sessionId === sessionId && one.rejection === null);
  const confirmedCount = precedents.confirmedCount + justSeated.length;
  unsaved.push({
    ...arrival,
    sessionId,
    scannedAt: toIso(scannedAt ?? now),
    receivedAt: toIso(now),
    rejection: rejectionOf(door, { now, scannedAt, earlier, confirmedCount }),
    toldInInbox: queued,
    // A live scan that was held up on its way here is judged afresh when it comes again with the phone's time.
    isRetrial: made !== null,
  });
  return 'judged';
}

async function decideAll(trx: Db, scans: ReceivedScan[]) {
  const doors = await holdDoors(
    trx,
    scans.map(({ scan }) => scan.code),
  );
  const cases = await withPrecedents(
    trx,
    scans.map((one) => ({ ...one, door: doors.get(one.scan.code) })),
  );
  const unsaved: JudgedScan[] = [];
  const verdicts = new Map<Arrival, Verdict>();
  for (const one of cases) verdicts.set(one.arrival, await decide(trx, one, unsaved));
  await saveScans(trx, unsaved);

  for (const { arrival, now } of scans) {
    if (arrival.source === 'queued' && verdicts.get(arrival) === 'judged') {
      await tellAttendance(trx, await readAttendance(trx, arrival.registrantId, arrival.id), now);
    }
  }
  return ({ arrival }: ReceivedScan) => verdicts.get(arrival);
}

// A crowd at the doors shares one transaction. One person's scans depend on each other, so they take turns.
const decideWithOthers = batched(
  (db, scans: ReceivedScan[]) => db.transaction((trx) => decideAll(trx, scans)),
  ({ arrival }) => arrival.registrantId,
);

/** Decides a scan, once however often it is sent. The result of a queued one also goes to the inbox. */
export async function checkIn(
  db: Db,
  registrantId: string,
  scan: Scan,
  now: number,
): Promise<AttendanceRecord> {
  const arrival: Arrival = { id: scan.id, registrantId, source: scan.scannedAt ? 'queued' : 'live' };
  const verdict = await decideWithOthers(db, { arrival, scan, now });
  if (verdict instanceof Refusal) throw verdict;
  return readAttendance(db, registrantId, scan.id);
}
