import type { EntitlementState } from '@/stores/entitlement-store'
import { useStore } from 'zustand'
import { useStores } from './use-app-context'

export function useEntitlement<Value>(selector: (state: EntitlementState) => Value): Value {
  return useStore(useStores().entitlement, selector)
}

export function useIsSubscribed(): boolean {
  return useEntitlement(state => state.entitlement.active)
}
