import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
  type ConfigPlugin,
  type ExportedConfig,
} from 'expo/config-plugins';

/** What libraries ask of Android for features that Brassard does not use. */
const UNUSED = [
  // Expo's template and expo-file-system. The system's pickers need no access to storage.
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // expo-brightness, whose plugin prebuild applies unasked. The badge brightens only our own window.
  'android.permission.WRITE_SETTINGS',
  // NetInfo, to name the Wi-Fi network.
  'android.permission.ACCESS_WIFI_STATE',
  // expo-secure-store.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-notifications: remote push, the install referrer, and a count on the icon in each maker's launcher.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const withoutApplePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** expo-notifications brings Firebase Messaging, which would fetch a push token once Firebase has its file. */
const withoutGooglePush: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { getMainApplicationOrThrow, addMetaDataItemToMainApplication } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(mod.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return mod;
  });

/** Google Play would hide the app from service phones that have no camera. They can type the door code. */
const withOptionalCamera: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    mod.modResults.manifest['uses-feature'] = ['camera', 'camera.autofocus'].map((feature) => ({
      $: { 'android:name': `android.hardware.${feature}`, 'android:required': 'false' },
    }));
    return mod;
  });

export default function withFewestPermissions(config: ExportedConfig): ExportedConfig {
  return withPlugins(config, [
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED],
    withoutApplePush,
    withoutGooglePush,
    withOptionalCamera,
  ]);
}
