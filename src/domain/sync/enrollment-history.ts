import type { Enrollment } from '@contracts/records'
import type { DateKey } from '@/domain/dates'
import type { EditContext } from '@/domain/logbook/edits'
import type { Logbook } from '@/domain/logbook/logbook'
import { getWeekEnd, getWeekStart, toDateKey, toInstant } from '@/domain/dates'
import { getSessionDate } from '@/domain/logbook/sessions'
import { getCurrentGoal, sortEnrollments } from '@/domain/protocols/weekly-goal'

type History = Pick<Logbook, 'enrollments' | 'sessions'>

/** Returns, in order, the enrollments that judge a week before `currentWeekStart` with a session in it. */
function selectUsedEnrollments({ enrollments, sessions }: History, currentWeekStart: DateKey): Enrollment[] {
  const sorted = sortEnrollments(enrollments)
  const weekEnds = [...new Set(sessions.map(getSessionDate))].filter(date => date < currentWeekStart).map(date => getWeekEnd(getWeekStart(date)))
  const used = new Set(weekEnds.map(weekEnd => sorted.filter(({ startDate }) => startDate <= weekEnd).at(-1)))
  return sorted.filter(enrollment => used.has(enrollment))
}

/** Gives the last of `enrollments` an end date. The server has never seen the row, so `updatedAt` stays. */
function endLastEnrollment(enrollments: Enrollment[], endDate: DateKey): Enrollment[] {
  return enrollments.map(enrollment => enrollment === enrollments.at(-1) ? { ...enrollment, endDate } : enrollment)
}

/**
 * Returns the enrollments that a phone adds to a backup at its first sign-in: those that judged its sessions
 * in finished weeks, before the backup's first week or after its last activity. The current protocol stays
 * the backup's, so history that follows the backup ends with a new enrollment that resumes it.
 */
export function selectEnrollmentHistory(phone: History, backup: History, { nowMs, createId }: EditContext): Enrollment[] {
  const backupEnrollments = sortEnrollments(backup.enrollments)
  const first = backupEnrollments[0]
  const last = backupEnrollments.at(-1)
  if (!first || !last)
    return phone.enrollments

  const today = toDateKey(nowMs)
  const currentWeekStart = getWeekStart(today)
  const lastActiveDate = backup.sessions.map(getSessionDate).reduce((latest, date) => date > latest ? date : latest, last.startDate)
  const used = selectUsedEnrollments(phone, currentWeekStart)
  const earlier = endLastEnrollment(used.filter(({ startDate }) => startDate < getWeekStart(first.startDate)), first.startDate)
  const later = endLastEnrollment(used.filter(({ startDate }) => startDate >= lastActiveDate), currentWeekStart)

  const { protocolKey } = getCurrentGoal(backupEnrollments, today)
  // A new enrollment would restart an unfinished ramp at week 1.
  if (later.length === 0 || protocolKey === 'ramp')
    return earlier
  const resumed: Enrollment = { ...last, id: createId(), protocolKey, startDate: currentWeekStart, endDate: null, updatedAt: toInstant(nowMs) }
  return [...earlier, ...later, resumed]
}
