import { useEffect } from 'react'
import { MS_PER_DAY } from '@/domain/dates'
import { useServices } from './use-app-context'
import { useEntitlement } from './use-entitlement'
import { useForeground } from './use-foreground'

/** setTimeout overflows above 2^31 ms, about 25 days. */
const MAX_DELAY_MS = MS_PER_DAY

/** Calls `callback` once the clock reaches `timeMs`. Returns the function that cancels the call. */
function scheduleAt(timeMs: number, callback: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined

  function checkTime(): void {
    const remainingMs = timeMs - Date.now()
    if (remainingMs > 0)
      timeoutId = setTimeout(checkTime, Math.min(remainingMs, MAX_DELAY_MS))
    else
      callback()
  }

  checkTime()
  return () => clearTimeout(timeoutId)
}

/** Refreshes the entitlement on mount, on foreground, on a store event and at its expiry. Mount it once. */
export function useEntitlementRefresh(): void {
  const { billing } = useServices()
  const refresh = useEntitlement(state => state.refresh)
  const expiresAt = useEntitlement(({ entitlement }) => entitlement.active ? entitlement.expiresAt : null)

  useForeground(refresh)

  useEffect(() => billing.addChangeListener(refresh), [billing, refresh])

  useEffect(() => expiresAt === null ? undefined : scheduleAt(Date.parse(expiresAt), refresh), [expiresAt, refresh])
}
