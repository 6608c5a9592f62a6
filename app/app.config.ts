import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { version } from './package.json';

const PLUM = '#86305F';
const ARMBAND = './assets/armband.png';

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const appId = process.env.APP_ID ?? 'org.brassard.app';
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  const host = serverUrl && new URL(serverUrl).hostname;
  const hasFirebase = ['google-services.json', 'GoogleService-Info.plist'].every((file) =>
    existsSync(join(projectRoot, file)),
  );

  return {
    name: 'Brassard',
    slug: 'brassard',
    version,
    scheme: 'brassard',
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    primaryColor: PLUM,
    ios: {
      bundleIdentifier: appId,
      supportsTablet: true,
      associatedDomains: host ? [`applinks:${host}`] : undefined,
      googleServicesFile: hasFirebase ? './GoogleService-Info.plist' : undefined,
    },
    android: {
      package: appId,
      adaptiveIcon: { foregroundImage: ARMBAND, monochromeImage: ARMBAND, backgroundColor: PLUM },
      // Chats and notes stay out of Google's backups.
      allowBackup: false,
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      intentFilters: host
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: [{ scheme: 'https', host, pathPrefix: '/app/' }],
            },
          ]
        : undefined,
      googleServicesFile: hasFirebase ? './google-services.json' : undefined,
    },
    web: { output: 'single', themeColor: PLUM },
    experiments: { baseUrl: '/app' },
    extra: { crashlytics: hasFirebase },
    plugins: [
      ['expo-splash-screen', { image: ARMBAND, imageWidth: 220, backgroundColor: PLUM }],
      ['expo-notifications', { icon: ARMBAND, color: PLUM }],
      ...(hasFirebase ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : []),
    ],
  };
}
