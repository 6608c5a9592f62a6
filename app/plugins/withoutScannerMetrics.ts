import { AndroidConfig, withAndroidManifest, type ExportedConfig } from 'expo/config-plugins';

/** Google's transport library learns from this service where it may send, and without it drops every event. */
const DISCOVERY = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * On Android expo-camera reads codes with ML Kit, which sends Google usage figures and has no setting against it.
 * Crashlytics sends through the same library, so a build with crash reports has to keep it.
 */
export default function withoutScannerMetrics(config: ExportedConfig): ExportedConfig {
  if (config.android?.googleServicesFile) return config;
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const removal = { 'android:name': DISCOVERY, 'tools:node': 'remove' };
    const others = application.service?.filter(({ $ }) => $['android:name'] !== DISCOVERY) ?? [];
    application.service = [...others, { $: removal }];
    return mod;
  });
}
