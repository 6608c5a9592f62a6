import type { AgendaEntry } from '@brassard/domain/agenda/myAgenda';
import type { Instant } from '@brassard/domain/time/clock';
import type { DayStyle } from '@brassard/domain/time/formatDay';
import type { Span } from '@brassard/domain/time/spans';
import type { VenueTime } from '@brassard/domain/time/venueTime';
import memoizeOne from 'memoize-one';
import { useFormat, type Format } from '~/locales/useFormat';
import { translatorFor } from '~/locales/useLanguage';
import { useCongress } from '~/store/api/congress';

const wordsFor = memoizeOne((format: Format, time: VenueTime) => {
  const t = translatorFor(format.language);
  const day = (instant: Instant, style: DayStyle = 'short') => format.day(time.calendarDay(instant), style);
  const span = ({ start, end }: Span) => `${time.clock(start)}–${time.clock(end)}`;
  return {
    t,
    time,
    day,
    span,
    dayAndSpan: (item: Span) => `${day(item.start)}, ${span(item)}`,
    dayAndClock: (instant: Instant) => `${day(instant)}, ${time.clock(instant)}`,
    weekdayAndClock: (instant: Instant) => `${day(instant, 'weekday')} ${time.clock(instant)}`,
    titleOf: ({ kind, title }: AgendaEntry) =>
      kind === 'meeting' ? t('agenda.meetingWith', { name: title }) : title,
    duration(totalMinutes: number) {
      const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
      if (hours === 0) return t('agenda.duration.minutes', { minutes });
      return minutes === 0
        ? t('agenda.duration.hours', { count: hours })
        : t('agenda.duration.both', { hours, minutes });
    },
  };
});

export type Words = ReturnType<typeof wordsFor>;

/** The agenda's times and titles, in the user's language and on the venue's clocks. */
export const useWords = (): Words => wordsFor(useFormat(), useCongress().time);
