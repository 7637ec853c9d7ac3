import type { DateKey } from '@/domain/dates'
import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { MS_PER_MINUTE, toDateKey } from '@/domain/dates'

/** Checks on each minute boundary, which covers midnight and a change of clock or time zone. */
function subscribeToDate(onChange: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout>

  function scheduleCheck(): void {
    timeoutId = setTimeout(() => {
      scheduleCheck()
      onChange()
    }, MS_PER_MINUTE - Date.now() % MS_PER_MINUTE)
  }

  scheduleCheck()
  const subscription = AppState.addEventListener('change', onChange)
  return () => {
    clearTimeout(timeoutId)
    subscription.remove()
  }
}

function getToday(): DateKey {
  return toDateKey(Date.now())
}

export function useToday(): DateKey {
  return useSyncExternalStore(subscribeToDate, getToday)
}
