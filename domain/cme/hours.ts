import type { CongressSummary } from '../congress/schemas';
import { congressDays } from '../time/days';
import { congressTime } from '../time/venueTime';
import type { Attendance, CmeSummary } from './schemas';

type Counted = Pick<Attendance, 'start' | 'status' | 'cmeHours' | 'onCertificate'>;

// Quarters of an hour are exact in binary, so these sums never need rounding.
const sum = (attendances: Counted[]) => attendances.reduce((hours, { cmeHours }) => hours + cmeHours, 0);

export const countHours = (attendances: Counted[]): Omit<CmeSummary, 'days'> => ({
  totalHours: sum(attendances.filter(({ status }) => status === 'confirmed')),
  pendingHours: sum(attendances.filter(({ status }) => status === 'pending')),
  certificateHours: sum(attendances.filter(({ onCertificate }) => onCertificate)),
});

/** Has every day of the congress, and any other day on which hours were earned. */
export function summariseHours(
  attendances: Counted[],
  congress: Pick<CongressSummary, 'timeZone' | 'firstDay' | 'lastDay'>,
): CmeSummary {
  const { programmeDay } = congressTime(congress);
  const dayOf = ({ start }: Counted) => programmeDay(start);
  const earning = attendances.filter(({ status, cmeHours }) => status !== 'rejected' && cmeHours > 0);
  const days = [...new Set([...congressDays(congress), ...earning.map(dayOf)])].sort().map((day) => {
    const { totalHours, pendingHours } = countHours(earning.filter((one) => dayOf(one) === day));
    return { day, hours: totalHours, pendingHours };
  });
  return { ...countHours(attendances), days };
}
