import { randomUUID } from 'node:crypto';
import type { Delegate } from '@brassard/domain/account/schemas';
import type { Session } from '@brassard/domain/agenda/schemas';
import type { Hall, Stage, Track } from '@brassard/domain/congress/schemas';
import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { toIso } from '@brassard/domain/time/clock';
import { offsetPeriods } from '@brassard/domain/time/offsetPeriods';
import { berlin, sessionAt } from '../support/programme';
import type { Seed } from './records';

/** The first day's morning, as the workshop begins. */
export const SAMPLE_NOW = berlin('09:00');
export const DOOR_CODE = 'K7M4PX';

const blood: Track = { id: randomUUID(), name: 'Blood', colour: '#86305F' };
const evacuation: Track = { id: randomUUID(), name: 'Evacuation', colour: '#1F6F5C' };
const hall: Hall = { id: randomUUID(), name: 'Hall 2', level: 0, floorPlanNodeId: null };
const stage: Stage = { id: randomUUID(), name: 'Auditorium', hallId: null, floorPlanNodeId: null };

const session = (title: string, start: string, end: string, fields: Partial<Session> = {}) =>
  sessionAt(randomUUID(), start, end, { title, trackId: blood.id, stageId: stage.id, ...fields });

export const workshop = session('Field ultrasound', '09:00', '10:00', {
  isWorkshop: true,
  cmeHours: 1.5,
  capacity: 1,
});
export const lecture = session('Whole blood', '10:00', '11:00', { speakerNames: ['Ines Valcourt'] });
export const clashingLecture = session('Drone evacuation', '10:30', '11:30', {
  trackId: evacuation.id,
  stageId: null,
});

const delegate = (name: string, badgeNumber: string, fields: Partial<Delegate>): Delegate => ({
  id: randomUUID(),
  authUserId: randomUUID(),
  email: `${name.toLowerCase().replace(' ', '.')}@example.org`,
  name,
  badgeNumber,
  organisation: 'Field Hospital North',
  country: 'NO',
  role: 'nurse',
  interests: [blood.id],
  goals: ['partner'],
  bio: '',
  discoverable: true,
  category: 'delegate',
  exhibitorId: null,
  isStaff: false,
  profileComplete: true,
  language: 'en',
  mailDigest: true,
  createdAt: toIso(SAMPLE_NOW),
  ...fields,
});

const firmId = randomUUID();

/** The sample account. */
export const ada = delegate('Ada Sample', 'D-20417', {});
export const ben = delegate('Ben Example', 'D-20418', {
  role: 'researcher',
  interests: [blood.id, evacuation.id],
});
export const rep = delegate('Hana Takeda', 'E-301', {
  role: 'industry',
  category: 'exhibitor',
  exhibitorId: firmId,
  discoverable: false,
});
export const newcomer = delegate('Noor Newcomer', 'D-20419', {
  role: 'other',
  interests: [],
  goals: [],
  discoverable: false,
  profileComplete: false,
});

export const firm: Exhibitor = {
  id: firmId,
  name: 'Halden Haemostatics',
  description: 'Dressings that stop bleeding in the field.',
  website: 'https://halden.example.org',
  country: 'NO',
  categories: ['Haemorrhage control'],
  booths: [{ code: 'C12', hallId: hall.id }],
  boothCode: 'C12',
  hallId: hall.id,
  sponsorTier: 'gold',
  logoPath: null,
  reps: [{ id: rep.id, name: null }],
};

export const sampleCongress: Seed = {
  congress: {
    name: 'Sample Congress',
    venueName: 'Sample Convention Centre',
    timeZone: 'Europe/Berlin',
    firstDay: '2027-04-06',
    lastDay: '2027-04-07',
    tracks: [blood, evacuation],
    stages: [stage],
    halls: [hall],
    utcOffsets: offsetPeriods('Europe/Berlin', '2027-04-06'),
  },
  sessions: [workshop, lecture, clashingLecture],
  doorCodes: { [DOOR_CODE]: workshop.id },
  exhibitors: [firm],
  delegates: [ada, ben, rep, newcomer],
};
