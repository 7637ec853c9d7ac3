import type { RowSet } from '@contracts/records'
import type { UserData } from './export-format'
import type { Logbook } from '@/domain/logbook/logbook'
import { getWeekStart, toDateKey } from '@/domain/dates'
import { createTombstone, getNextUpdatedAt } from '@/domain/logbook/edits'
import { listRowIds } from '@/domain/logbook/put-rows'
import { selectWinningRows } from '@/domain/logbook/select-winning-rows'
import { getSessionDate } from '@/domain/logbook/sessions'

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

/** Returns the rows to write: last write wins, except that a replaceable setup loses although it is newer. */
export function selectImportedRows(logbook: Logbook, imported: UserData, nowMs: number): RowSet {
  const winners = selectWinningRows(logbook, imported, 'local')
  if (!hasReplaceableSetup(logbook, imported, nowMs))
    return winners
  // Once synced, the onboarding profile is on the server, where only a later updatedAt replaces it.
  const needsLaterUpdate = logbook.account !== null && winners.profile === null
  return {
    profile: needsLaterUpdate ? { ...imported.profile, updatedAt: getNextUpdatedAt(nowMs, logbook.profile) } : imported.profile,
    enrollments: [...winners.enrollments, ...logbook.enrollments.map(row => createTombstone(row, nowMs))],
    sessions: winners.sessions,
  }
}
