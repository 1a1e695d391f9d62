const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const LAUNCH_STATEMENTS = `    var documentsDirectory = URL.documentsDirectory
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsDirectory.setResourceValues(resourceValues)`;

/** Keeps downloaded files out of iOS backups. expo-file-system has no call for this attribute. */
module.exports = function withDocumentsExcludedFromBackup(config) {
  return withAppDelegate(config, (delegateConfig) => {
    const appDelegate = delegateConfig.modResults;
    appDelegate.contents = CodeGenerator.mergeContents({
      src: appDelegate.contents,
      newSrc: LAUNCH_STATEMENTS,
      tag: 'backup-exclusion',
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      comment: '//',
    }).contents;
    return delegateConfig;
  });
};
