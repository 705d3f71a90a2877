const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR =
  'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

function createSwiftSource(directoryName) {
  return `var excludedUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("${directoryName}", isDirectory: true)
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: excludedUrl, withIntermediateDirectories: true)
    try? excludedUrl.setResourceValues(resourceValues)`;
}

/**
 * Creates Documents/`directoryName` at each launch and excludes it from iCloud and computer
 * backups. expo-file-system has no API for that attribute.
 */
module.exports = function withBackupExclusion(config, { directoryName }) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    const source = createSwiftSource(directoryName);
    if (!contents.includes(ANCHOR)) throw new Error(`AppDelegate.swift must contain "${ANCHOR}"`);
    if (!contents.includes(source)) {
      modConfig.modResults.contents = contents.replace(ANCHOR, `${source}\n\n    ${ANCHOR}`);
    }
    return modConfig;
  });
};
