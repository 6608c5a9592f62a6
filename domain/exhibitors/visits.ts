import { sortByName } from './alphabet';
import type { Directory } from './directory';
import type { Exhibitor, Visit, VisitChange } from './schemas';

export type NamedFirm = Pick<Exhibitor, 'id' | 'name'>;

/** A delegate's visits after one change. A visit with no mark left is dropped. */
export function withVisitChange(visits: readonly Visit[], firm: NamedFirm, change: VisitChange): Visit[] {
  const changed: Visit = {
    exhibitorId: firm.id,
    exhibitorName: firm.name,
    saved: false,
    visited: false,
    note: '',
    ...visits.find(({ exhibitorId }) => exhibitorId === firm.id),
    ...change,
  };
  const others = visits.filter(({ exhibitorId }) => exhibitorId !== firm.id);
  return changed.saved || changed.visited || changed.note ? [...others, changed] : others;
}

/** The parts of the Saved list, in order. A firm with only a note is kept there too, or the note would be lost to view. */
export const VISIT_STAGES = ['toVisit', 'visited', 'noted'] as const;
type VisitStage = (typeof VISIT_STAGES)[number];

export function stageOf({ saved, visited }: Visit): VisitStage {
  if (visited) return 'visited';
  return saved ? 'toVisit' : 'noted';
}

/** A line of the delegate's list. It has no `firm` once staff have removed that from the directory. */
export interface ListedVisit extends NamedFirm {
  visit: Visit;
  firm: Exhibitor | undefined;
}

/** The delegate's list by name. Of a removed firm, only a note is worth keeping. */
export function listVisits(visits: Iterable<Visit>, directory: Directory): ListedVisit[] {
  const listed = Array.from(visits, (visit) => {
    const firm = directory.exhibitor(visit.exhibitorId);
    return { id: visit.exhibitorId, name: firm?.name ?? visit.exhibitorName, visit, firm };
  });
  return sortByName(listed.filter(({ firm, visit }) => firm ?? visit.note));
}
