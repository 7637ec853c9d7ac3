import type { Profile } from '@contracts/records'
import type { SessionHistory } from '@/domain/protocols/week-records'
import type { LogbookState } from '@/stores/logbook-store'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { isOnboarded } from '@/domain/logbook/logbook'
import { useStores } from './use-app-context'

export function useLogbook<Value>(selector: (state: LogbookState) => Value): Value {
  return useStore(useStores().logbook, selector)
}

export function useIsOnboarded(): boolean {
  return useLogbook(state => isOnboarded(state.logbook))
}

/** For screens under (app)/, whose layout guarantees a profile. */
export function useProfile(): Profile {
  const profile = useLogbook(state => state.logbook.profile)
  if (!profile)
    throw new Error('logbook.profile is null: useProfile requires completed onboarding')
  return profile
}

/** Keeps its identity until a session or an enrollment changes. */
export function useSessionHistory(): SessionHistory {
  return useLogbook(useShallow(({ logbook }) => ({ enrollments: logbook.enrollments, sessions: logbook.sessions })))
}
