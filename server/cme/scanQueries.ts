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

interface Precedents extends Pick<ScanFacts, 'earlier' | 'confirmedCount'> {
  /** The attendance that a scan with this id already made. */
  made: { rejection: Rejection | null; toldInInbox: boolean } | null;
  refusedAs: ScanRefusal | null;
  /** While the account has used up its wrong codes, when the oldest of them was tried. */
  limitedSince: string | null;
}

/** Holds the workshop until the transaction ends, so that its seats are given out one by one. */
export async function holdDoor(trx: Db, code: string): Promise<HeldDoor | undefined> {
  const { rows } = await trx.raw<{ rows: HeldDoor[] }>(
    `select "sessionId", title, start, "checkInWindowMin", capacity, cancelled, "inForceFrom", "replacedAt"
     from "doorCodes" join sessions on sessions.id = "sessionId"
     where code = ? and "isWorkshop" for no key update of sessions`,
    [code],
  );
  return rows[0];
}

/** A statement sees only what was committed before it began, so this cannot be part of `holdDoor`. */
export async function readPrecedents(
  trx: Db,
  arrival: Arrival,
  sessionId: string | null,
  now: number,
): Promise<Precedents> {
  const { rows } = await trx.raw<{ rows: [Precedents] }>(
    `select
       (select json_build_object('rejection', rejection, 'toldInInbox', "toldInInbox") from attendances
         where id = :id and "registrantId" = :registrantId) as made,
       array(select rejection from attendances
         where "sessionId" = :sessionId and "registrantId" = :registrantId) as earlier,
       (select count(*) from attendances where "sessionId" = :sessionId and rejection is null) as "confirmedCount",
       (select refusal from "refusedScans"
         where "registrantId" = :registrantId and id = :id and source = :source) as "refusedAs",
       (select at from "refusedScans"
         where "registrantId" = :registrantId and refusal = 'unknown_code' and at > :since
         order by at desc offset :spare limit 1) as "limitedSince"`,
    { ...arrival, sessionId, since: toIso(now - WRONG_CODE_WINDOW), spare: MAX_WRONG_CODES - 1 },
  );
  return rows[0];
}
