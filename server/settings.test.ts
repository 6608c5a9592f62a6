import { expect, test } from 'vitest';
import { TEST_SETTINGS } from '../test/support/settings';
import { readSettings } from './settings';

const complete = { ...TEST_SETTINGS, DATABASE_URL: 'postgres://localhost/brassard' };

test.each(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'APP_SECRET', 'PUBLIC_URL'])(
  'a missing or bad %s is named',
  (name) => {
    for (const value of [undefined, '', 'nonsense']) {
      expect(() => readSettings({ ...complete, [name]: value })).toThrow(new RegExp(`^${name}: `));
    }
  },
);

test.each(['FIRST_STAFF_EMAIL', 'PORT', 'PROXY_HOPS', 'IOS_APP_ID', 'ANDROID_CERT_SHA256'])(
  '%s may be empty but not bad',
  (name) => {
    expect(readSettings({ ...complete, [name]: '' })).toEqual(readSettings(complete));
    expect(() => readSettings({ ...complete, [name]: 'nonsense' })).toThrow(new RegExp(`^${name}: `));
  },
);

test('the public address loses its last slash', () => {
  expect(readSettings({ ...complete, PUBLIC_URL: 'https://example.org/' }).PUBLIC_URL).toBe(
    'https://example.org',
  );
});
