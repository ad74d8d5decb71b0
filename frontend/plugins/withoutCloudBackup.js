const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT = `    do {
      var documents = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try documents.setResourceValues(values)
    } catch {
      NSLog("Could not keep the routes out of backups: %@", error.localizedDescription)
    }`;

/** iOS backs up Documents, which holds the database and the photos, unless the app marks it at run time. */
module.exports = function withoutCloudBackup(config) {
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'without-cloud-backup',
      src: mod.modResults.contents,
      newSrc: SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
};
