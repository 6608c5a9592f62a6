import { toIso } from '@brassard/domain/time/clock';
import { addDays } from '@brassard/domain/time/days';
import { venueTime } from '@brassard/domain/time/venueTime';

/** One for each hour of the day. None of them changes its clocks. */
const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'Pacific/Honolulu',
  'Pacific/Gambier',
  'Pacific/Pitcairn',
  'America/Phoenix',
  'America/Costa_Rica',
  'America/Panama',
  'America/Barbados',
  'America/Montevideo',
  'America/Noronha',
  'Atlantic/Cape_Verde',
  'Atlantic/Reykjavik',
  'Africa/Lagos',
  'Africa/Johannesburg',
  'Europe/Istanbul',
  'Asia/Dubai',
  'Asia/Karachi',
  'Asia/Dhaka',
  'Asia/Bangkok',
  'Asia/Singapore',
  'Asia/Tokyo',
  'Australia/Brisbane',
  'Pacific/Noumea',
  'Pacific/Tarawa',
];

/** Between them, the starred workshops at 09:45 and 10:30 keep a door open for the whole of this hour. */
const MID_MORNING = { from: '09:30', until: '10:30' };
const DAYS = 4;
const TODAY = 2;

export type SampleCalendar = ReturnType<typeof sampleCalendar>;

/** Holds the congress wherever in the world it is now mid-morning, so no clock has to be faked. */
export function sampleCalendar(now: number) {
  const time = TIME_ZONES.map((zone) => venueTime(zone)).find(
    ({ clock }) => MID_MORNING.from <= clock(now) && clock(now) < MID_MORNING.until,
  );
  if (!time) throw new Error('It is mid-morning in none of the sample’s time zones.');
  const dayNumbered = (number: number) => addDays(time.calendarDay(now), number - TODAY);

  /** The instant that the data files write as a congress day and a venue time: "2 10:30". */
  const at = (dayAndClock: string): string => {
    const [day, clock = ''] = dayAndClock.split(' ');
    return toIso(time.instantAt(dayNumbered(Number(day)), clock));
  };

  return {
    at,
    dates: { timeZone: time.timeZone, firstDay: dayNumbered(1), lastDay: dayNumbered(DAYS) },
    historyEnds: at(`${TODAY} ${MID_MORNING.from}`),
  };
}
