// Keeps patrons' details out of the phone's own backups, and out of a transfer to a new phone.
const { CodeGenerator, withAppDelegate } = require('expo/config-plugins')
const { withApplicationXml } = require('./android-xml')

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n')

// From Android 12, allowBackup="false" no longer stops a transfer from phone to phone.
const EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>`

// expo-sqlite uses Documents/SQLite, which iOS backs up, and no Expo module can mark a folder otherwise.
const EXCLUDE_DATABASE = `    do {
      var databases = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try databases.setResourceValues(values)
    } catch {
      NSLog("The database could not be kept out of backups: %@", error.localizedDescription)
    }`

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withoutIosBackup = (config) =>
  withAppDelegate(config, (mod) => {
    // This throws if a new template lacks the anchor, so the exclusion cannot be lost silently.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DATABASE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'no-backups',
      comment: '//',
    }).contents
    return mod
  })

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withApplicationXml(withoutIosBackup(config), {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: { main: EXTRACTION_RULES },
  })
