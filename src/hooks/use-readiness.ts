import type { Readiness } from '@/domain/readiness/readiness'
import { getReadiness } from '@/domain/readiness/readiness'
import { useHealth } from './use-health'
import { useSessionHistory } from './use-logbook'
import { useToday } from './use-today'

export function useReadiness(): Readiness {
  const days = useHealth(state => state.days)
  const history = useSessionHistory()
  const today = useToday()
  return getReadiness(days, history, today)
}
