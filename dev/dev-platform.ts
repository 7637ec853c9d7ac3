import type { DevOptions } from './dev-options'
import type { Services } from '@/services/services'

/** What differs between the browser preview and a development build. */
export interface DevPlatform {
  options: DevOptions
  /** The host of the development machine, as seen from the app. */
  hostname: string
  services: Pick<Services, 'notifier' | 'alarmPlayer' | 'fileExchange' | 'setNativeTheme' | 'TabNavigator' | 'renderStackHeader' | 'DateTimeInput'>
}
