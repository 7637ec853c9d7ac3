import type { AccountState } from '@/stores/account-store'
import { useStore } from 'zustand'
import { useStores } from './use-app-context'

export function useAccount<Value>(selector: (state: AccountState) => Value): Value {
  return useStore(useStores().account, selector)
}
