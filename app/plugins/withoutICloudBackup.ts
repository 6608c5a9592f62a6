import { CodeGenerator, withAppDelegate, type ExportedConfig } from 'expo/config-plugins';

const SWIFT = `    var documents = URL.documentsDirectory
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? documents.setResourceValues(notBackedUp)`;

/** iOS would copy saved chats and notes to iCloud, and expo-file-system has no way to say no. */
export default function withoutICloudBackup(config: ExportedConfig): ExportedConfig {
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'brassard-no-backup',
      src: mod.modResults.contents,
      newSrc: SWIFT,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
}
