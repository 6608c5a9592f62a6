import {
  MAX_WRONG_CODES,
  WRONG_CODE_WINDOW,
  type Door,
  type ScanFacts,
  type ScanRefusal,
} from '@brassard/domain/cme/checkIn';
import type { Rejection } from '@brassard/domain/cme/schemas';
import { toIso } from '@brassard/domain/time/clock';
import type { Db } from '../database/connect';
import { prepared } from '../database/prepared';
import { writeWithHistory } from './attendanceQueries';

export interface HeldDoor extends Door {
  sessionId: string;
  title: string;
}

/** One arrival of a scan. A live scan whose answer was lost arrives again as a queued one, with the same id. */
export interface Arrival {
  id: string;
  registrantId: string;
  source: 'live' | 'queued';
}

export interface Precedents extends Pick<ScanFacts, 'earlier' | 'confirmedCount'> {
  /** The attendance that a scan with this id already made. */
  made: { rejection: Rejection | null; toldInInbox: boolean } | null;
  refusedAs: ScanRefusal | null;
  /** While the account has used up its wrong codes, when the oldest of them was tried. */
  limitedSince: string | null;
}

export interface JudgedScan extends Arrival {
  sessionId: string;
  scannedAt: string;
  receivedAt: string;
  rejection: Rejection | null;
  toldInInbox: boolean;
  /** Replaces the attendance that has its id. */
  isRetrial: boolean;
}

// In one order, so that two processes cannot deadlock.
const lockDoors = prepared<HeldDoor & { code: string }>(`
  select code, workshop.*, "sessionId", "inForceFrom", "replacedAt"
  from (select * from "doorCodes" where code = any(:codes) order by "sessionId") as door,
  lateral (
    select title, start, "checkInWindowMin", capacity, cancelled, "cancelledAt" from sessions
    where id = "sessionId" and "isWorkshop" for no key update
  ) as workshop`);

/** Holds the workshops until the transaction ends, so that their seats are given out one by one. */
export async function holdDoors(trx: Db, codes: string[]): Promise<Map<string, HeldDoor>> {
  return new Map((await lockDoors(trx, { codes })).map((door) => [door.code, door]));
}

const selectPrecedents = prepared<Precedents & { registrantId: string }>(`
  select "registrantId",
    (select json_build_object('rejection', rejection, 'toldInInbox', "toldInInbox") from attendances
      where id = scan.id and "registrantId" = scan."registrantId") as made,
    array(select rejection from attendances
      where "sessionId" = scan."sessionId" and "registrantId" = scan."registrantId") as earlier,
    (select count(*) from attendances
      where "hasCapacity" and "sessionId" = scan."sessionId" and rejection is null) as "confirmedCount",
    (select refusal from "refusedScans"
      where "registrantId" = scan."registrantId" and id = scan.id and source = scan.source) as "refusedAs",
    (select at from "refusedScans"
      where "registrantId" = scan."registrantId" and refusal = 'unknown_code' and at > since
      order by at desc offset ${MAX_WRONG_CODES - 1} limit 1) as "limitedSince"
  from json_to_recordset(:scans) as scan (
    id uuid, "registrantId" uuid, source text, "sessionId" uuid, "hasCapacity" boolean, since timestamptz)`);

/**
 * Adds them to each arrival, of which a person may have only one. Seats are counted only where they are limited.
 * A statement sees only what was committed before it began, so this cannot be part of `holdDoors`.
 */
export async function withPrecedents<AtDoor extends { arrival: Arrival; door?: HeldDoor; now: number }>(
  trx: Db,
  arrivals: AtDoor[],
): Promise<(AtDoor & { precedents: Precedents })[]> {
  const scans = arrivals.map(({ arrival, door, now }) => ({
    ...arrival,
    sessionId: door?.sessionId,
    hasCapacity: Boolean(door?.capacity),
    since: toIso(now - WRONG_CODE_WINDOW),
  }));
  const rows = await selectPrecedents(trx, { scans: JSON.stringify(scans) });
  const byPerson = new Map(rows.map((row) => [row.registrantId, row]));
  return arrivals.flatMap((atDoor) => {
    const precedents = byPerson.get(atDoor.arrival.registrantId);
    return precedents ? { ...atDoor, precedents } : [];
  });
}

const SCAN_COLUMNS =
  'id, "registrantId", "sessionId", source, "scannedAt", "receivedAt", rejection, "toldInInbox"';

const insertScans = prepared(`
  with added as (
    insert into attendances (${SCAN_COLUMNS})
    select ${SCAN_COLUMNS} from json_populate_recordset(null::attendances, :scans)
    returning id, rejection, "receivedAt"
  )
  insert into "attendanceChanges" ("attendanceId", rejection, at, action) select *, 'scan' from added`);

export async function saveScans(trx: Db, scans: JudgedScan[]): Promise<void> {
  const added: object[] = [];
  for (const { isRetrial, ...row } of scans) {
    const replace = () => trx('attendances').where({ id: row.id }).update(row);
    if (isRetrial) await writeWithHistory(trx, replace(), { action: 'scan', at: row.receivedAt });
    else added.push(row);
  }
  if (added.length > 0) await insertScans(trx, { scans: JSON.stringify(added) });
}
