import { checkInWindow } from '@brassard/domain/cme/checkIn';
import type { Instant } from '@brassard/domain/time/clock';
import { useTranslation } from 'react-i18next';
import { useFormat } from '~/locales/useFormat';
import { useCongress } from '~/store/api/congress';
import { useServices } from '~/store/context';

/** Words instants in venue time. */
export function useMoment() {
  const { t } = useTranslation();
  const { time } = useCongress();
  const { clock } = useServices();
  const format = useFormat();
  const isToday = (instant: Instant) => time.calendarDay(instant) === time.calendarDay(clock.now());
  const dayOf = (instant: Instant) =>
    isToday(instant) ? t('common.today') : format.day(time.calendarDay(instant), 'short');

  return {
    /** For a list: "Tue 12 May 09:45". */
    moment: (instant: Instant) => `${dayOf(instant)} ${time.clock(instant)}`,
    /** For a sentence: "on Tue 12 May at 09:45". */
    when: (instant: Instant): string =>
      t(isToday(instant) ? 'cme.atTime' : 'cme.onDayAtTime', {
        day: dayOf(instant),
        time: time.clock(instant),
      }),
    doorHours(workshop: Parameters<typeof checkInWindow>[0]) {
      const { opensAt, closesAt } = checkInWindow(workshop);
      return `${t('cme.window', { opens: time.clock(opensAt), closes: time.clock(closesAt) })} · ${dayOf(opensAt)}`;
    },
  };
}
