import type { DateKey } from '@/domain/dates'
import { findFirstEnrollment } from '@/domain/logbook/edits'
import { useLogbook } from './use-logbook'

/** For screens under (app)/, whose layout guarantees an enrollment. */
export function useFirstStartDate(): DateKey {
  const first = findFirstEnrollment(useLogbook(state => state.logbook.enrollments))
  if (!first)
    throw new Error('logbook.enrollments is empty: useFirstStartDate requires completed onboarding')
  return first.startDate
}
