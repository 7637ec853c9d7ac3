import type { Notifier } from './notifier'
import { requireAlarmKit } from '@modules/alarm-kit'
import { Platform } from 'react-native'
import { createAlarmKitNotifier } from './alarm-kit-notifier'
import { createNotificationChain } from './notification-chain'

export function createNotifier(): Notifier {
  const notificationChain = createNotificationChain()
  return Platform.OS === 'ios' ? createAlarmKitNotifier(requireAlarmKit(), notificationChain) : notificationChain
}
