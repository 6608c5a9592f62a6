import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../test/support/testServer';

const APPLE = '/.well-known/apple-app-site-association';
const ANDROID = '/.well-known/assetlinks.json';
const FINGERPRINT = Array(32).fill('ab').join(':');

async function visitor(settings) {
  const { as, stop } = await startTestServer(settings);
  onTestFinished(stop);
  return as();
}

test('anyone gets the files that give the app its links, as JSON and with no redirect', async () => {
  const { get } = await visitor({
    IOS_APP_ID: 'ABCDE12345.org.example.congress',
    ANDROID_APP_ID: 'org.example.congress',
    ANDROID_CERT_SHA256: FINGERPRINT,
  });
  const [apple, android] = await Promise.all([get(APPLE), get(ANDROID)]);

  for (const { statusCode, headers } of [apple, android]) {
    expect(statusCode).toBe(200);
    expect(headers['content-type']).toMatch(/^application\/json/);
  }
  expect(apple.json().applinks.details).toEqual([
    { appIDs: ['ABCDE12345.org.example.congress'], components: [{ '/': '/app/*' }] },
  ]);
  expect(android.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'org.example.congress',
        sha256_cert_fingerprints: [FINGERPRINT.toUpperCase()],
      },
    },
  ]);
});

test('a server that names no app gives its links to none', async () => {
  const { get } = await visitor({});
  for (const path of [APPLE, ANDROID]) expect((await get(path)).statusCode).toBe(404);
});
