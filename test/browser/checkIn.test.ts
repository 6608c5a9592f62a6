import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { HOUR, MINUTE } from '@brassard/domain/time/durations';
import { walletEnvironment } from '../../dev/walletKeys';
import { lostText } from '../pictures/lostText';
import { expect, openTab, shown, test } from '../support/browserTest';
import { chromiumOptions } from '../support/chromium';
import { decodeQrCodes, writeFilm } from '../support/qr';

const FILM = join(tmpdir(), `brassard-camera-${process.pid}.y4m`);
const WITH_CAMERA = { permissions: ['camera'] };

test.use({
  settings: { ...walletEnvironment(), GOOGLE_WALLET_KEY: '' },
  launchOptions: chromiumOptions(
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${FILM}`,
    '--deny-permission-prompts',
  ),
});
test.afterAll(() => rmSync(FILM, { force: true }));

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const holdUpToCamera = async (page) =>
  writeFilm(FILM, await page.getByRole('img', { name: 'QR code' }).screenshot());

async function download(page, action) {
  const [file] = await Promise.all([page.waitForEvent('download'), action()]);
  return text(await file.createReadStream());
}

/** A 1.5-hour workshop, with the QR from staff's door screen in front of the camera. */
async function openDoor({ congress, open }, start) {
  const fields = { title: 'Field ultrasound', isWorkshop: true, cmeHours: 1.5, capacity: 24 };
  const workshop = await congress.make.session({ ...fields, start, end: start + 1.5 * HOUR });
  const steward = await congress.make.delegate({ name: 'Sam Steward', isStaff: true });
  const door = await open(steward, `staff/workshops/${workshop.id}/door`, WITH_CAMERA);
  await holdUpToCamera(door);
  return { workshop, door };
}

test('Acceptance 9: Offline badge', async ({ congress, open }) => {
  const ada = await congress.make.delegate({ name: 'Ada Sample', badgeNumber: 'D-20417' });
  const page = await open(ada, 'badge', { serviceWorkers: 'allow' });
  const addTo = async (wallet) => {
    await press(page, 'Add to Wallet');
    await page.getByRole('button', { name: wallet }).click();
  };

  await test.step('online, the button gives a pass, or says that a wallet has no key', async () => {
    expect(await download(page, () => addTo('Apple Wallet'))).toContain('"message":"D-20417"');
    await addTo('Google Wallet');
    await expect(shown(page, 'The organiser has not set up this wallet.')).toBeVisible();
  });

  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.reload();
  await expect(shown(page, 'Offline — showing saved data')).toBeVisible();
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await expect(shown(page, 'Ada Sample')).toBeVisible();
    expect(await decodeQrCodes(await page.screenshot())).toEqual(['D-20417']);
  }
  await addTo('Apple Wallet');
  await expect(shown(page, 'This needs a connection')).toBeVisible();
});

test('Acceptance 10: CME from check-in', async ({ congress, open }) => {
  const { workshop, door } = await openDoor({ congress, open }, Date.now());
  const ada = await congress.make.delegate();
  await congress.make.star(ada, workshop);
  const page = await open(ada, 'cme', WITH_CAMERA);
  const scans = [];
  page.on('request', (request) => request.method() === 'POST' && scans.push(new URL(request.url()).pathname));
  await expect(shown(page, '0 hours')).toBeVisible();
  await expect(shown(page, 'Still to earn: 1.5 h')).toBeVisible();

  await openTab(page, 'Home');
  await press(page, 'Check in: Field ultrasound');
  await expect(heading(page, 'Attendance confirmed')).toBeVisible();
  await expect(shown(page, 'Field ultrasound')).toBeVisible();
  await press(page, 'Done');
  await openTab(page, 'More');
  await expect(shown(page, '1.5 hours')).toBeVisible();
  await expect(shown(page, 'Still to earn')).toBeHidden();
  await expect(shown(door, '1 of 24 checked in')).toBeVisible();
  expect(scans).toEqual(['/attendance']);

  await press(page, 'Check in');
  await expect(heading(page, 'Already checked in')).toBeVisible();
  await press(page, 'Done');
  await expect(shown(page, '1.5 hours')).toBeVisible();
  expect(await download(page, () => press(page, 'Download certificate'))).toMatch(/^%PDF/);
});

test('Acceptance 11: Late scan', async ({ congress, open }) => {
  const { workshop } = await openDoor({ congress, open }, Date.now() - 45 * MINUTE);
  const page = await open(await congress.make.delegate(), `sessions/${workshop.id}`, WITH_CAMERA);
  await press(page, 'Check in');
  await expect(heading(page, 'Check-in window closed')).toBeVisible();
  expect(await congress.db('attendances').pluck('rejection')).toEqual(['closed']);
});

test('a first scan made offline is pending, survives a restart, and the inbox tells its result', async ({
  congress,
  open,
}) => {
  await openDoor({ congress, open }, Date.now());
  const page = await open(await congress.make.delegate(), 'cme', { ...WITH_CAMERA, serviceWorkers: 'allow' });
  await expect(shown(page, '0 hours')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);

  await press(page, 'Check in');
  await expect(heading(page, 'Check-in pending')).toBeVisible();
  await expect(shown(page, 'Field ultrasound')).toBeVisible();
  await page.goto(`${congress.url}/app/cme`);
  await expect(shown(page, '1.5 more pending')).toBeVisible();

  await page.context().setOffline(false);
  await expect(shown(page, '1.5 hours')).toBeVisible();
  expect(await congress.db('attendances').pluck('source')).toEqual(['queued']);
  await page.goto(`${congress.url}/app/inbox`);
  await expect(page.getByRole('button', { name: 'Attendance confirmed: Field ultrasound' })).toBeVisible();
});

test('staff replace a leaked code, scan a badge, and reject and restore its attendance', async ({
  congress,
  open,
}) => {
  const { workshop, door } = await openDoor({ congress, open }, Date.now());
  const [leaked] = await congress.db('doorCodes').pluck('code');
  const phone = await open(await congress.make.delegate({ name: 'Ada Sample' }), 'badge');

  await test.step('with the camera refused, the old code is typed in vain', async () => {
    await expect(shown(door, leaked)).toBeInViewport();
    expect(await lostText(door)).toEqual([]);
    await press(door, 'New code');
    await press(door, 'Replace code');
    await expect(shown(door, leaked)).toHaveCount(0);
    await press(phone, 'Check in');
    await phone.getByRole('textbox', { name: '6-character code' }).fill(leaked.toLowerCase());
    await expect(heading(phone, 'Door code replaced')).toBeVisible();
    await press(phone, 'Done');
  });

  await test.step('staff scan the badge instead', async () => {
    await holdUpToCamera(phone);
    await door.goto(`${congress.url}/app/staff/workshops/${workshop.id}`);
    await press(door, 'Scan badges');
    await expect(heading(door, 'Badge is valid')).toBeVisible();
    const reason = door.getByRole('textbox', { name: 'Reason' });
    await reason.fill('Flat battery');
    await press(door, 'Next badge');
    await expect(reason).toHaveValue('Flat battery');
    await press(door, 'Add attendance');
    await expect(shown(door, 'Ada Sample is checked in')).toBeVisible();
    await press(door, 'Back');
  });

  await test.step('a rejection needs a reason, which the delegate sees', async () => {
    await phone.goto(`${congress.url}/app/cme`);
    await door.getByRole('button', { name: /^Ada Sample.*Confirmed/ }).click();
    await press(door, 'Reject');
    await expect(shown(door, 'This is required.')).toBeVisible();
    await door.getByRole('textbox', { name: 'Reason' }).fill('Left at the break');
    await press(door, 'Reject');
    await expect(phone.getByRole('button', { name: 'Rejected by staff: Left at the break' })).toBeVisible();
    await expect(shown(door, 'Rejected by Sam Steward')).toBeVisible();
    await door.getByRole('textbox', { name: 'Reason' }).fill('Wrong person');
    await press(door, 'Restore');
    await expect(shown(phone, /^1.5 hours$/)).toBeVisible();
  });

  await door.goto(`${congress.url}/app/staff/cme`);
  await press(door, 'Export');
  const totals = door.getByRole('group', { name: 'Totals' });
  expect(await download(door, () => press(totals, 'CSV'))).toMatch(/Ada Sample,.*,1\.5,1\.5,/);
});
