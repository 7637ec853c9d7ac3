import type { Enrollment, RowSet } from '@contracts/records'
import type { UserData } from './export-format'
import type { Logbook } from '@/domain/logbook/logbook'
import { getWeekStart, toDateKey } from '@/domain/dates'
import { createTombstone, getNextUpdatedAt } from '@/domain/logbook/edits'
import { listRowIds } from '@/domain/logbook/put-rows'
import { selectWinningRows } from '@/domain/logbook/select-winning-rows'
import { getSessionDate } from '@/domain/logbook/sessions'
import { sortEnrollments } from '@/domain/protocols/weekly-goal'

/**
 * Returns whether the logbook's profile and enrollments are only the answers of a recent onboarding:
 * they share no row with `imported`, and no finished week with a session depends on them.
 */
export function hasReplaceableSetup(logbook: Logbook, imported: UserData, nowMs: number): boolean {
  const importedIds = new Set(listRowIds({ profile: imported.profile, enrollments: imported.enrollments }))
  const localIds = listRowIds({ profile: logbook.profile, enrollments: [...logbook.enrollments, ...logbook.enrollmentTombstones] })
  const sharesRow = localIds.some(id => importedIds.has(id))
  const weekStart = getWeekStart(toDateKey(nowMs))
  return !sharesRow && logbook.sessions.every(session => getSessionDate(session) >= weekStart)
}

/** Stamps `enrollments` 1 ms apart, which keeps the order of those that share a start date. */
function restampEnrollments(enrollments: Enrollment[], nowMs: number): Enrollment[] {
  return sortEnrollments(enrollments).map((row, index) => ({ ...row, updatedAt: getNextUpdatedAt(nowMs + index, row) }))
}

/** Returns the rows to write: last write wins, except that a replaceable setup loses although it is newer. */
export function selectImportedRows(logbook: Logbook, imported: UserData, nowMs: number): RowSet {
  const winners = selectWinningRows(logbook, imported, 'local')
  if (!hasReplaceableSetup(logbook, imported, nowMs))
    return winners
  // The server can hold the onboarding profile, or tombstones of the imported enrollments. Only a later updatedAt replaces them.
  const isSynced = logbook.account !== null
  const needsLaterUpdate = isSynced && winners.profile === null
  const enrollments = isSynced ? restampEnrollments(imported.enrollments, nowMs) : winners.enrollments
  return {
    profile: needsLaterUpdate ? { ...imported.profile, updatedAt: getNextUpdatedAt(nowMs, logbook.profile) } : imported.profile,
    enrollments: [...enrollments, ...logbook.enrollments.map(row => createTombstone(row, nowMs))],
    sessions: winners.sessions,
  }
}
