import { hash } from 'node:crypto';
import { LOGO_FOLDER } from '@brassard/domain/exhibitors/logos';
import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import type { Db } from '../database/connect';
import { notFound } from '../refusal';

export const readLogos = (db: Db, paths: string[]) =>
  db('exhibitors')
    .join('logos', 'exhibitorId', 'id')
    .whereIn('logoPath', paths)
    .distinctOn('logoPath')
    .select<{ path: string; image: Buffer }[]>('logoPath as path', 'image');

/** Replaces a firm's logo, or with null removes it. Call it in a transaction. */
export async function setLogo(trx: Db, exhibitorId: string, image: Buffer | null) {
  const logoPath = image && `${LOGO_FOLDER}${hash('sha256', image).slice(0, 24)}.webp`;
  const [exhibitor] = await trx('exhibitors')
    .where({ id: exhibitorId })
    .update({ logoPath })
    .returning<Pick<Exhibitor, 'name' | 'logoPath'>[]>(['name', 'logoPath']);
  if (!exhibitor) throw notFound();

  if (image) await trx('logos').insert({ exhibitorId, image }).onConflict('exhibitorId').merge();
  else await trx('logos').where({ exhibitorId }).delete();
  return exhibitor;
}
