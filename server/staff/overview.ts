import type { Finding, Incident, Overview } from '@brassard/domain/staff/overview';
import { findProgrammeFaults, type Scheduled } from '@brassard/domain/staff/programme';
import { toIso } from '@brassard/domain/time/clock';
import { DAY } from '@brassard/domain/time/durations';
import { cmeHoursByDay } from '../cme/totals';
import { readCongressSummary, readOrganiserTexts } from '../congress/queries';
import type { Db } from '../database/connect';
import { countOpenReports } from '../network/reports/queries';
import { readUnlinked } from '../venue/links';
import { readVenueState } from '../venue/queries';
import { readMostStarred, readSignIns } from './charts';
import { countRows } from './counts';

const EXAMPLES = 3;

const finding = (found: { name: string }[]): Finding => ({
  count: found.length,
  examples: found.slice(0, EXAMPLES).map(({ name }) => name),
});

/** Failing mail shows until a mail goes out. Nothing marks the end of a flood, so it shows for a day. */
const readIncidents = (db: Db, now: number) =>
  db<Incident>('incidents')
    .where({ kind: 'mailFailing' })
    .orWhere('at', '>', toIso(now - DAY))
    .orderBy('kind');

export async function readOverview(now: number, db: Db): Promise<Omit<Overview, 'wallets'>> {
  const congress = await readCongressSummary(db);
  const { contact, privacyNotice } = await readOrganiserTexts(db);
  const sessions = await db('sessions')
    .where({ cancelled: false })
    .select<(Scheduled & { name: string })[]>(
      'title as name',
      'start',
      'end',
      'stageId',
      'isWorkshop',
      'cmeHours',
      'cancelled',
    );
  const faults = findProgrammeFaults(sessions, congress);
  const unlinked = await readUnlinked(db);
  const registrants = () => db('registrants').where({ withdrawnAt: null });
  const counts = {
    registrants: await countRows(registrants()),
    signedIn: await countRows(registrants().join('delegates', 'registrantId', 'registrants.id')),
    sessions: sessions.length,
    exhibitors: await countRows(db('exhibitors')),
  };

  return {
    counts,
    done: {
      congress: congress.firstDay !== null,
      registrants: Boolean(await registrants().where({ isStaff: false }).first('id')),
      sessions: counts.sessions > 0,
      exhibitors: counts.exhibitors > 0,
      floorPlan: !(await readVenueState(db)).provisional,
      texts: Boolean(contact && privacyNotice),
    },
    incidents: await readIncidents(db, now),
    openReports: await countOpenReports(db),
    programmeFaults: {
      doubleBooked: finding(faults.doubleBooked),
      withoutHours: finding(faults.withoutHours),
      outsideCongress: finding(faults.outsideCongress),
    },
    unplaced: {
      halls: finding(unlinked.halls),
      stages: finding(unlinked.stages),
      booths: finding(unlinked.booths),
    },
    signIns: await readSignIns(db, congress.timeZone, now),
    mostStarred: await readMostStarred(db),
    cmeHours: await cmeHoursByDay(db),
  };
}
