import { createHash } from 'node:crypto';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { toIso } from '@brassard/domain/time/clock';
import { DAY } from '@brassard/domain/time/durations';
import type { BuiltVenue, VenuePlan } from '@brassard/domain/venue/plan';
import type { Db } from '../database/connect';
import { Refusal } from '../refusal';

/** How long a plan is kept after its upload, unless it is the published one. */
const DRAFT_LIFE = 7 * DAY;

const pack = (part: unknown) => promisify(gzip)(JSON.stringify(part));
export const unpack = promisify(gunzip);

/** Keeps a built venue for previewing and publishing, and gives its version. */
export async function savePlan(db: Db, venue: BuiltVenue, now: number): Promise<string> {
  const [plan, models] = await Promise.all([pack(venue.plan), pack(venue.models)]);
  const version = createHash('sha256').update(plan).update(models).digest('hex').slice(0, 32);
  await db('venuePlans')
    .insert({ version, plan, models, uploadedAt: toIso(now) })
    .onConflict('version')
    .merge(['uploadedAt']);
  await db('venuePlans')
    .where('uploadedAt', '<', toIso(now - DRAFT_LIFE))
    .whereNotIn('version', db('venue').whereNotNull('version').select('version'))
    .delete();
  return version;
}

export async function readPacked(db: Db, version: string, part: keyof BuiltVenue): Promise<Buffer> {
  const [packed] = await db('venuePlans').where({ version }).pluck<Buffer[]>(part);
  if (!packed) throw new Refusal(404, 'venue.errors.plan_gone');
  return packed;
}

/** Without a version, gives the plan that is bundled with the app. */
export async function readPlan(db: Db, version: string | null): Promise<VenuePlan> {
  if (!version) return createRequire(import.meta.url)('@brassard/map/bundled/plan');
  return JSON.parse(String(await unpack(await readPacked(db, version, 'plan'))));
}
