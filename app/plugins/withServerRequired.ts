import { withAndroidManifest, withInfoPlist, type ExportedConfig } from 'expo/config-plugins';

function requireServer<Config extends ExportedConfig>(config: Config): Config {
  if (config.extra?.serverUrl) return config;
  throw new Error('A phone build needs its server. Set EXPO_PUBLIC_SERVER_URL in app/.env.');
}

/** Checks in a mod, which only prebuild runs: the web build reads the same config and needs no address. */
export default function withServerRequired(config: ExportedConfig): ExportedConfig {
  return withAndroidManifest(withInfoPlist(config, requireServer), requireServer);
}
