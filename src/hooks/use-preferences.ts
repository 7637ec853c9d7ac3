import type { PreferencesState } from '@/stores/preferences-store'
import { useStore } from 'zustand'
import { useStores } from './use-app-context'

export function usePreferences<Value>(selector: (state: PreferencesState) => Value): Value {
  return useStore(useStores().preferences, selector)
}
