import { congressDays } from '../time/days';
import { congressTime, type VenueTime } from '../time/venueTime';
import type { Congress, Hall, Stage, Track } from './schemas';

export interface IndexedCongress extends Congress {
  time: VenueTime;
  days: string[];
  track(id: string | null | undefined): Track | undefined;
  stage(id: string | null | undefined): Stage | undefined;
  hall(id: string | null | undefined): Hall | undefined;
}

function finder<Row extends { id: string }>(rows: Row[]) {
  const byId = new Map<string | null | undefined, Row>(rows.map((row) => [row.id, row]));
  return (id: string | null | undefined) => byId.get(id);
}

export const indexCongress = (congress: Congress): IndexedCongress => ({
  ...congress,
  time: congressTime(congress),
  days: congressDays(congress),
  track: finder(congress.tracks),
  stage: finder(congress.stages),
  hall: finder(congress.halls),
});
