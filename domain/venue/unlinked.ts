import type { Congress } from '../congress/schemas';
import type { Exhibitor } from '../exhibitors/schemas';
import { boothKey, type PlaceLinks } from './links';
import type { Place } from './plan';

/** A hall, a stage or a booth of the congress: something that ought to be on the floor plan. */
export interface Placeable {
  kind: 'hall' | 'stage' | 'booth';
  id: string;
  /** A booth's is its code. */
  name: string;
  hallId: string | null;
  firms: string[];
}

export type Unlinked = Record<`${Placeable['kind']}s`, Placeable[]>;

/** A booth comes once, with all the firms that share it. */
export function placeablesOf(
  { halls, stages }: Pick<Congress, 'halls' | 'stages'>,
  exhibitors: readonly Pick<Exhibitor, 'name' | 'booths'>[],
): Placeable[] {
  const taken = new Map<string, Placeable>();
  for (const { name, booths } of exhibitors) {
    for (const { code, hallId } of booths.filter((booth) => booth.code)) {
      const id = boothKey({ code, hallId });
      const booth = taken.get(id) ?? { kind: 'booth', id, name: code, hallId, firms: [] };
      booth.firms.push(name);
      taken.set(id, booth);
    }
  }
  return [
    ...halls.map(({ id, name }): Placeable => ({ kind: 'hall', id, name, hallId: null, firms: [] })),
    ...stages.map(({ id, name, hallId }): Placeable => ({ kind: 'stage', id, name, hallId, firms: [] })),
    ...taken.values(),
  ];
}

export const placeOf = (links: PlaceLinks, { kind, id, name, hallId }: Placeable): Place | null =>
  kind === 'booth' ? links.booth({ code: name, hallId }) : links[kind](id);

export function findUnlinked(links: PlaceLinks, placeables: Placeable[]): Unlinked {
  const missing = (kind: Placeable['kind']) =>
    placeables.filter((item) => item.kind === kind && !placeOf(links, item));
  return { halls: missing('hall'), stages: missing('stage'), booths: missing('booth') };
}
