import { useEffect } from 'react'
import { scheduleAt } from '@/lib/schedule-at'
import { useServices } from './use-app-context'
import { useEntitlement } from './use-entitlement'
import { useForeground } from './use-foreground'

/** Refreshes the entitlement on mount, on foreground, on a store event and at its expiry. Mount it once. */
export function useEntitlementRefresh(): void {
  const { billing } = useServices()
  const refresh = useEntitlement(state => state.refresh)
  const expiresAt = useEntitlement(({ entitlement }) => entitlement.active ? entitlement.expiresAt : null)

  useForeground(refresh)

  useEffect(() => billing.addChangeListener(refresh), [billing, refresh])

  useEffect(() => expiresAt === null ? undefined : scheduleAt(Date.parse(expiresAt), refresh), [expiresAt, refresh])
}
