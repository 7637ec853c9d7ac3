import type { HealthSource } from './health-source'
import { Platform } from 'react-native'
import { createHealthConnectSource } from './health-connect-source'
import { createHealthKitSource } from './health-kit-source'

/** Both libraries can be imported on either platform; only their calls are platform-specific. */
export function createHealthSource(): HealthSource {
  return Platform.OS === 'ios' ? createHealthKitSource() : createHealthConnectSource()
}
