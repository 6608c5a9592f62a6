import type { Overview } from '@brassard/domain/staff/overview';
import { addDays } from '@brassard/domain/time/days';
import { venueTime } from '@brassard/domain/time/venueTime';
import type { Db } from '../database/connect';

const SIGN_IN_DAYS = 7;
const MOST_STARRED = 5;

export async function readSignIns(db: Db, timeZone: string, now: number): Promise<Overview['signIns']> {
  const { calendarDay, instantAt } = venueTime(timeZone);
  const days = Array.from({ length: SIGN_IN_DAYS }, (_, index) => {
    const day = addDays(calendarDay(now), index + 1 - SIGN_IN_DAYS);
    return {
      day,
      opens: new Date(instantAt(day, '00:00')),
      closes: new Date(instantAt(addDays(day, 1), '00:00')),
    };
  });
  const { rows } = await db.raw<{ rows: Overview['signIns'] }>(
    `select day, count(id) from json_to_recordset(?) as days(day date, opens timestamptz, closes timestamptz)
     left join delegates on "createdAt" >= opens and "createdAt" < closes
     group by day order by day`,
    [JSON.stringify(days)],
  );
  return rows;
}

export const readMostStarred = (db: Db): Promise<Overview['mostStarred']> =>
  db('sessions')
    .join('agendaItems', 'sessionId', 'sessions.id')
    .where({ cancelled: false })
    .groupBy('sessions.id')
    .orderBy([{ column: 'stars', order: 'desc' }, 'start'])
    .limit(MOST_STARRED)
    .select('sessions.id', 'title', db.raw('count(*) as stars'));
