import type { Workshop } from '@brassard/domain/cme/staffSchemas';
import type { Language } from '@brassard/domain/fields';
import { readCongressSummary, readOrganiserTexts } from '../../congress/queries';
import type { Db } from '../../database/connect';
import { notFound, Refusal } from '../../refusal';
import { readRecord } from '../attendanceQueries';
import { selectBadgeHolder } from '../attendees';
import { writeCertificate } from './certificate';
import { writePosters } from './posters';

export async function certificateFile(
  { registrantId, language, now }: { registrantId: string; language: Language; now: number },
  db: Db,
): Promise<Uint8Array> {
  const holder = await selectBadgeHolder(db).where('registrants.id', registrantId);
  if (!holder) throw notFound();
  const record = await readRecord(db, registrantId);
  if (!record.some((one) => one.onCertificate)) throw new Refusal(409, 'cme.errors.nothing_to_certify');
  const congress = await readCongressSummary(db);
  const { certificateWording: wording } = await readOrganiserTexts(db);
  return writeCertificate({ congress, holder, record, wording, language, now });
}

export async function postersFile(
  { workshops, language }: { workshops: Workshop[]; language: Language },
  db: Db,
): Promise<Uint8Array> {
  const held = workshops.filter(({ cancelled }) => !cancelled);
  if (held.length === 0) throw new Refusal(409, 'cme.errors.no_workshops');
  return writePosters(await readCongressSummary(db), held, language);
}
