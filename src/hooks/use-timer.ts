import type { TimerState } from '@/stores/timer-store'
import { useStore } from 'zustand'
import { useStores } from './use-app-context'

export function useTimer<Value>(selector: (state: TimerState) => Value): Value {
  return useStore(useStores().timer, selector)
}

/** True from the start of a session until it is saved or discarded. */
export function useHasTimer(): boolean {
  return useTimer(state => state.timer !== null)
}
