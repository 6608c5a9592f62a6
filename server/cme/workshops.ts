import { randomInt } from 'node:crypto';
import { doorLink, newDoorCode } from '@brassard/domain/cme/doorCodes';
import type { Workshop } from '@brassard/domain/cme/staffSchemas';
import { toIso } from '@brassard/domain/time/clock';
import type { FastifyInstance } from 'fastify';
import { selectSessions } from '../agenda/sessionQueries';
import type { Caller } from '../auth/tokens';
import type { Db } from '../database/connect';
import { notFound } from '../refusal';
import { logStaffAction } from '../staff/log';

type Server = Pick<FastifyInstance, 'db' | 'settings'>;
type WorkshopRow = Omit<Workshop, 'checkInCode' | 'doorLink'> & { checkInCode: string | null };

const hasCode = (row: WorkshopRow): row is Omit<Workshop, 'doorLink'> => row.checkInCode !== null;

const selectWorkshops = (db: Db, id?: string): PromiseLike<WorkshopRow[]> =>
  selectSessions(db)
    .leftJoin('stages', 'stages.id', 'stageId')
    .leftJoin('doorCodes', (on) => on.on('doorCodes.sessionId', 'sessions.id').onNull('replacedAt'))
    .where({ isWorkshop: true, ...(id && { 'sessions.id': id }) })
    .select<WorkshopRow[]>(
      'code as checkInCode',
      'stages.name as stageName',
      db.raw(
        `(select count(*) from attendances
          where attendances."sessionId" = sessions.id and rejection is null) as "confirmedCount"`,
      ),
    );

/** Skips a workshop that another process just served, and a code that was ever in use. */
async function issueCodes(db: Db, sessionIds: string[]): Promise<void> {
  await db.raw(
    `insert into "doorCodes" ("sessionId", code, "inForceFrom")
     select id, code, (select max("replacedAt") from "doorCodes" where "sessionId" = id)
     from unnest(?::uuid[], ?::text[]) as issued(id, code)
     on conflict do nothing`,
    [sessionIds, sessionIds.map(() => newDoorCode(randomInt))],
  );
}

/**
 * Nobody can learn a door code except through here, so this is where a workshop that lacks one gets it,
 * however it came to be a workshop.
 */
export async function readWorkshops(server: Server, id?: string): Promise<Workshop[]> {
  const { db, settings } = server;
  const rows = await selectWorkshops(db, id);
  if (rows.every(hasCode)) {
    return rows.map((row) => ({ doorLink: doorLink(settings.PUBLIC_URL, row.id, row.checkInCode), ...row }));
  }
  await issueCodes(
    db,
    rows.filter((row) => !hasCode(row)).map((row) => row.id),
  );
  return readWorkshops(server, id);
}

export async function readWorkshop(server: Server, id: string): Promise<Workshop> {
  const [workshop] = await readWorkshops(server, id);
  if (!workshop) throw notFound();
  return workshop;
}

/** Holds the session until the transaction ends, as a scan does. Returns its title. */
export async function holdSession(trx: Db, match: { id: string; isWorkshop?: true }): Promise<string> {
  const [title] = await trx('sessions').where(match).forNoKeyUpdate().pluck<string[]>('title');
  if (title === undefined) throw notFound();
  return title;
}

/** The code is kept, for the scans made with it that still wait on phones. */
export async function retireCode(trx: Db, staff: Caller, sessionId: string, code: string, now: number) {
  const title = await holdSession(trx, { id: sessionId });
  const retired = await trx('doorCodes')
    .where({ sessionId, code, replacedAt: null })
    .update({ replacedAt: toIso(now) });
  if (retired) await logStaffAction(trx, staff, 'doorCodeReplaced', title);
}
