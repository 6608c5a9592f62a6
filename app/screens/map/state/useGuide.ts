import { firmsByPlace, standsOf } from '@brassard/domain/venue/guide';
import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useProgramme } from '~/store/api/agenda';
import { useCongress } from '~/store/api/congress';
import { useExhibitors, useFirmsToVisit, useVisits } from '~/store/api/exhibitors';
import { useRouter, type Venue } from '~/store/api/venue';
import { useTodaysEntries, useWalkStart } from '~/store/api/whereabouts';

/** During a tour a firm stays on it once visited, so that ticking one off does not reorder the walk. */
function useTourFirms(isTouring: boolean) {
  const toVisit = useFirmsToVisit();
  const [firms, setFirms] = useState(toVisit);
  if (isTouring ? toVisit.some((firm) => !firms.some(({ id }) => id === firm.id)) : firms !== toVisit)
    setFirms(toVisit);
  return firms;
}

/** The congress and the delegate's own day, placed on the floor plan. */
export function useGuide(venue: Venue, startId: string | null, isTouring: boolean) {
  const { links } = venue;
  const congress = useCongress();
  const programme = useProgramme().data;
  const directory = useExhibitors().data;
  const visits = useVisits();
  const tourFirms = useTourFirms(isTouring);
  const router = useRouter();
  const today = useTodaysEntries();
  const usualStart = useWalkStart(venue);
  const startBefore = useWalkStart(venue, usualStart);

  const stands = useMemo(() => standsOf(directory?.all ?? [], links), [directory, links]);
  const firmsOn = useMemo(() => firmsByPlace(stands), [stands]);
  const saved = useMemo(() => stands.filter(({ firm }) => visits.get(firm.id)?.saved), [stands, visits]);

  // The same object for as long as every part is, so that a route is worked out once.
  return useShallow(() => ({
    ...venue,
    congress,
    programme,
    directory,
    router,
    today,
    stands,
    firmsOn,
    saved,
    tourFirms,
    start: links.place(startId) ?? usualStart,
    earlierStart: links.place(startId) ?? startBefore,
  }))(venue);
}

export type Guide = ReturnType<typeof useGuide>;
