import { buildMyAgenda, type MeetingEntry } from '@brassard/domain/agenda/myAgenda';
import { indexProgramme } from '@brassard/domain/agenda/programme';
import type { Session } from '@brassard/domain/agenda/schemas';
import { indexCongress } from '@brassard/domain/congress/indexCongress';
import { toIso } from '@brassard/domain/time/clock';

/** Berlin's summer time, written out so that tests do not lean on the code under test. */
export const berlin = (clock: string, day = '2027-04-06'): number => Date.parse(`${day}T${clock}+02:00`);

export const sessionAt = (
  id: string,
  start: string,
  end: string,
  fields: Partial<Session> = {},
): Session => ({
  id,
  title: id,
  description: '',
  start: toIso(berlin(start)),
  end: toIso(berlin(end)),
  trackId: null,
  stageId: null,
  speakerNames: [],
  isWorkshop: false,
  cmeHours: 0,
  capacity: null,
  checkInWindowMin: 15,
  series: null,
  cancelled: false,
  ...fields,
});

export const meetingAt = (id: string, start: string, end: string): MeetingEntry => ({
  kind: 'meeting',
  id,
  personId: id,
  title: id,
  start: berlin(start),
  end: berlin(end),
  place: '',
  stageId: null,
  hallId: null,
  cancelled: false,
});

/** A two-day congress in Berlin. */
export const programmeOf = (sessions: Session[]) =>
  indexProgramme(
    sessions,
    indexCongress({
      name: 'Sample Congress',
      venueName: '',
      timeZone: 'Europe/Berlin',
      firstDay: '2027-04-06',
      lastDay: '2027-04-07',
      tracks: [],
      stages: [],
      halls: [],
    }),
  );

/** The agenda of someone who starred all of these. */
export const agendaOf = (sessions: Session[], meetings: MeetingEntry[] = []) =>
  buildMyAgenda(
    programmeOf(sessions),
    sessions.map(({ id }) => ({ sessionId: id, keptClashes: [] })),
    meetings,
  );
