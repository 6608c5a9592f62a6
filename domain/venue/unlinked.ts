import type { Hall, Stage } from '../congress/schemas';
import type { Booth, Exhibitor } from '../exhibitors/schemas';
import { boothKey, type PlaceLinks } from './links';

export interface Placeable {
  halls: Hall[];
  stages: Stage[];
  exhibitors: Pick<Exhibitor, 'name' | 'booths'>[];
}

export interface TakenBooth extends Booth {
  firms: string[];
}

export interface Unlinked {
  halls: Hall[];
  stages: Stage[];
  booths: TakenBooth[];
}

/** Each booth once, with all the firms that share it. */
export function takenBooths(exhibitors: Placeable['exhibitors']): TakenBooth[] {
  const taken = new Map<string, TakenBooth>();
  for (const { name, booths } of exhibitors) {
    for (const booth of booths.filter(({ code }) => code)) {
      const entry = taken.get(boothKey(booth)) ?? { ...booth, firms: [] };
      entry.firms.push(name);
      taken.set(boothKey(booth), entry);
    }
  }
  return [...taken.values()];
}

/** What the congress has and the floor plan does not show. */
export const findUnlinked = (links: PlaceLinks, { halls, stages, exhibitors }: Placeable): Unlinked => ({
  halls: halls.filter(({ id }) => !links.hall(id)),
  stages: stages.filter(({ id }) => !links.stage(id)),
  booths: takenBooths(exhibitors).filter((booth) => !links.booth(booth)),
});
