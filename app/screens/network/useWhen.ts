import { meetingSpan } from '@brassard/domain/network/meetings';
import type { Meeting } from '@brassard/domain/network/schemas';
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
    if (calendarDay === addDays(today, -1)) return t('network.days.yesterday');
    return calendarDay === addDays(today, 1) ? t('network.days.tomorrow') : format.day(calendarDay, 'short');
  }
  const moment = (instant: string) => `${day(time.calendarDay(instant))}, ${time.clock(instant)}`;

  return {
    now,
    day,
    moment,
    meeting: (meeting: Meeting) => `${moment(meeting.start)}–${time.clock(meetingSpan(meeting).end)}`,
    /** The time if it was today, and otherwise the day. */
    brief: (instant: string) =>
      time.calendarDay(instant) === today ? time.clock(instant) : day(time.calendarDay(instant)),
  };
}
