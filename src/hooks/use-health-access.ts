import type { HealthState } from '@/stores/health-store'
import { getHealthCondition } from '@/lib/health-condition'
import { useHealth } from './use-health'

/** Why today can have no values: a read is running, the health banner names a cause, or the wearable has not synced. */
export type HealthAccess = 'reading' | 'blocked' | 'readable'

function getHealthAccess(state: HealthState): HealthAccess {
  const condition = getHealthCondition(state)
  if (condition === 'checking' || condition === 'importing')
    return 'reading'
  if (condition !== 'connected' && condition !== 'partial')
    return 'blocked'
  return state.isReading ? 'reading' : 'readable'
}

export function useHealthAccess(): HealthAccess {
  return useHealth(getHealthAccess)
}
