import type { Session } from '@brassard/domain/agenda/schemas';
import type { Workshop } from '@brassard/domain/cme/staffSchemas';
import type { Congress, Track } from '@brassard/domain/congress/schemas';
import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { actAs, addPastSignIns, signInFirstStaff, type Target } from './accounts';
import { sampleCalendar } from './calendar';
import type { Client } from './client';
import { finder, firms } from './content';
import { addPastAttendance, addPastStars } from './crowd';
import congress from './data/congress.json' with { type: 'json' };
import story from './data/story.json' with { type: 'json' };
import { importFiles } from './importFiles';
import { drawLogo } from './logos';
import { playNetworking } from './networking';
import { playPlans } from './plans';

interface Login {
  email: string;
  /** The newcomer has never signed in, and so has none. */
  token?: string;
}

type SampleLogins = Record<'delegate' | 'rep' | 'staff', Required<Login>> & { newcomer: Login };

async function colourTracks(staff: Client, tracks: Track[]): Promise<void> {
  const track = finder(tracks, ({ name }) => name);
  for (const [name, colour] of Object.entries(congress.trackColours)) {
    await staff.patch(`/staff/tracks/${track(name).id}`, { colour });
  }
}

function uploadLogos(staff: Client, exhibitors: Exhibitor[]) {
  const exhibitor = finder(exhibitors, ({ name }) => name);
  return Promise.all(
    firms.map((firm) => staff.put(`/staff/exhibitors/${exhibitor(firm.name).id}/logo`, drawLogo(firm))),
  );
}

/** Fills an empty database with a congress that is in its second morning at `now`. */
export async function loadSample(target: Target): Promise<SampleLogins> {
  const { db, now } = target;
  const { name, venueName, texts, logins } = congress;
  const calendar = sampleCalendar(now);

  const staff = await signInFirstStaff(target, logins.staff);
  await staff.put('/staff/congress', { name, venueName, ...calendar.dates });
  await importFiles(staff, calendar);
  const { tracks, stages, halls } = await staff.get<Congress>('/congress');
  const sessions = await staff.get<Session[]>('/sessions');
  const exhibitors = await staff.get<Exhibitor[]>('/exhibitors');
  const workshops = await staff.get<Workshop[]>('/staff/workshops');
  const finished = workshops.filter(({ end }) => end <= calendar.historyEnds);

  await colourTracks(staff, tracks);
  await addPastSignIns(target, tracks);
  await Promise.all([
    uploadLogos(staff, exhibitors),
    addPastStars(db, sessions),
    addPastAttendance(db, finished),
    playNetworking(target, calendar, halls),
  ]);

  const colleague = await db('registrants').where({ name: story.colleague }).first<{ id: string }>('id');
  await staff.post('/staff/venue/confirm');
  await staff.patch('/staff/texts', texts);
  await staff.patch(`/staff/registrants/${colleague.id}`, { isStaff: true });
  await playPlans(target, calendar, { sessions, stages, exhibitors });

  return {
    delegate: { email: logins.delegate, token: (await actAs(target, story.delegate)).token },
    newcomer: { email: logins.newcomer },
    rep: { email: logins.rep, token: (await actAs(target, story.rep)).token },
    staff: { email: logins.staff, token: staff.token },
  };
}
