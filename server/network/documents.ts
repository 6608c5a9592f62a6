import type { Db } from '../database/connect';
import { tellChanged } from '../sync/events';

/** The documents in which a phone holds other people's names. */
export const PEOPLE_DOCUMENTS = ['matches', 'connections', 'threads', 'meetings', 'avoided'];

/** Makes every phone that may show this delegate fetch what it shows again. */
export async function tellViewersOf(trx: Db, delegateId: string): Promise<void> {
  const { rows } = await trx.raw<{ rows: { id: string }[] }>(
    `select "toId" as id from introductions where "delegateId" = :delegateId
     union select "delegateId" from introductions where "toId" = :delegateId
     union select "delegateId" from avoidances where "otherId" = :delegateId`,
    { delegateId },
  );
  const matched = await trx('shortlists').whereRaw('? = any("otherIds")', [delegateId]).pluck('delegateId');
  await tellChanged(
    trx,
    rows.map(({ id }) => id),
    ...PEOPLE_DOCUMENTS,
  );
  await tellChanged(trx, matched, 'matches');
}
