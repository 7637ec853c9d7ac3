import type { Stores } from '../create-stores'
import type { LocalData } from '@/domain/transfer/local-data'

export type TransferStores = Pick<Stores, 'logbook' | 'health' | 'preferences'>

export function getLocalData({ logbook, health, preferences }: TransferStores): LocalData {
  return { logbook: logbook.getState().logbook, healthDays: health.getState().days, theme: preferences.getState().preferences.theme }
}
