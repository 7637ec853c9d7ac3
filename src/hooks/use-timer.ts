import type { TimerState } from '@/stores/timer-store'
import { useStore } from 'zustand'
import { useStores } from './use-app-context'

export function useTimer<Value>(selector: (state: TimerState) => Value): Value {
  return useStore(useStores().timer, selector)
}
