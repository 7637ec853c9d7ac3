import type { ConfigPlugin } from 'expo/config-plugins'
import { withEntitlementsPlist } from 'expo/config-plugins'

/**
 * Removes the push entitlement that expo-notifications always adds.
 * List it before expo-notifications: mods run in the reverse order of their plugins.
 */
const withLocalNotificationsOnly: ConfigPlugin = config => withEntitlementsPlist(config, (modConfig) => {
  delete modConfig.modResults['aps-environment']
  return modConfig
})

export default withLocalNotificationsOnly
