// @ts-check
const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/**
 * The flag is set at every launch, because some file operations reset it.
 *
 * @param {string[]} directoryNames
 * @returns {string}
 */
function createExclusionSource(directoryNames) {
  return `    for directoryName in ${JSON.stringify(directoryNames)} {
      var directory = URL.documentsDirectory.appendingPathComponent(directoryName, isDirectory: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      do {
        try FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
        try directory.setResourceValues(resourceValues)
      } catch {
        NSLog("Excluding %@ from backup failed: %@", directoryName, error.localizedDescription)
      }
    }`;
}

/**
 * Excludes the named subdirectories of the document directory from iCloud backup.
 * expo-file-system has no API for this.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ directoryNames: string[] }>}
 */
const withBackupExclusion = (config, { directoryNames }) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: createExclusionSource(directoryNames),
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

module.exports = withBackupExclusion;
