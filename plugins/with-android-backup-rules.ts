import type { ConfigPlugin } from 'expo/config-plugins'
import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { AndroidConfig, withAndroidManifest, withDangerousMod } from 'expo/config-plugins'

// An <include> leaves out everything that it does not name. This one names MMKV's default directory.
const INCLUDE_RULE = '<include domain="file" path="mmkv" />'

const RULE_FILES = {
  // Android 11 and earlier
  'backup_rules.xml': `<full-backup-content>${INCLUDE_RULE}</full-backup-content>`,
  // Android 12 and later
  'data_extraction_rules.xml': `<data-extraction-rules><cloud-backup>${INCLUDE_RULE}</cloud-backup><device-transfer>${INCLUDE_RULE}</device-transfer></data-extraction-rules>`,
}

const withRuleFiles: ConfigPlugin = config => withDangerousMod(config, ['android', async (modConfig) => {
  const directory = path.join(await AndroidConfig.Paths.getResourceFolderAsync(modConfig.modRequest.projectRoot), 'xml')
  await mkdir(directory, { recursive: true })
  for (const [fileName, xml] of Object.entries(RULE_FILES))
    await writeFile(path.join(directory, fileName), xml)
  return modConfig
}])

/** Backs up the logbook and settings, and neither health values nor the sign-in token. */
const withAndroidBackupRules: ConfigPlugin = config => withAndroidManifest(withRuleFiles(config), (modConfig) => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
  application.$['android:fullBackupContent'] = '@xml/backup_rules'
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules'
  return modConfig
})

export default withAndroidBackupRules
