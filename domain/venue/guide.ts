import type { AgendaEntry } from '../agenda/myAgenda';
import type { Programme } from '../agenda/programme';
import { progressOf } from '../agenda/progress';
import type { Session } from '../agenda/schemas';
import type { Booth, Exhibitor } from '../exhibitors/schemas';
import type { Span } from '../time/spans';
import type { PlaceLinks } from './links';
import type { Place } from './plan';

/** A firm on one of its booths. */
export interface Stand {
  firm: Exhibitor;
  booth: Booth;
  place: Place | null;
}

export const standsOf = (firms: readonly Exhibitor[], links: PlaceLinks): Stand[] =>
  firms.flatMap((firm) => firm.booths.map((booth) => ({ firm, booth, place: links.booth(booth) })));

/** One stand for each firm: the first that is drawn, or else its first. */
export const mainStandsOf = (firms: readonly Exhibitor[], links: PlaceLinks): Stand[] =>
  firms.flatMap((firm) => {
    const stands = standsOf([firm], links);
    return stands.find(({ place }) => place) ?? stands[0] ?? [];
  });

export function firmsByPlace(stands: Stand[]): Map<Place, Exhibitor[]> {
  const grouped = new Map<Place, Exhibitor[]>();
  for (const { firm, place } of stands) {
    if (!place) continue;
    const firms = grouped.get(place) ?? [];
    if (firms[firms.length - 1] !== firm) firms.push(firm);
    grouped.set(place, firms);
  }
  return grouped;
}

const isWithin = (place: Place | null, hall: Place, links: PlaceLinks): boolean =>
  place !== null && (place === hall || isWithin(links.place(place.parentId), hall, links));

/** With those that the directory puts in the hall, but that are not drawn. */
export const standsIn = (hall: Place, stands: Stand[], links: PlaceLinks): Stand[] =>
  stands.filter(({ place, booth }) => isWithin(place ?? links.hall(booth.hallId), hall, links));

/** Puts now and next first, in a list that is in order of time. */
export function endedLast<Item extends Span>(items: Item[], now: number): Item[] {
  const hasEnded = (item: Item) => progressOf(item, now) === 'finished';
  return [...items.filter((item) => !hasEnded(item)), ...items.filter(hasEnded)];
}

export const sessionsIn = (hall: Place, { sessions }: Programme, links: PlaceLinks): Session[] =>
  sessions.filter(({ stageId }) => isWithin(links.stage(stageId), hall, links));

export const placeOfEntry = (entry: AgendaEntry, links: PlaceLinks): Place | null =>
  entry.kind === 'meeting' ? links.meeting(entry) : links.stage(entry.stageId);

/** The app never asks for a location, so it takes the delegate to be at the last of these to have begun. */
export const lastPlaceOf = (entries: AgendaEntry[], links: PlaceLinks, now: number): Place | null =>
  entries
    .filter(({ start }) => start <= now)
    .flatMap((entry) => placeOfEntry(entry, links) ?? [])
    .pop() ?? null;
