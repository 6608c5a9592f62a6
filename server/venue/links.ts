import type { Hall, Stage } from '@brassard/domain/congress/schemas';
import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { linkPlaces } from '@brassard/domain/venue/links';
import { findUnlinked, placeablesOf, type Unlinked } from '@brassard/domain/venue/unlinked';
import { readCongress } from '../congress/queries';
import type { Db } from '../database/connect';
import { readPlan } from './plans';
import { readVenueState } from './queries';

export async function readLinks(db: Db) {
  const { version, boothLinks } = await readVenueState(db);
  const { halls, stages } = await readCongress(db);
  return { halls, stages, links: linkPlaces(await readPlan(db, version), { halls, stages, boothLinks }) };
}

/** Saves the shape that each hall and stage has by its name, so that the link outlives the name. */
export async function saveLinksByName(db: Db): Promise<void> {
  const { halls, stages, links } = await readLinks(db);
  // A link that someone has changed since it was read is left as they made it.
  const asRead = ({ id, floorPlanNodeId }: Hall | Stage) => ({ id, floorPlanNodeId });
  for (const hall of halls) {
    const shape = links.ownShape(hall);
    if (!shape || (shape.id === hall.floorPlanNodeId && shape.level === hall.level)) continue;
    await db('halls').where(asRead(hall)).update({ floorPlanNodeId: shape.id, level: shape.level });
  }
  for (const stage of stages) {
    const shape = links.ownShape(stage);
    if (!shape || shape.id === stage.floorPlanNodeId) continue;
    await db('stages').where(asRead(stage)).update({ floorPlanNodeId: shape.id });
  }
}

export async function readUnlinked(db: Db): Promise<Unlinked> {
  const { links, ...congress } = await readLinks(db);
  const exhibitors = await db<Exhibitor>('exhibitors').select('name', 'booths').orderBy('name');
  return findUnlinked(links, placeablesOf(congress, exhibitors));
}
