import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, describe, expect, test } from 'vitest';

const ROOT = join(import.meta.dirname, '../..');
const INPUTS = ['package.json', 'app.config.ts', 'react-native.config.js', 'plugins', 'assets', 'locales'];
const SERVER = { EXPO_PUBLIC_SERVER_URL: 'https://congress.example.org/' };
const FIREBASE_PACKAGES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
const MADE_UP_FIREBASE = {
  ios: { 'GoogleService-Info.plist': '<plist version="1.0"><dict></dict></plist>' },
  android: { 'google-services.json': '{ "project_info": { "project_id": "made-up" } }' },
};
const NO_SCANNER_METRICS = 'backends.TransportBackendDiscovery" tools:node="remove"';

const scratch = await mkdtemp(join(tmpdir(), 'brassard-prebuild-'));
await symlink(join(ROOT, 'node_modules'), join(scratch, 'node_modules'));
await mkdir(join(scratch, '.expo'));
afterAll(() => rm(scratch, { recursive: true }));

async function copyOfApp(settings, files = {}) {
  const cwd = await mkdtemp(join(scratch, 'app-'));
  for (const name of INPUTS) await cp(join(ROOT, 'app', name), join(cwd, name), { recursive: true });
  // Resizing icons takes most of a prebuild, so the copies share Expo's cache of them.
  await symlink(join(scratch, '.expo'), join(cwd, '.expo'));
  for (const [name, text] of Object.entries(files)) await writeFile(join(cwd, name), text);
  const env = { PATH: process.env.PATH, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  const run = async (tool, ...words) =>
    (await promisify(execFile)('node', [join(ROOT, 'node_modules/expo/bin', tool), ...words], { cwd, env }))
      .stdout;
  const linked = async (command, platform) =>
    JSON.parse(await run('autolinking', command, '--json', '--platform', platform));

  return {
    prebuild: () => run('cli', 'prebuild', '--no-install'),
    read: (file) => readFile(join(cwd, file), 'utf8'),
    libraries: async (platform) => (await linked('react-native-config', platform)).dependencies,
    expoModules: async () => (await linked('resolve', 'android')).modules,
  };
}

const captured = (text, pattern) => [...text.matchAll(pattern)].map(([, value]) => value);
const permissionsIn = (manifest) => captured(manifest, /<uses-permission\s[^>]*?android:name="(.+?)"/g);
const firebaseAmong = (libraries) => FIREBASE_PACKAGES.filter((name) => name in libraries);

/** What Gradle's merge would leave of our manifest and those of the linked libraries. */
async function androidPermissions(app, libraries) {
  const folders = [
    ...Object.values(libraries).map(({ platforms }) => platforms.android),
    ...(await app.expoModules()).flatMap(({ projects = [] }) => projects),
  ].map(({ sourceDir }) => sourceDir);
  const theirs = await Promise.all(
    folders.map((folder) => readFile(join(folder, 'src/main/AndroidManifest.xml'), 'utf8').catch(() => '')),
  );
  const ours = await app.read('android/app/src/main/AndroidManifest.xml');
  const removed = captured(ours, /android:name="([^"]+)"[^>]*tools:node="remove"/g);
  return [...new Set([ours, ...theirs].flatMap(permissionsIn))]
    .filter((name) => !removed.includes(name))
    .map((name) => name.replace('android.permission.', ''))
    .sort();
}

describe('expo prebuild', { timeout: 180_000 }, () => {
  test('asks only for what the app uses, and leaves Firebase out', async () => {
    const app = await copyOfApp({ ...SERVER, APP_ID: 'org.example.congress', BUILD_NUMBER: '7' });
    await app.prebuild();

    const libraries = await app.libraries('android');
    expect(firebaseAmong(libraries)).toEqual([]);
    expect(await androidPermissions(app, libraries)).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
    const manifest = await app.read('android/app/src/main/AndroidManifest.xml');
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('"android.hardware.camera" android:required="false"');
    expect(manifest).toContain('"firebase_messaging_auto_init_enabled" android:value="false"');
    expect(manifest).toContain(NO_SCANNER_METRICS);
    expect(manifest).toContain('android:scheme="brassard"');
    expect(manifest).toContain('android:host="congress.example.org" android:pathPrefix="/app/"');
    const gradle = await app.read('android/app/build.gradle');
    expect(gradle).toMatch(/applicationId 'org.example.congress'.*versionCode 7/s);
    expect(gradle).not.toMatch(/firebase|google-services/);

    const info = await app.read('ios/Brassard/Info.plist');
    const purposes = captured(info, /<key>(\w+UsageDescription)</g).sort();
    expect(purposes).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
    expect(info).not.toMatch(/Allow \$\(PRODUCT_NAME\)|UIBackgroundModes/);
    expect(info).toContain('<string>brassard</string>');
    for (const language of ['en', 'fr']) {
      const texts = await app.read(`ios/Brassard/Supporting/${language}.lproj/InfoPlist.strings`);
      expect(captured(texts, /(\w+)"? = "Brassard /g).sort()).toEqual(purposes);
    }
    const entitlements = await app.read('ios/Brassard/Brassard.entitlements');
    expect(captured(entitlements, /<(?:key|string)>(.+?)</g)).toEqual([
      'com.apple.developer.associated-domains',
      'applinks:congress.example.org',
    ]);
    const delegate = await app.read('ios/Brassard/AppDelegate.swift');
    expect(delegate).toContain('isExcludedFromBackup = true');
    expect(delegate).not.toContain('Firebase');
  });

  test.concurrent.each(['ios', 'android'])(
    'adds Firebase only to %s when given only its file',
    async (given) => {
      const has = { ios: given === 'ios', android: given === 'android' };
      const app = await copyOfApp(SERVER, MADE_UP_FIREBASE[given]);
      await app.prebuild();

      const holds = async (file, text) => (await app.read(file)).includes(text);
      expect(await holds('ios/Brassard/AppDelegate.swift', 'FirebaseApp.configure()')).toBe(has.ios);
      expect(await holds('ios/Podfile.properties.json', '"ios.useFrameworks": "dynamic"')).toBe(has.ios);
      expect(await holds('ios/Brassard/Brassard.entitlements', 'aps-environment')).toBe(false);
      expect(await holds('android/app/build.gradle', 'com.google.firebase.crashlytics')).toBe(has.android);
      expect(await holds('android/app/src/main/AndroidManifest.xml', NO_SCANNER_METRICS)).toBe(!has.android);
      for (const platform of ['ios', 'android'])
        expect(firebaseAmong(await app.libraries(platform))).toEqual(has[platform] ? FIREBASE_PACKAGES : []);
    },
  );

  test.concurrent.each([
    [{}, 'A phone build needs its server'],
    [{ EXPO_PUBLIC_SERVER_URL: 'congress.example.org' }, 'must look like https://'],
  ])('refuses the settings %j', async (settings, message) => {
    await expect((await copyOfApp(settings)).prebuild()).rejects.toThrow(message);
  });
});
