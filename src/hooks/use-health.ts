import type { HealthState } from '@/stores/health-store'
import { useStore } from 'zustand'
import { useStores } from './use-app-context'

export function useHealth<Value>(selector: (state: HealthState) => Value): Value {
  return useStore(useStores().health, selector)
}
