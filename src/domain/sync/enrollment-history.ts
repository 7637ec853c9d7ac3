import type { Enrollment } from '@contracts/records'
import type { DateKey } from '@/domain/dates'
import type { EditContext } from '@/domain/logbook/edits'
import type { Logbook } from '@/domain/logbook/logbook'
import { addDays, DAYS_PER_WEEK, getWeekEnd, getWeekStart, toDateKey, toInstant } from '@/domain/dates'
import { getSessionDate } from '@/domain/logbook/sessions'
import { getCurrentGoal, sortEnrollments } from '@/domain/protocols/weekly-goal'

type History = Pick<Logbook, 'enrollments' | 'sessions'>

/** Returns, in order, the enrollments that judge the week of one of `sessionDates`. */
function selectUsedEnrollments(enrollments: Enrollment[], sessionDates: DateKey[]): Enrollment[] {
  const sorted = sortEnrollments(enrollments)
  const weekEnds = [...new Set(sessionDates.map(getWeekStart))].map(getWeekEnd)
  const used = new Set(weekEnds.map(weekEnd => sorted.filter(({ startDate }) => startDate <= weekEnd).at(-1)))
  return sorted.filter(enrollment => used.has(enrollment))
}

/** Gives the last of `enrollments` an end date. The server has never seen the row, so `updatedAt` stays. */
function endLastEnrollment(enrollments: Enrollment[], endDate: DateKey): Enrollment[] {
  return enrollments.map(enrollment => enrollment === enrollments.at(-1) ? { ...enrollment, endDate } : enrollment)
}

/** Returns a new enrollment in the same protocol. A ramp continues as Laukkanen, because a new one would restart at week 1. */
function continueEnrollment(enrollment: Enrollment, startDate: DateKey, { nowMs, createId }: EditContext): Enrollment {
  const protocolKey = enrollment.protocolKey === 'ramp' ? 'laukkanen' : enrollment.protocolKey
  return { ...enrollment, id: createId(), protocolKey, startDate, updatedAt: toInstant(nowMs) }
}

/**
 * Returns the enrollments that a phone adds to a backup at its first sign-in: those that judged its sessions
 * in finished weeks, before the backup's first week or after its last active week. The current protocol stays
 * the backup's, so history that follows the backup ends with a new enrollment that resumes it.
 */
export function selectEnrollmentHistory(phone: History, backup: History, context: EditContext): Enrollment[] {
  const backupEnrollments = sortEnrollments(backup.enrollments)
  const first = backupEnrollments[0]
  const last = backupEnrollments.at(-1)
  if (!first || !last)
    return phone.enrollments

  const today = toDateKey(context.nowMs)
  const currentWeekStart = getWeekStart(today)
  const lastActiveDate = backup.sessions.map(getSessionDate).reduce((latest, date) => date > latest ? date : latest, last.startDate)
  const firstIdleWeekStart = addDays(getWeekStart(lastActiveDate), DAYS_PER_WEEK)
  const sessionDates = phone.sessions.map(getSessionDate).filter(date => date < currentWeekStart)

  const earlier = selectUsedEnrollments(phone.enrollments, sessionDates).filter(({ startDate }) => startDate < getWeekStart(first.startDate))
  const later = selectUsedEnrollments(phone.enrollments, sessionDates.filter(date => date >= firstIdleWeekStart))
    .map(enrollment => enrollment.startDate < firstIdleWeekStart ? continueEnrollment(enrollment, firstIdleWeekStart, context) : enrollment)

  // An unfinished ramp cannot be resumed, so no enrollment may interrupt it.
  if (later.length === 0 || getCurrentGoal(backupEnrollments, today).protocolKey === 'ramp')
    return endLastEnrollment(earlier, first.startDate)
  const resumed = { ...continueEnrollment(last, currentWeekStart, context), endDate: null }
  return [...endLastEnrollment(earlier, first.startDate), ...endLastEnrollment(later, currentWeekStart), resumed]
}
