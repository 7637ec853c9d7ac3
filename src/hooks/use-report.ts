import type { Report, ReportInput } from '@/domain/comparison/report'
import type { HealthDays } from '@/domain/health/health-days'
import { useState } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { getReportSoFar } from '@/domain/comparison/report'
import { useFocusedValue } from './use-focused-value'
import { useHealth } from './use-health'
import { useLogbook } from './use-logbook'
import { useToday } from './use-today'

function useIsReadingHistory(): boolean {
  return useHealth(state => state.progress !== null)
}

/** Keeps its value during a read of history, so that reports are derived once at its end, not after every slice. */
function useStableDays(): HealthDays {
  const days = useHealth(state => state.days)
  const isReadingHistory = useIsReadingHistory()
  const [stableDays, setStableDays] = useState(days)
  if (!isReadingHistory && stableDays !== days)
    setStableDays(days)
  return stableDays
}

/** Null until the screen is first focused. */
export function useReportInput(): ReportInput | null {
  const logbook = useLogbook(useShallow(({ logbook: { profile, enrollments, sessions } }) => ({ profile, enrollments, sessions })))
  const days = useStableDays()
  const today = useToday()
  return useFocusedValue({ logbook, days, today })
}

/** Null until the screen is first focused. */
export function useReportSoFar(): Report | null {
  const input = useReportInput()
  return input && getReportSoFar(input)
}

/** Whether `report` may lack data only because a read has not delivered it yet. */
export function useIsAwaitingHealthData({ headline }: Report): boolean {
  const isReadingHistory = useIsReadingHistory()
  const isFirstReadPending = useHealth(({ permission, failure }) => permission === null && failure === null)
  return headline.kind === 'needs_data' && (isReadingHistory || (isFirstReadPending && headline.shortage === 'no_health_data'))
}
