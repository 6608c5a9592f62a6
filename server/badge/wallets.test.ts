import { execFileSync } from 'node:child_process';
import { createPublicKey } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY, SECOND } from '@brassard/domain/time/durations';
import { strFromU8, unzipSync } from 'fflate';
import { jwtVerify } from 'jose';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { walletEnvironment } from '../../dev/walletKeys';
import { TEST_SETTINGS } from '../../test/support/settings';
import { at, startTestServer } from '../../test/support/testServer';
import { readSettings } from '../settings';
import { TICKET_LIFETIME } from './passTickets';
import { walletStatus } from './walletKeys';

const EXPIRY = at('09:00') + 30 * DAY;
const keys = walletEnvironment(EXPIRY);
const { as, make, clock, stop } = await startTestServer(keys);
afterAll(stop);
beforeEach(() => clock.set(at('09:00')));

const ada = await make.delegate({ name: 'Ada Øst', organisation: 'Field Hospital', badgeNumber: 'D-20417' });
const passOf = ({ rawPayload }) => JSON.parse(strFromU8(unzipSync(rawPayload)['pass.json']));
const settingsWith = (changes) =>
  readSettings({ ...TEST_SETTINGS, DATABASE_URL: 'postgres://localhost/unused', ...keys, ...changes });

async function saveLinkOf(person) {
  const { url } = (await as(person).post('/wallets/google/link')).json();
  const token = url.replace('https://pay.google.com/gp/v/save/', '');
  const { payload } = await jwtVerify(token, createPublicKey(keys.GOOGLE_WALLET_KEY), { audience: 'google' });
  return { url, claims: payload, object: payload.payload.genericObjects[0] };
}

test('openssl verifies the pass’s signature and its manifest', async () => {
  const reply = await as(ada).get('/wallets/apple/pass');
  expect(reply.headers['content-type']).toBe('application/vnd.apple.pkpass');
  const cwd = mkdtempSync(join(tmpdir(), 'brassard-pass-'));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  const files = unzipSync(reply.rawPayload);
  for (const [name, bytes] of Object.entries(files)) writeFileSync(join(cwd, name), bytes);
  writeFileSync(join(cwd, 'authority.pem'), keys.APPLE_WWDR_CERTIFICATE);

  const openssl = (command) => execFileSync('openssl', command.split(' '), { cwd, stdio: 'pipe' }).toString();
  const verify = () =>
    openssl('cms -verify -binary -inform DER -in signature -content manifest.json -CAfile authority.pem');
  const listed = Object.keys(files).filter((name) => name !== 'signature' && name !== 'manifest.json');
  expect(listed).toEqual(expect.arrayContaining(['pass.json', 'icon.png']));
  expect(JSON.parse(verify())).toEqual(
    Object.fromEntries(listed.map((name) => [name, openssl(`sha1 -r ${name}`).slice(0, 40)])),
  );
  writeFileSync(join(cwd, 'manifest.json'), '{}');
  expect(verify).toThrow();

  expect(passOf(reply)).toMatchObject({
    formatVersion: 1,
    passTypeIdentifier: 'pass.org.example.brassard',
    teamIdentifier: 'EXAMPLE123',
    organizationName: 'Sample Congress',
    description: 'Congress badge',
    barcodes: [{ format: 'PKBarcodeFormatQR', message: 'D-20417' }],
    eventTicket: { primaryFields: [{ value: 'Ada Øst' }], secondaryFields: [{ value: 'Field Hospital' }] },
  });
});

test('the save link verifies with the public key, and one delegate always has one serial', async () => {
  const { claims, object } = await saveLinkOf(ada);
  const { serialNumber } = passOf(await as(ada).get('/wallets/apple/pass'));
  expect(claims).toMatchObject({ typ: 'savetowallet', iss: 'wallet@example.org' });
  expect(object).toMatchObject({
    id: `${keys.GOOGLE_WALLET_ISSUER_ID}.${serialNumber}`,
    header: { defaultValue: { value: 'Ada Øst' } },
    barcode: { type: 'QR_CODE', value: 'D-20417' },
  });
  expect((await saveLinkOf(await make.delegate())).object.id).not.toBe(object.id);
});

test('the longest names still give a save link under 1,800 characters', async () => {
  const person = await make.delegate({ name: '龍'.repeat(120), organisation: '醫'.repeat(160) });
  await make.congress({ name: '會'.repeat(160) });
  const { url, object } = await saveLinkOf(person);
  expect(url.length).toBeLessThan(1800);
  expect(object.barcode.value).toBe(person.badgeNumber);
});

test('Safari’s link needs no token, and ends soon or at sign-out', async () => {
  const ben = await make.delegate();
  const newLink = async () => (await as(ben).post('/wallets/apple/link')).json().url;
  const link = await newLink();
  expect(passOf(await as().get(link)).barcodes[0].message).toBe(ben.badgeNumber);
  expect((await as().get('/wallets/apple/badge.pkpass')).statusCode).toBe(401);

  clock.advance(TICKET_LIFETIME);
  expect((await as().get(link)).json().code).toBe('link_expired');
  const another = await newLink();
  await as(ben).post('/auth/sign-out');
  expect((await as().get(another)).json().code).toBe('link_expired');
});

test('an expired certificate is refused, and staff see why', async () => {
  const staff = await make.delegate({ isStaff: true });
  clock.set(EXPIRY + SECOND);
  expect((await as(ada).get('/wallets/apple/pass')).json().code).toBe('wallet_expired');
  expect((await as(ada).post('/wallets/apple/link')).json().code).toBe('wallet_expired');
  expect((await as(staff).get('/staff/overview')).json().wallets.apple.settings).toEqual([
    'APPLE_PASS_CERTIFICATE',
  ]);
});

test('missing and mismatched keys are named, and an unreadable one stops the start', () => {
  const statusWith = (changes) => walletStatus(settingsWith(changes), clock.now());
  expect(statusWith({ APPLE_PASS_KEY: '', GOOGLE_WALLET_ACCOUNT: '' })).toMatchObject({
    apple: { state: 'missing', settings: ['APPLE_PASS_KEY'] },
    google: { state: 'missing', settings: ['GOOGLE_WALLET_ACCOUNT'] },
  });
  expect(statusWith({ APPLE_PASS_KEY: keys.GOOGLE_WALLET_KEY }).apple.state).toBe('invalid');
  expect(statusWith({ APPLE_PASS_KEY: keys.APPLE_PASS_KEY.replaceAll('\n', '\\n') }).apple.state).toBe(
    'ready',
  );
  expect(() => settingsWith({ GOOGLE_WALLET_KEY: 'not a key' })).toThrow(
    /^GOOGLE_WALLET_KEY: must be a private key/,
  );
});
