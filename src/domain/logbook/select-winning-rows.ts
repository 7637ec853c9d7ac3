import type { RowVersion } from '@contracts/last-write-wins'
import type { RowSet } from '@contracts/records'
import type { Logbook } from './logbook'
import { compareRowVersions } from '@contracts/last-write-wins'

type VersionedRow = RowVersion & { id: string }

/** Returns the rows of `incoming` that replace the logbook's by last write wins. */
export function selectWinningRows(logbook: Logbook, incoming: RowSet, tieWinner: 'incoming' | 'local'): RowSet {
  function isWinner(row: RowVersion, localRow: RowVersion | null | undefined): boolean {
    const order = localRow ? compareRowVersions(row, localRow) : 1
    return order > 0 || (order === 0 && tieWinner === 'incoming')
  }

  function filterWinners<Row extends VersionedRow>(rows: Row[], localRows: VersionedRow[]): Row[] {
    if (rows.length === 0)
      return rows
    const localRowsById = new Map(localRows.map(row => [row.id, row]))
    return rows.filter(row => isWinner(row, localRowsById.get(row.id)))
  }

  return {
    profile: incoming.profile && isWinner(incoming.profile, logbook.profile) ? incoming.profile : null,
    enrollments: filterWinners(incoming.enrollments, [...logbook.enrollments, ...logbook.enrollmentTombstones]),
    sessions: filterWinners(incoming.sessions, [...logbook.sessions, ...logbook.sessionTombstones]),
  }
}
