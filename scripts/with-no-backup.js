const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The mark goes on Documents itself, since signing out deletes the folder inside it, and would take the mark along.
const excludeDocuments = `    do {
      var documents = try FileManager.default.url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try documents.setResourceValues(values)
    } catch {
      NSLog("Documents could not be excluded from backups: %@", error.localizedDescription)
    }`;

/**
 * An Expo config plugin that keeps the company's data out of a person's own backups. On iOS that takes a mark on the
 * folder, which expo-file-system cannot set. AsyncStorage marks its own.
 */
module.exports = (config) =>
  withAppDelegate({ ...config, android: { ...config.android, allowBackup: false } }, (project) => {
    project.modResults.contents = CodeGenerator.mergeContents({
      tag: 'branchline-no-backup',
      src: project.modResults.contents,
      newSrc: excludeDocuments,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return project;
  });
