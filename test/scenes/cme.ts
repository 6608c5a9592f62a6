import { scanSchema } from '@brassard/domain/cme/schemas';
import type { Page } from '@playwright/test';
import type { ReleaseServer } from '../support/releaseServer';
import type { Scene } from './scene';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

const doors = ({ db }: ReleaseServer) =>
  db('doorCodes')
    .join('sessions', 'sessions.id', 'sessionId')
    .first<{ id: string; code: string }>('id', 'code');
/** The workshop whose window has its middle nearest to now. */
const openDoor = (congress: ReleaseServer) =>
  doors(congress).orderByRaw(`abs(extract(epoch from start + interval '7.5 minutes' - now()))`);
const firstAttendance = ({ db }: ReleaseServer) =>
  db('attendances')
    .where({ rejection: 'full' })
    .orderBy('scannedAt')
    .first<{ sessionId: string; registrantId: string }>();

const doorLink = async (congress: ReleaseServer) => {
  const { id, code } = await openDoor(congress);
  return `check-in?sessionId=${id}&code=${code}`;
};

async function checkInOffline(page: Page): Promise<void> {
  await page.getByText(/^Check-in \d/).waitFor();
  await page.context().setOffline(true);
  await page.getByText('Offline — showing saved data').waitFor();
  await press(page, 'Check in');
  await page.getByRole('button', { name: 'Done' }).waitFor();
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
  { name: 'No CME hours', as: 'rep', path: 'cme' },
  {
    name: 'Check-in camera',
    path: async (congress) => `check-in?sessionId=${(await openDoor(congress)).id}`,
    act: startCamera,
  },
  { name: 'Check-in without a camera', path: 'check-in', act: refuseCamera },
  {
    name: 'Check-in confirmed',
    as: 'staff',
    path: doorLink,
    async act(page, { db }) {
      const [scan] = await Promise.all([
        page.waitForRequest((request) => request.method() === 'POST'),
        press(page, 'Check in'),
      ]);
      await page.getByRole('button', { name: 'Done' }).waitFor();
      await db('attendances')
        .where({ id: scanSchema.parse(scan.postDataJSON()).id })
        .delete();
    },
  },
  { name: 'Check-in pending', path: doorLink, act: checkInOffline },
  {
    name: 'Check-in too early',
    async path(congress) {
      const { id, code } = await doors(congress)
        .where('title', 'like', 'Field ultrasound%')
        .orderBy('start', 'desc');
      return `check-in?sessionId=${id}&code=${code}`;
    },
    act: checkInOffline,
  },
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
  {
    name: 'CME record',
    as: 'staff',
    path: async (congress) => `staff/cme/${(await firstAttendance(congress)).registrantId}`,
  },
];
