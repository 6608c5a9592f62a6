import type { ExpoConfig } from 'expo/config';

const PLUM = '#86305F';

const config: ExpoConfig = {
  name: 'Brassard',
  slug: 'brassard',
  version: '1.0.0',
  scheme: 'brassard',
  userInterfaceStyle: 'automatic',
  primaryColor: PLUM,
  ios: { bundleIdentifier: 'org.brassard.app', supportsTablet: true },
  android: { package: 'org.brassard.app' },
  web: { output: 'single', themeColor: PLUM },
  experiments: { baseUrl: '/app' },
};

export default config;
