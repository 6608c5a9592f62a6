import type { AgendaEntry } from '@brassard/domain/agenda/myAgenda';
import { lastPlaceOf, placeOfEntry } from '@brassard/domain/venue/guide';
import type { Place } from '@brassard/domain/venue/plan';
import { useNow } from '../useNow';
import { useAgendaSelection } from './agenda';
import { useCongress } from './congress';
import type { Venue } from './venue';

export function useTodaysEntries(): AgendaEntry[] {
  const { programmeDay } = useCongress().time;
  const today = programmeDay(useNow());
  return useAgendaSelection(({ entries }) =>
    entries.filter(({ start, cancelled }) => !cancelled && programmeDay(start) === today),
  );
}

/** Where a walk starts unless the delegate says otherwise: today's last agenda item, or else the entrance. */
export function useWalkStart(venue: Venue | undefined, otherThan?: Place | null): Place | null {
  const today = useTodaysEntries();
  const now = useNow();
  if (!venue) return null;
  const elsewhere = today.filter((entry) => placeOfEntry(entry, venue.links) !== otherThan);
  return lastPlaceOf(elsewhere, venue.links, now) ?? venue.entrance;
}
