import { meetingSpan } from '@brassard/domain/network/meetings';
import type { Meeting } from '@brassard/domain/network/schemas';
import type { Instant } from '@brassard/domain/time/clock';
import { addDays } from '@brassard/domain/time/days';
import { useTranslation } from 'react-i18next';
import { useFormat } from '~/locales/useFormat';
import { useCongress } from '~/store/api/congress';
import { useNow } from '~/store/useNow';

/** Days and times as people say them, on the venue's clock. */
export function useWhen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { time } = useCongress();
  const now = useNow();
  const today = time.calendarDay(now);

  function day(calendarDay: string): string {
    if (calendarDay === today) return t('common.today');
    if (calendarDay === addDays(today, -1)) return t('common.yesterday');
    return calendarDay === addDays(today, 1) ? t('common.tomorrow') : format.day(calendarDay, 'short');
  }
  const isToday = (instant: Instant) => time.calendarDay(instant) === today;
  const moment = (instant: Instant) => `${day(time.calendarDay(instant))}, ${time.clock(instant)}`;

  return {
    now,
    day,
    /** "Today, 09:45" or "Thu 13 May, 09:45". */
    moment,
    /** "at 09:45" or "on Thu 13 May at 09:45". */
    inSentence: (instant: Instant): string =>
      t(isToday(instant) ? 'common.atTime' : 'common.onDayAtTime', {
        day: format.day(time.calendarDay(instant), 'short'),
        time: time.clock(instant),
      }),
    meeting: (meeting: Meeting) => `${moment(meeting.start)}–${time.clock(meetingSpan(meeting).end)}`,
    /** The time if it was today, and otherwise the day. */
    brief: (instant: Instant) => (isToday(instant) ? time.clock(instant) : day(time.calendarDay(instant))),
  };
}
