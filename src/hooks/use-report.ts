import type { Report, ReportInput } from '@/domain/comparison/report'
import { useShallow } from 'zustand/react/shallow'
import { getReportSoFar } from '@/domain/comparison/report'
import { useFocusedValue } from './use-focused-value'
import { useHealth } from './use-health'
import { useLogbook } from './use-logbook'
import { useToday } from './use-today'

/** Null until the screen is first focused. */
export function useReportInput(): ReportInput | null {
  const logbook = useLogbook(useShallow(({ logbook: { profile, enrollments, sessions } }) => ({ profile, enrollments, sessions })))
  const days = useHealth(state => state.days)
  const today = useToday()
  return useFocusedValue({ logbook, days, today })
}

/** Null until the screen is first focused. */
export function useReportSoFar(): Report | null {
  const input = useReportInput()
  return input && getReportSoFar(input)
}

/** Whether `report` has no health data only because the first read has not delivered any yet. */
export function useIsAwaitingHealthData({ headline }: Report): boolean {
  const isReadPending = useHealth(({ permission, progress, failure }) => progress !== null || (permission === null && failure === null))
  return isReadPending && headline.kind === 'needs_data' && headline.shortage === 'no_health_data'
}
