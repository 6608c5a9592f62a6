import { freeGaps, sessionsThatFit, tightWalks, type Gap } from '@brassard/domain/agenda/gaps';
import type { AgendaEntry } from '@brassard/domain/agenda/myAgenda';
import type { Programme } from '@brassard/domain/agenda/programme';
import { minutesBetween } from '@brassard/domain/agenda/progress';
import { toIso } from '@brassard/domain/time/clock';
import { placeOfEntry } from '@brassard/domain/venue/guide';
import { useMemo } from 'react';
import { useGo } from '~/navigation/hooks';
import { useMe } from '~/store/api/account';
import { useFirmsToVisit } from '~/store/api/exhibitors';
import { useRouter, useVenue } from '~/store/api/venue';
import type { DayProps } from '../parts/props';
import { useWords } from '../parts/useWords';

export interface MyDayProps extends DayProps {
  entries: AgendaEntry[];
}

export type DayItem = AgendaEntry | (Gap & { kind: 'gap'; id: string });

/** Empty until the floor plan is confirmed, since a provisional one gives no walking times. */
export function useTightWalks(entries: readonly AgendaEntry[]) {
  const links = useVenue().data?.links;
  const router = useRouter();
  return useMemo(
    () =>
      tightWalks(entries, (...pair) => {
        const [from, to] = pair.map((entry) => links && placeOfEntry(entry, links));
        return from && to && router ? router.walkMinutes(from, to) : null;
      }),
    [entries, links, router],
  );
}

/** One day's entries with the free time between them, in order. */
export function useDayItems({ programme, day, now, entries }: MyDayProps): DayItem[] {
  const from = day <= programme.time.programmeDay(now) ? now : undefined;
  return useMemo(() => {
    const gaps = freeGaps(entries, from).map((gap): DayItem => ({
      ...gap,
      kind: 'gap',
      id: `until ${gap.end}`,
    }));
    return [...entries, ...gaps].sort((a, b) => a.start - b.start);
  }, [entries, from]);
}

/** What could be done in a free gap. */
export function useGapIdeas(gap: Gap, programme: Programme, now: number) {
  const { t, duration } = useWords();
  const go = useGo();
  const { interests } = useMe();
  const boothCount = useFirmsToVisit().length;
  const sessions = sessionsThatFit(
    gap,
    programme.onDay(programme.time.programmeDay(gap.end)),
    interests,
    now,
  );
  const fit = sessions.length > 0 ? t('agenda.gap.fit', { count: sessions.length }) : undefined;
  const booths = boothCount > 0 ? t('agenda.gap.booths', { count: boothCount }) : undefined;
  return {
    sessions,
    fit,
    booths,
    title: t('agenda.gap.free', { duration: duration(minutesBetween(gap.start, gap.end)) }),
    lines: [fit, booths].filter((line) => line !== undefined),
    open: () => go('FreeTime', { from: toIso(gap.start), until: toIso(gap.end) }),
  };
}
