import { withPlugins, type ExportedConfig } from 'expo/config-plugins';

/** Adds Firebase to each platform that has its file. Firebase's own plugins insist on the files of both. */
export default function withFirebase(config: ExportedConfig): ExportedConfig {
  const hasFile = { ios: config.ios?.googleServicesFile, android: config.android?.googleServicesFile };
  if (!hasFile.ios && !hasFile.android) return config;

  const modsBefore = { ios: { ...config.mods?.ios }, android: { ...config.mods?.android } };
  const extended: ExportedConfig = withPlugins(config, [
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
    // On iOS Firebase is a Swift package, which `pod install` refuses to link statically.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
  ]);
  return {
    ...extended,
    mods: {
      ios: (hasFile.ios ? extended.mods : modsBefore)?.ios,
      android: (hasFile.android ? extended.mods : modsBefore)?.android,
    },
  };
}
