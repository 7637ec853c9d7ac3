import type { ConfigPlugin } from 'expo/config-plugins'
import { withAndroidManifest } from 'expo/config-plugins'

// USE_EXACT_ALARM replaces SCHEDULE_EXACT_ALARM from API 33. `android.permissions` cannot express maxSdkVersion.
const PERMISSIONS = [
  { $: { 'android:name': 'android.permission.USE_EXACT_ALARM' } },
  { $: { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' } },
]

/** Without these permissions expo-notifications schedules the alarm inexactly and reports no error. */
const withExactAlarms: ConfigPlugin = config => withAndroidManifest(config, (modConfig) => {
  const { manifest } = modConfig.modResults
  const names = PERMISSIONS.map(permission => permission.$['android:name'])
  const otherPermissions = (manifest['uses-permission'] ?? []).filter(permission => !names.includes(permission.$['android:name']))
  manifest['uses-permission'] = [...otherPermissions, ...PERMISSIONS]
  return modConfig
})

export default withExactAlarms
