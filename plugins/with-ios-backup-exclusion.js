const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const LAUNCH_ANCHOR = /let delegate = ReactNativeDelegate\(\)/;

// Excluding a directory excludes its contents: the database, the photos and the downloads.
const EXCLUSION_SWIFT = `    if var documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? documentsURL.setResourceValues(resourceValues)
    }`;

/** Keeps the Documents directory out of iCloud backups, which no Expo module does. */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SWIFT,
      tag: 'backup-exclusion',
      anchor: LAUNCH_ANCHOR,
      offset: 0,
      comment: '    //'
    }).contents;
    return modConfig;
  });
};
