import type { Billing } from './billing'
import { requirePlayBillingModule, requireStoreKitModule } from '@modules/store-billing'
import { Platform } from 'react-native'
import { createAppStoreBilling } from './app-store-billing'
import { createPlayBilling } from './play-billing'

export function createBilling(): Billing {
  return Platform.OS === 'ios' ? createAppStoreBilling(requireStoreKitModule()) : createPlayBilling(requirePlayBillingModule())
}
