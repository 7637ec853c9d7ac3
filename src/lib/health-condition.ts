import type { ReadStatus } from '@/stores/health/source-reader'

export type HealthCondition
  = | 'checking'
    | 'unavailable'
    | 'update_required'
    | 'undetermined'
    | 'denied'
    | 'importing'
    | 'rate_limited'
    | 'failed'
    | 'empty'
    | 'partial'
    | 'connected'

/** Reduces a source's status to the one thing to tell the user. A locked store is no failure: the next foreground retries. */
export function getHealthCondition({ permission, progress, failure, isEmpty }: ReadStatus): HealthCondition {
  if (progress !== null)
    return 'importing'
  if (failure === 'rate_limited')
    return 'rate_limited'
  if (failure === 'unknown')
    return 'failed'
  if (permission === null)
    return 'checking'
  if (permission !== 'granted')
    return permission
  return isEmpty ? 'empty' : 'connected'
}
