import { scanSchema, type Attendance } from '@brassard/domain/cme/schemas';
import type { Page } from '@playwright/test';
import type { ReleaseServer } from '../support/releaseServer';
import type { Scene, Step } from './scene';
import { answer, delegatesStars, goOffline, press, scrollsTo, sees, waitingFor } from './steps';

const ultrasound = ({ db }: ReleaseServer) =>
  db('doorCodes')
    .join('sessions', 'sessions.id', 'sessionId')
    .where({ title: 'Field ultrasound' })
    .first<{ id: string; code: string }>('id', 'code');
const laterDoor = (congress: ReleaseServer) => ultrasound(congress).orderBy('start', 'desc');
const openDoor = (congress: ReleaseServer) => ultrasound(congress).whereIn('id', delegatesStars(congress));
const firstAttendance = ({ db }: ReleaseServer) =>
  db('attendances')
    .where({ rejection: 'full' })
    .orderBy('scannedAt')
    .first<{ sessionId: string; registrantId: string }>();

const linkOf = (door: typeof openDoor) => async (congress: ReleaseServer) => {
  const { id, code } = await door(congress);
  return `check-in?sessionId=${id}&code=${code}`;
};
const doorLink = linkOf(openDoor);

async function checkIn(page: Page): Promise<void> {
  await press(page, /^Check in$/);
  await page.getByRole('button', { name: 'Done' }).waitFor();
}

/** The server's clock is not the scene's, so the answer is one that it gave the delegate at an earlier door. */
const checkInAnswered =
  (rejection: Attendance['rejection']): Step =>
  async (page, { url }) => {
    await page.route(`${url}/attendance`, async (route, request) => {
      if (request.method() !== 'POST') return route.continue();
      const { authorization = '' } = request.headers();
      const response = await page.request.get(request.url(), { headers: { authorization } });
      const earlier = ((await response.json()) as Attendance[]).find((one) => one.rejection === rejection);
      const { id } = scanSchema.parse(request.postDataJSON());
      await answer(route, { ...earlier, id });
    });
    await checkIn(page);
  };

async function checkInOffline(page: Page): Promise<void> {
  await page.getByText(/^Check-in \d/).waitFor();
  await goOffline(page);
  await page.getByText('Offline — showing saved data').waitFor();
  await checkIn(page);
}

async function startCamera(page: Page): Promise<void> {
  await page.context().grantPermissions(['camera']);
  await page.reload();
  await page.locator('video').waitFor();
}

async function refuseCamera(page: Page): Promise<void> {
  await page.context().grantPermissions([]);
  await page.reload();
  await page.getByRole('textbox').waitFor();
}

export const scenes: Scene[] = [
  { name: 'Badge', path: 'badge' },
  { name: 'Wallet choice', path: 'badge', act: (page) => press(page, 'Add to Wallet') },
  { name: 'CME hours', path: 'cme' },
  { name: 'CME hours ahead', path: 'cme', act: scrollsTo('Still to earn') },
  { name: 'CME hours loading', path: 'cme', ...waitingFor('/attendance') },
  { name: 'No CME hours', as: 'rep', path: 'cme' },
  {
    name: 'Check-in camera',
    path: async (congress) => `check-in?sessionId=${(await openDoor(congress)).id}`,
    act: startCamera,
  },
  { name: 'Check-in without a camera', path: 'check-in', act: refuseCamera },
  { name: 'Check-in confirmed', path: doorLink, act: checkInAnswered(null) },
  {
    name: 'Check-in full',
    path: doorLink,
    act: (page, congress) => checkInAnswered('full')(page, congress).then(() => sees('also runs on')(page)),
  },
  {
    name: 'Check-in with a foreign code',
    path: 'check-in?code=XXXXXX',
    act: (page) => checkIn(page).then(() => sees('Not one of our codes')(page)),
  },
  { name: 'Check-in pending', path: doorLink, act: checkInOffline },
  { name: 'Check-in too early', path: linkOf(laterDoor), act: checkInOffline },
  {
    name: 'CME hours pending',
    path: doorLink,
    async act(page) {
      await checkInOffline(page);
      await press(page, 'Done');
      await page.getByRole('button', { name: 'CME' }).click();
    },
  },
  { name: 'Workshops', as: 'staff', path: 'staff/workshops' },
  {
    name: 'Door code',
    as: 'staff',
    path: async (congress) => `staff/workshops/${(await openDoor(congress)).id}/door`,
  },
  {
    name: 'Attendance list',
    as: 'staff',
    path: async (congress) => `staff/workshops/${(await firstAttendance(congress)).sessionId}`,
  },
  {
    name: 'Attendance review',
    as: 'staff',
    async path(congress) {
      const { sessionId, registrantId } = await firstAttendance(congress);
      return `staff/workshops/${sessionId}/attendance/${registrantId}`;
    },
  },
  {
    name: 'Attendance by hand',
    as: 'staff',
    path: async (congress) => `staff/workshops/${(await openDoor(congress)).id}/add`,
    async act(page) {
      await page.getByRole('searchbox').fill('Amara');
      await page.getByRole('button', { name: 'Amara Okonjo' }).click();
    },
  },
  {
    name: 'Badge checked',
    as: 'staff',
    path: async (congress) => `staff/badge?sessionId=${(await openDoor(congress)).id}`,
    async act(page, { db }) {
      const [number = ''] = await db('registrants')
        .where({ name: 'Amara Okonjo' })
        .pluck<string[]>('badgeNumber');
      await refuseCamera(page);
      await page.getByRole('textbox').fill(number);
      await press(page, 'Check badge');
      await page.getByRole('heading', { name: 'Badge is valid' }).waitFor();
    },
  },
  { name: 'CME totals', as: 'staff', path: 'staff/cme' },
  { name: 'CME export', as: 'staff', path: 'staff/cme', act: (page) => press(page, /^Export$/) },
  {
    name: 'CME record',
    as: 'staff',
    path: async (congress) => `staff/cme/${(await firstAttendance(congress)).registrantId}`,
  },
];
