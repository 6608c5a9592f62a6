import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { ios as permissionTexts } from './locales/en/system.json';
import { version } from './package.json';

const PLUM = '#86305F';
const ARMBAND = './assets/armband.png';

/** The web build needs none, since it talks to the server that serves it. */
function readServer(): URL | undefined {
  const address = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!address) return undefined;
  if (/^https?:\/\/[^/?#@]+\/?$/.test(address) && URL.canParse(address)) return new URL(address);
  throw new Error(`EXPO_PUBLIC_SERVER_URL must look like https://congress.example.org, but is "${address}".`);
}

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const appId = process.env.APP_ID || 'org.brassard.app';
  const buildNumber = process.env.BUILD_NUMBER || '1';
  if (!/^[1-9]\d*$/.test(buildNumber)) throw new Error('BUILD_NUMBER must be a whole number from 1.');
  const server = readServer();
  // Phones verify app links only over HTTPS.
  const linkHosts = server?.protocol === 'https:' ? [server.hostname] : [];
  const ifPresent = (file: string) => (existsSync(join(projectRoot, file)) ? file : undefined);
  const firebase = {
    ios: ifPresent('./GoogleService-Info.plist'),
    android: ifPresent('./google-services.json'),
  };

  return {
    name: 'Brassard',
    slug: 'brassard',
    version,
    scheme: 'brassard',
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    primaryColor: PLUM,
    locales: { en: './locales/en/system.json', fr: './locales/fr/system.json' },
    ios: {
      bundleIdentifier: appId,
      buildNumber,
      supportsTablet: true,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      infoPlist: { ...permissionTexts },
      config: { usesNonExemptEncryption: false },
      googleServicesFile: firebase.ios,
    },
    android: {
      package: appId,
      versionCode: Number(buildNumber),
      adaptiveIcon: { foregroundImage: ARMBAND, monochromeImage: ARMBAND, backgroundColor: PLUM },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPrefix: '/app/' }],
      })),
      // Chats and notes stay out of Google's backups.
      allowBackup: false,
      googleServicesFile: firebase.android,
    },
    web: { output: 'single', themeColor: PLUM },
    experiments: { baseUrl: '/app' },
    extra: {
      serverUrl: server?.origin,
      crashlytics: { ios: Boolean(firebase.ios), android: Boolean(firebase.android) },
    },
    plugins: [
      './plugins/withFirebase.ts',
      // Above the libraries, because a plugin's changes are made after those of the plugins below it.
      './plugins/withFewestPermissions.ts',
      './plugins/withoutICloudBackup.ts',
      './plugins/withoutScannerMetrics.ts',
      './plugins/withServerRequired.ts',
      ['expo-splash-screen', { image: ARMBAND, imageWidth: 220, backgroundColor: PLUM }],
      ['expo-notifications', { icon: './assets/notification.png', color: PLUM }],
      ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
      ['expo-image-picker', { microphonePermission: false }],
      // Its backup rules also keep our files out of Android's phone-to-phone transfer.
      ['expo-secure-store', { faceIDPermission: false }],
      // A phone set to Arabic would otherwise mirror our English screens.
      ['expo-localization', { supportedLocales: ['en', 'fr'], supportsRTL: false }],
    ],
  };
}
